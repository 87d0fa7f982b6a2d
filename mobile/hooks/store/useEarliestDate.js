import { getArchiveStartDate, getKitchenStartDate } from '@apronlog/domain';
import { useBusinessDate } from '@/hooks/store/useClock';
import { useRecordSelector } from '@/hooks/store/useRecords';

/** Returns the first date that can be browsed: the later of Setup and the archive's start. */
export function useEarliestDate() {
  const archiveStartDate = getArchiveStartDate(useBusinessDate());
  const kitchenStartDate = useRecordSelector(getKitchenStartDate);
  return kitchenStartDate > archiveStartDate ? kitchenStartDate : archiveStartDate;
}
