import { groupBy, matchesSearch } from '@apronlog/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { ChoiceField } from '@/components/inputs/ChoiceField';
import { PickerField } from '@/components/inputs/PickerField';
import { SearchField } from '@/components/inputs/SearchField';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { SheetContent } from '@/components/sheets/SheetContent';
import { useRecord, useRecords } from '@/hooks/store/useRecords';
import { useFormatters } from '@/hooks/useFormatters';

// Most Prove it records are about cooking or chilling.
const SECTION_ORDER = ['cooking', 'chilling', 'cross_contamination', 'cleaning', 'management'];

function SafeMethodChoices({ label, value, onChange }) {
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const [query, setQuery] = useState('');
  const methods = useRecords('safeMethods').filter(
    (method) => !method.notRelevant && matchesSearch(formatText(method, 'title'), query),
  );
  const methodsBySection = groupBy(methods, ({ section = 'management' }) => section);

  return (
    <SheetContent title={label}>
      <SearchField label={t('records.editors.searchMethods')} value={query} onChange={setQuery} />
      {SECTION_ORDER.filter((section) => methodsBySection.has(section)).map((section) => (
        <ChoiceField
          key={section}
          label={t(`common.safeMethodSections.${section}`)}
          options={methodsBySection
            .get(section)
            .map((method) => ({ value: method.id, label: formatText(method, 'title') }))}
          value={value}
          onChange={onChange}
        />
      ))}
      {methods.length === 0 && (
        <AppText color="secondaryText">{t('records.editors.noMethods')}</AppText>
      )}
    </SheetContent>
  );
}

/** Picks one of the kitchen's relevant safe methods. `value` is its id, or null. */
export function SafeMethodField({ label, value, onChange, error }) {
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const method = useRecord('safeMethods', value);
  const [isPicking, setIsPicking] = useState(false);

  function handleChange(methodId) {
    setIsPicking(false);
    onChange(methodId);
  }

  return (
    <>
      <PickerField
        label={label}
        text={method && formatText(method, 'title')}
        placeholder={t('records.editors.chooseMethod')}
        icon="chevron-down"
        error={error}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <BottomSheet onDismiss={() => setIsPicking(false)}>
          <SafeMethodChoices label={label} value={value} onChange={handleChange} />
        </BottomSheet>
      )}
    </>
  );
}
