import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { useKitchen } from '@/hooks/store/useRecords';
import { useCanConfigure } from '@/hooks/store/useStaff';
import { useFormatters } from '@/hooks/useFormatters';
import { formatCoolingLimit } from '@/i18n/records/logEntryTypes';

/** Shows the thresholds that a new cooling entry will store. A manager can open them. */
export function CoolingLimitRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const canConfigure = useCanConfigure();
  const { coolingLimitC: limitC, coolingLimitMinutes: limitMinutes } = useKitchen();
  return (
    <RowGroup>
      <NavigationRow
        icon="timer-outline"
        title={t('records.fields.coolingLimit')}
        subtitle={formatCoolingLimit({ limitC, limitMinutes }, { t, formatters })}
        onPress={canConfigure && (() => navigation.navigate('CoolingLimits'))}
      />
    </RowGroup>
  );
}
