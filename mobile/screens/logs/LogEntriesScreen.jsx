import {
  addDays,
  getAllDayRecords,
  getRecordReference,
  isCoolingUnfinished,
  listDates,
} from '@apronlog/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { ReadOnlyNotice } from '@/components/common/ReadOnlyNotice';
import { SectionHeading } from '@/components/common/SectionHeading';
import { ItemList } from '@/components/layout/ItemList';
import { Screen } from '@/components/layout/Screen';
import { SyncRefreshControl } from '@/components/layout/SyncRefreshControl';
import { LogRecordRow } from '@/components/records/LogRecordRow';
import { LOG_ENTRY_ICONS } from '@/constants/icons';
import { useBusinessDate } from '@/hooks/store/useClock';
import { usePlan } from '@/hooks/store/usePlan';
import { useRecordSet } from '@/hooks/store/useRecords';
import { useFormatters } from '@/hooks/useFormatters';
import { CoolingLimitRow } from '@/screens/logs/CoolingLimitRow';

// It must not exceed the 35 days that are always in memory.
const LISTED_DAY_COUNT = 28;

/** Lists `{ id, entry, isFirstOfDay }`, newest first, voided entries included. */
function listEntryItems(recordSet, type, businessDate) {
  return listDates(addDays(businessDate, 1 - LISTED_DAY_COUNT), businessDate)
    .reverse()
    .flatMap((date) =>
      getAllDayRecords(recordSet, 'logEntries', date)
        .filter((entry) => entry.type === type)
        .reverse()
        .map((entry, index) => ({ id: entry.id, entry, isFirstOfDay: index === 0 })),
    );
}

export function LogEntriesScreen({ navigation, route }) {
  const { type } = route.params;
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const recordSet = useRecordSet();
  const businessDate = useBusinessDate();
  const { canWrite } = usePlan().features;
  const items = useMemo(
    () => listEntryItems(recordSet, type, businessDate),
    [recordSet, type, businessDate],
  );

  const addAction = canWrite && {
    label: t(`logs.add.${type}`),
    onPress: () => navigation.navigate('LogEntryForm', { type }),
  };

  function renderHeader() {
    if (!canWrite) return <ReadOnlyNotice />;
    return type === 'cooling' ? <CoolingLimitRow /> : null;
  }

  function renderItem({ entry, isFirstOfDay }) {
    return (
      <>
        {isFirstOfDay && <SectionHeading title={formatDay(entry.businessDate)} />}
        <LogRecordRow record={entry} />
        {isCoolingUnfinished(recordSet, entry) && (
          <ActionButton
            variant="outlined"
            icon="thermometer-check"
            label={t('logs.cooling.finishNamed', { item: entry.details.item })}
            onPress={() => navigation.navigate('CoolingFinish', getRecordReference(entry))}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      title={t(`logs.titles.${type}`)}
      addAction={items.length > 0 && addAction}
      isScrollable={false}
    >
      <ItemList
        items={items}
        renderItem={renderItem}
        header={renderHeader()}
        footer={
          <ActionButton
            variant="text"
            icon="archive-outline"
            label={t('logs.openArchive')}
            onPress={() => navigation.navigate('Archive', { recordType: type })}
          />
        }
        placeholder={
          <EmptyListPlaceholder
            icon={LOG_ENTRY_ICONS[type]}
            title={t('logs.empty.title', { dayCount: LISTED_DAY_COUNT })}
            message={t(`logs.empty.${type}`)}
            action={addAction}
          />
        }
        refreshControl={<SyncRefreshControl />}
      />
    </Screen>
  );
}
