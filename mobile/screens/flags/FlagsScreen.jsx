import { getArchiveStartDate, getPeriodFlags, isFlagOpen } from '@apronlog/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { LoadingBoundary } from '@/components/feedback/LoadingBoundary';
import { FlagRow } from '@/components/flags/FlagRow';
import { useOpenFlags } from '@/components/flags/useFlags';
import { SegmentedTabs } from '@/components/inputs/SegmentedTabs';
import { ItemList } from '@/components/layout/ItemList';
import { Screen } from '@/components/layout/Screen';
import { SPACING } from '@/constants/sizes';
import { useBusinessDate, useNow } from '@/hooks/store/useClock';
import { useLoadedPeriod } from '@/hooks/store/useLoadedPeriod';
import { useRecordSet } from '@/hooks/store/useRecords';

function FlagList({ flags, tab }) {
  const { t } = useTranslation();
  if (flags.length === 0) {
    return (
      <EmptyListPlaceholder
        icon="flag-outline"
        title={t(`flags.empty.${tab}.title`)}
        message={t(`flags.empty.${tab}.message`)}
      />
    );
  }
  return <ItemList items={[...flags].reverse()} renderItem={(flag) => <FlagRow flag={flag} />} />;
}

function ClosedFlagList() {
  const recordSet = useRecordSet();
  const now = useNow();
  const toDate = useBusinessDate();
  const fromDate = getArchiveStartDate(toDate);
  const loader = useLoadedPeriod({ fromDate, toDate });
  const flags = useMemo(
    () => getPeriodFlags(recordSet, { fromDate, toDate, now }).filter((flag) => !isFlagOpen(flag)),
    [recordSet, fromDate, toDate, now],
  );
  return (
    <LoadingBoundary loader={loader}>
      <FlagList flags={flags} tab="closed" />
    </LoadingBoundary>
  );
}

export function FlagsScreen() {
  const { t } = useTranslation();
  const openFlags = useOpenFlags();
  const [tab, setTab] = useState('open');
  const tabs = [
    { value: 'open', label: t('flags.tabs.open'), count: openFlags.length, countTone: 'error' },
    { value: 'closed', label: t('flags.tabs.closed') },
  ];

  return (
    <Screen title={t('flags.title')} isScrollable={false}>
      <View style={styles.tabs}>
        <SegmentedTabs options={tabs} value={tab} onChange={setTab} />
      </View>
      {tab === 'open' ? <FlagList flags={openFlags} tab="open" /> : <ClosedFlagList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingTop: SPACING.lg, paddingHorizontal: SPACING.lg },
});
