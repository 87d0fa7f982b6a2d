import { getTrainingEntries, isStaffActive } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { Notice } from '@/components/common/Notice';
import { SectionHeading } from '@/components/common/SectionHeading';
import { Screen } from '@/components/layout/Screen';
import { RowGroup } from '@/components/rows/RowGroup';
import { TrainingCard } from '@/components/training/TrainingCard';
import { useBusinessDate } from '@/hooks/store/useClock';
import { useRecord, useRecordSet } from '@/hooks/store/useRecords';
import { useCanConfigure, useIsManager } from '@/hooks/store/useStaff';
import { StaffControls } from '@/screens/staff/StaffControls';
import { StaffRow } from '@/screens/staff/StaffRow';

export function StaffDetailScreen({ navigation, route }) {
  const { staffId } = route.params;
  const { t } = useTranslation();
  const isManager = useIsManager();
  const canConfigure = useCanConfigure();
  const staffMember = useRecord('staff', staffId);
  const entries = getTrainingEntries(useRecordSet(), staffId, useBusinessDate());

  function openTrainingForm(trainingRecordId) {
    navigation.navigate('TrainingForm', { staffId, trainingRecordId });
  }

  const editAction = canConfigure && {
    icon: 'pencil-outline',
    label: t('staff.edit'),
    onPress: () => navigation.navigate('StaffForm', { staffId }),
  };
  const footer = canConfigure && (
    <ActionButton icon="plus" label={t('training.add')} onPress={() => openTrainingForm()} />
  );

  return (
    <Screen title={staffMember.name} headerActions={[editAction]} footer={footer}>
      <RowGroup>
        <StaffRow staffMember={staffMember} />
      </RowGroup>
      {!isStaffActive(staffMember) && (
        <Notice
          tone="neutral"
          icon="account-off-outline"
          title={t('staff.inactive')}
          message={t('staff.inactiveNotice')}
        />
      )}
      {isManager && <StaffControls staffMember={staffMember} />}
      <SectionHeading title={t('training.title')} />
      {entries.map((entry) => (
        <TrainingCard
          key={entry.record.id}
          entry={entry}
          onEdit={canConfigure && (() => openTrainingForm(entry.record.id))}
        />
      ))}
      {entries.length === 0 && (
        <EmptyListPlaceholder
          icon="school-outline"
          title={t('training.empty.title')}
          message={t('training.empty.message')}
        />
      )}
    </Screen>
  );
}
