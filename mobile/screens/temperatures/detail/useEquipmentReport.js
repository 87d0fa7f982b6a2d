import {
  getBusinessDayRange,
  getDayChecks,
  getEquipmentChartSeries,
  getEquipmentHistory,
  getKitchen,
  getTemperatureSummary,
} from '@apronlog/domain';
import { useMemo } from 'react';
import { useNow } from '@/hooks/store/useClock';
import { useRecordSet } from '@/hooks/store/useRecords';

/** Returns when a check window last opened or ended. Done and missed counts hold in between. */
function getLastWindowBoundary(recordSet, businessDate, now) {
  const { startsAt } = getBusinessDayRange(businessDate, getKitchen(recordSet));
  const boundaries = getDayChecks(recordSet, businessDate, now)
    .flatMap(({ opensAt, endsAt }) => [opensAt, endsAt])
    .filter((timestamp) => timestamp <= now);
  return [startsAt, ...boundaries].sort().at(-1);
}

/**
 * Returns the item's `figures`, chart `series` and history `rows` for a period that ends today.
 * A row is a history entry or `{ id, type: 'day', businessDate }`.
 */
export function useEquipmentReport(equipment, { fromDate, toDate }) {
  const recordSet = useRecordSet();
  // Six months of checks are too many to compute again each minute.
  const now = getLastWindowBoundary(recordSet, toDate, useNow());

  return useMemo(() => {
    const period = { fromDate, toDate, now };
    const { byEquipment } = getTemperatureSummary(recordSet, period);
    return {
      figures: byEquipment.find((item) => item.equipment.id === equipment.id),
      series: getEquipmentChartSeries(recordSet, equipment, period),
      rows: getEquipmentHistory(recordSet, equipment, period).flatMap(
        ({ businessDate, entries }) => [
          { id: businessDate, type: 'day', businessDate },
          ...entries,
        ],
      ),
    };
  }, [recordSet, equipment, fromDate, toDate, now]);
}
