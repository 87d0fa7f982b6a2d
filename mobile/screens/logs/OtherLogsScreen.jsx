import { getDayRecords, LOG_ENTRY_TYPES } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { SyncRefreshControl } from '@/components/layout/SyncRefreshControl';
import { CoolingNotices } from '@/components/logs/CoolingNotices';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { LOG_ENTRY_ICONS } from '@/constants/icons';
import { useBusinessDate } from '@/hooks/store/useClock';
import { useRecordSet } from '@/hooks/store/useRecords';

export function OtherLogsScreen({ navigation }) {
  const { t } = useTranslation();
  const entries = getDayRecords(useRecordSet(), 'logEntries', useBusinessDate());

  function formatTodayCount(type) {
    const count = entries.filter((entry) => entry.type === type).length;
    return count > 0 ? t('logs.todayCount', { count }) : t('logs.noneToday');
  }

  return (
    <Screen title={t('more.items.otherLogs')} refreshControl={<SyncRefreshControl />}>
      <CoolingNotices />
      <RowGroup>
        {LOG_ENTRY_TYPES.map((type) => (
          <NavigationRow
            key={type}
            icon={LOG_ENTRY_ICONS[type]}
            title={t(`logs.titles.${type}`)}
            subtitle={formatTodayCount(type)}
            onPress={() => navigation.navigate('LogEntries', { type })}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
