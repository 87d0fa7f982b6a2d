import { addDays, findRecord, listDates } from '@apronlog/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { LoadingBoundary } from '@/components/feedback/LoadingBoundary';
import { Screen } from '@/components/layout/Screen';
import { useRecordSelector } from '@/hooks/store/useRecords';
import { useKitchenServices } from '@/hooks/store/useServices';
import { useLoader } from '@/hooks/useLoader';

// A flag and the routine reading that re-checked it can be on adjacent days.
function listRequiredDates(businessDate) {
  return businessDate ? listDates(addDays(businessDate, -1), addDays(businessDate, 1)) : [];
}

/** Loads the record at `reference`, then renders the screen `Content` with it as `record`. */
export function RecordBoundary({ reference, Content }) {
  const { t } = useTranslation();
  const { recordStore } = useKitchenServices();
  const { businessDate } = reference;
  const record = useRecordSelector((recordSet) => findRecord(recordSet, reference));
  const loader = useLoader(
    useCallback(
      () => recordStore.loadDays(listRequiredDates(businessDate)),
      [recordStore, businessDate],
    ),
  );

  if (record) return <Content key={record.id} record={record} />;
  return (
    <Screen title={t('records.types.unknown')}>
      <LoadingBoundary loader={loader}>
        <EmptyListPlaceholder
          icon="file-question-outline"
          title={t('records.detail.missingTitle')}
          message={t('records.detail.missingMessage')}
        />
      </LoadingBoundary>
    </Screen>
  );
}
