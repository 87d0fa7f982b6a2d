import { ARCHIVE_MONTH_COUNT } from '@apronlog/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { Notice } from '@/components/common/Notice';
import { SectionHeading } from '@/components/common/SectionHeading';
import { LoadingBoundary } from '@/components/feedback/LoadingBoundary';
import { ItemList } from '@/components/layout/ItemList';
import { LogRecordRow } from '@/components/records/LogRecordRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useArchiveDays } from '@/screens/archive/useArchiveDays';

function listDayItems({ date, records }) {
  return [{ id: date, date }, ...records.map((record) => ({ id: record.id, record }))];
}

export function ArchiveList({ toDate, recordType }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatDay } = useFormatters();
  const { days, startDate, isComplete, loader, loadNextPage } = useArchiveDays({
    toDate,
    recordType,
  });
  const items = useMemo(() => days.flatMap(listDayItems), [days]);

  const limitText = {
    title: t('archive.limit.title', { monthCount: ARCHIVE_MONTH_COUNT }),
    message: t('archive.limit.message', { date: formatDate(startDate) }),
  };

  function openExport() {
    navigation.navigate('Export');
  }

  if (toDate < startDate) {
    return (
      <EmptyListPlaceholder
        icon="archive-clock-outline"
        {...limitText}
        action={{ label: t('more.items.export'), onPress: openExport }}
      />
    );
  }

  const startsEarlier = days.length > 0 && days[0].date !== toDate;
  return (
    <ItemList
      items={items}
      getItemType={({ record }) => (record ? 'record' : 'heading')}
      renderItem={({ record, date }) =>
        record ? <LogRecordRow record={record} /> : <SectionHeading title={formatDay(date)} />
      }
      onEndReached={loadNextPage}
      header={
        startsEarlier ? (
          <AppText color="secondaryText">
            {t('archive.noRecordsOnDate', { date: formatDate(toDate) })}
          </AppText>
        ) : null
      }
      footer={
        <LoadingBoundary loader={loader}>
          {items.length === 0 && (
            <EmptyListPlaceholder
              icon="archive-search-outline"
              title={t('archive.empty.title')}
              message={t('archive.empty.message')}
            />
          )}
          {isComplete && <Notice icon="file-pdf-box" {...limitText} onPress={openExport} />}
        </LoadingBoundary>
      }
    />
  );
}
