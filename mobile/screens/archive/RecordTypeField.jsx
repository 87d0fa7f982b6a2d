import { ARCHIVE_RECORD_TYPES } from '@apronlog/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/inputs/ChoiceField';
import { PickerField } from '@/components/inputs/PickerField';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { SheetContent } from '@/components/sheets/SheetContent';

/** `value` is one of ARCHIVE_RECORD_TYPES, or null for every type. */
export function RecordTypeField({ value, onChange, style }) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const options = [
    { value: null, label: t('archive.allTypes') },
    ...ARCHIVE_RECORD_TYPES.map((type) => ({ value: type, label: t(`records.types.${type}`) })),
  ];

  function handleChange(recordType) {
    setIsPicking(false);
    onChange(recordType);
  }

  return (
    <>
      <PickerField
        label={t('archive.recordType')}
        text={options.find((option) => option.value === value).label}
        icon="chevron-down"
        style={style}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <BottomSheet onDismiss={() => setIsPicking(false)}>
          <SheetContent title={t('archive.recordType')}>
            <ChoiceField options={options} value={value} onChange={handleChange} />
          </SheetContent>
        </BottomSheet>
      )}
    </>
  );
}
