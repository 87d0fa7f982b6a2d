import { getControlPointStatuses, getRecordReference } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { IconAction } from '@/components/buttons/IconAction';
import { AppText } from '@/components/common/AppText';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { ControlPointCard } from '@/components/haccp/ControlPointCard';
import { Screen } from '@/components/layout/Screen';
import { SyncRefreshControl } from '@/components/layout/SyncRefreshControl';
import { useNow } from '@/hooks/store/useClock';
import { useRecordSet } from '@/hooks/store/useRecords';
import { useCanConfigure } from '@/hooks/store/useStaff';
import { useFormatters } from '@/hooks/useFormatters';

export function HaccpScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const canConfigure = useCanConfigure();
  const statuses = getControlPointStatuses(useRecordSet(), useNow());

  const addAction = canConfigure && {
    label: t('haccp.add'),
    onPress: () => navigation.navigate('ControlPointForm'),
  };

  function openStatus({ openFlags, latestRecord }) {
    if (openFlags.length > 1) {
      navigation.navigate('Flags');
    } else if (openFlags.length === 1) {
      navigation.navigate('FlagDetail', getRecordReference(openFlags[0].record));
    } else {
      navigation.navigate('RecordDetail', getRecordReference(latestRecord));
    }
  }

  function renderEditAction(controlPoint) {
    return (
      <IconAction
        icon="pencil-outline"
        label={t('common.editNamed', { name: formatText(controlPoint, 'step') })}
        onPress={() => navigation.navigate('ControlPointForm', { controlPointId: controlPoint.id })}
      />
    );
  }

  return (
    <Screen
      title={t('more.items.haccp')}
      addAction={statuses.length > 0 && addAction}
      refreshControl={<SyncRefreshControl />}
    >
      {statuses.length > 0 ? (
        <AppText color="secondaryText">{t('haccp.intro')}</AppText>
      ) : (
        <EmptyListPlaceholder
          icon="shield-check-outline"
          title={t('haccp.empty.title')}
          message={t('haccp.empty.message')}
          action={addAction}
        />
      )}
      {statuses.map((status) => (
        <ControlPointCard
          key={status.controlPoint.id}
          controlPointStatus={status}
          onPressStatus={() => openStatus(status)}
          actions={canConfigure && renderEditAction(status.controlPoint)}
        />
      ))}
    </Screen>
  );
}
