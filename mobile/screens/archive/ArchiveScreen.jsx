import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateTimeField } from '@/components/inputs/DateTimeField';
import { Screen } from '@/components/layout/Screen';
import { SPACING } from '@/constants/sizes';
import { useBusinessDate } from '@/hooks/store/useClock';
import { ArchiveList } from '@/screens/archive/ArchiveList';
import { RecordTypeField } from '@/screens/archive/RecordTypeField';

export function ArchiveScreen({ route }) {
  const { t } = useTranslation();
  const businessDate = useBusinessDate();
  const [pickedDate, setPickedDate] = useState(null);
  const [recordType, setRecordType] = useState(route.params?.recordType ?? null);
  const toDate = pickedDate ?? businessDate;

  return (
    <Screen title={t('more.items.archive')} isScrollable={false}>
      <View style={styles.filters}>
        <DateTimeField
          label={t('archive.date')}
          value={toDate}
          maximumDate={businessDate}
          style={styles.filter}
          onChange={setPickedDate}
        />
        <RecordTypeField value={recordType} style={styles.filter} onChange={setRecordType} />
      </View>
      <ArchiveList key={`${toDate} ${recordType}`} toDate={toDate} recordType={recordType} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  filter: { flex: 1 },
});
