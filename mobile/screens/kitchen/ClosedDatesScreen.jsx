import { getArchiveStartDate, getClosures } from '@apronlog/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { SectionHeading } from '@/components/common/SectionHeading';
import { Screen } from '@/components/layout/Screen';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { useBusinessDate } from '@/hooks/store/useClock';
import { useRecordSet } from '@/hooks/store/useRecords';
import { useStaffNames } from '@/hooks/store/useStaff';
import { useFormatters } from '@/hooks/useFormatters';
import { ReopenSheet } from '@/screens/kitchen/ReopenSheet';

function ClosureSection({ title, closures, onSelect }) {
  const { t } = useTranslation();
  const { formatDay, formatTimestamp } = useFormatters();
  const getStaffName = useStaffNames();
  if (closures.length === 0) return null;

  function renderRow(closure) {
    const { id, dates, reason, staffId, createdAt } = closure;
    const attribution = t('kitchen.closures.attribution', {
      name: getStaffName(staffId),
      time: formatTimestamp(createdAt),
    });
    return (
      <NavigationRow
        key={id}
        title={[...new Set([dates[0], dates.at(-1)])].map(formatDay).join(' – ')}
        subtitle={reason ? `${reason}\n${attribution}` : attribution}
        trailing={
          <AppText variant="label" color="primary">
            {t('kitchen.closures.reopen')}
          </AppText>
        }
        onPress={() => onSelect(closure)}
      />
    );
  }

  return (
    <>
      <SectionHeading title={title} />
      <RowGroup>{closures.map(renderRow)}</RowGroup>
    </>
  );
}

export function ClosedDatesScreen({ navigation }) {
  const { t } = useTranslation();
  const businessDate = useBusinessDate();
  const [selectedClosure, setSelectedClosure] = useState(null);
  const closures = getClosures(useRecordSet()).filter(
    ({ dates }) => dates.at(-1) >= getArchiveStartDate(businessDate),
  );
  const hasEnded = ({ dates }) => dates.at(-1) < businessDate;
  const addAction = {
    label: t('kitchen.closures.add'),
    onPress: () => navigation.navigate('ClosureForm'),
  };

  return (
    <Screen title={t('kitchen.closures.title')} addAction={closures.length > 0 && addAction}>
      <ClosureSection
        title={t('kitchen.closures.upcoming')}
        closures={closures.filter((closure) => !hasEnded(closure))}
        onSelect={setSelectedClosure}
      />
      <ClosureSection
        title={t('kitchen.closures.past')}
        closures={closures.filter(hasEnded).reverse()}
        onSelect={setSelectedClosure}
      />
      {closures.length === 0 && (
        <EmptyListPlaceholder
          icon="calendar-remove-outline"
          title={t('kitchen.closures.empty')}
          message={t('kitchen.closures.explanation')}
          action={addAction}
        />
      )}
      {selectedClosure && (
        <ReopenSheet dates={selectedClosure.dates} onClose={() => setSelectedClosure(null)} />
      )}
    </Screen>
  );
}
