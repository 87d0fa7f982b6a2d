import { getEquipmentStatuses, isCheckPending } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { ReadOnlyNotice } from '@/components/common/ReadOnlyNotice';
import { useOpenFlags } from '@/components/flags/useFlags';
import { ClosedDayNotice } from '@/components/kitchen/ClosedDayNotice';
import { Screen } from '@/components/layout/Screen';
import { SyncRefreshControl } from '@/components/layout/SyncRefreshControl';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { useNow } from '@/hooks/store/useClock';
import { usePlan } from '@/hooks/store/usePlan';
import { useRecordSet } from '@/hooks/store/useRecords';
import { useCanConfigure } from '@/hooks/store/useStaff';
import { findEquipmentFlag } from '@/screens/temperatures/equipmentFlag';
import { DayProgress } from '@/screens/temperatures/list/DayProgress';
import { EquipmentCard } from '@/screens/temperatures/list/EquipmentCard';

export function TemperaturesScreen({ navigation }) {
  const { t } = useTranslation();
  const { canWrite } = usePlan().features;
  const canConfigure = useCanConfigure();
  const openFlags = useOpenFlags();
  const statuses = getEquipmentStatuses(useRecordSet(), useNow());
  const hasEquipment = statuses.length > 0;

  const passButton = statuses.some(isCheckPending) ? (
    <ActionButton
      label={t('temperatures.startChecks')}
      onPress={() => navigation.navigate('TemperaturePass')}
    />
  ) : (
    <ActionButton
      variant="outlined"
      label={t('temperatures.checkAll')}
      onPress={() => navigation.navigate('TemperaturePass', { includesAll: true })}
    />
  );

  return (
    <Screen
      title={t('common.tabs.temperatures')}
      refreshControl={<SyncRefreshControl />}
      footer={canWrite && hasEquipment && passButton}
    >
      <ReadOnlyNotice />
      {hasEquipment && <ClosedDayNotice />}
      <DayProgress />
      {statuses.map((status) => (
        <EquipmentCard
          key={status.equipment.id}
          equipmentStatus={status}
          openFlag={findEquipmentFlag(openFlags, status.equipment.id)}
        />
      ))}
      {!hasEquipment && (
        <EmptyListPlaceholder
          icon="fridge-outline"
          title={t('temperatures.empty.title')}
          message={t(
            canConfigure ? 'temperatures.empty.managerMessage' : 'temperatures.empty.staffMessage',
          )}
          action={
            canConfigure && {
              label: t('temperatures.empty.add'),
              onPress: () => navigation.navigate('Suggestions', { listName: 'equipment' }),
            }
          }
        />
      )}
      <RowGroup>
        <NavigationRow
          icon="flag-outline"
          title={t('flags.title')}
          badge={
            openFlags.length > 0 && {
              tone: 'error',
              label: t('temperatures.list.openFlags', { count: openFlags.length }),
            }
          }
          onPress={() => navigation.navigate('Flags')}
        />
        {canConfigure && (
          <NavigationRow
            icon="fridge-outline"
            title={t('temperatures.list.equipment')}
            onPress={() => navigation.navigate('Equipment')}
          />
        )}
        {canConfigure && (
          <NavigationRow
            icon="clock-outline"
            title={t('temperatures.list.schedule')}
            onPress={() => navigation.navigate('CheckSchedule')}
          />
        )}
      </RowGroup>
    </Screen>
  );
}
