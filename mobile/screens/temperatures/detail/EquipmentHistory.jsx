import { shouldSuggestEngineer } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { ItemList } from '@/components/layout/ItemList';
import { useRecordSelector } from '@/hooks/store/useRecords';
import { ChartCard } from '@/screens/temperatures/detail/ChartCard';
import { HistoryRow } from '@/screens/temperatures/detail/HistoryRow';
import { useEquipmentReport } from '@/screens/temperatures/detail/useEquipmentReport';

/** The chart and records of `equipment` in a loaded `period` (`{ name, fromDate, toDate }`). */
export function EquipmentHistory({ equipment, period }) {
  const { t } = useTranslation();
  const { figures, series, rows } = useEquipmentReport(equipment, period);
  const suggestsEngineer = useRecordSelector((recordSet) =>
    shouldSuggestEngineer(recordSet, equipment.id, period.toDate),
  );

  return (
    <ItemList
      items={rows}
      getItemType={({ type }) => type}
      renderItem={(row) => <HistoryRow row={row} />}
      header={
        <>
          <ChartCard equipment={equipment} period={period} figures={figures} series={series} />
          {suggestsEngineer && (
            <Notice
              tone="warning"
              icon="account-wrench-outline"
              title={t('temperatures.detail.engineer.title')}
              message={t('temperatures.detail.engineer.message')}
            />
          )}
        </>
      }
    />
  );
}
