import { buildStaffChanges, isStaffActive } from '@apronlog/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { useOtherActiveStaff } from '@/components/staff/useOtherActiveStaff';
import { useRecordWriter } from '@/hooks/store/useRecords';
import { useOwnerUserId } from '@/hooks/store/useServices';
import { useActiveStaff, useCanConfigure } from '@/hooks/store/useStaff';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFeedback } from '@/hooks/useFeedback';
import { StaffPinSheet } from '@/screens/staff/StaffPinSheet';
import { useStaffLimit } from '@/screens/staff/useStaffLimit';

/** A manager's actions on `staffMember`. A PIN can change on an expired plan too. */
export function StaffControls({ staffMember }) {
  const { id, name } = staffMember;
  const { t } = useTranslation();
  const recordWriter = useRecordWriter();
  const { requestConfirmation, showMessage } = useFeedback();
  const canConfigure = useCanConfigure();
  const otherStaff = useOtherActiveStaff(id);
  const isOwner = id === useOwnerUserId();
  const isSelf = id === useActiveStaff().id;
  const isActive = isStaffActive(staffMember);
  // 'change', 'reactivate', or null while the PIN sheet is closed.
  const [pinMode, setPinMode] = useState(null);

  function updateStaff(changes) {
    return recordWriter.updateRecord(staffMember, buildStaffChanges(staffMember, changes));
  }

  async function savePin(pinHash) {
    await updateStaff(pinMode === 'reactivate' ? { pinHash, active: true } : { pinHash });
    showMessage(t('staff.pin.changed'));
  }

  const [deactivateStaff] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('staff.deactivate.title', { name }),
      message: t('staff.deactivate.message'),
      confirmLabel: t('staff.deactivate.label'),
      isDestructive: true,
    });
    if (isConfirmed) await updateStaff({ active: false });
  });

  const [reactivateStaff] = useAsyncAction(
    useStaffLimit(async () => {
      const isPinInUse = otherStaff.some(({ pinHash }) => pinHash === staffMember.pinHash);
      if (isPinInUse) setPinMode('reactivate');
      else await updateStaff({ active: true });
    }),
  );

  return (
    <>
      <RowGroup>
        {isActive && (isSelf || !isOwner) && (
          <NavigationRow
            icon="dialpad"
            title={t('staff.pin.change')}
            onPress={() => setPinMode('change')}
          />
        )}
        {canConfigure && isActive && !isOwner && !isSelf && (
          <NavigationRow
            icon="account-off-outline"
            tone="error"
            title={t('staff.deactivate.label')}
            onPress={deactivateStaff}
          />
        )}
        {canConfigure && !isActive && (
          <NavigationRow
            icon="account-check-outline"
            title={t('staff.reactivate')}
            onPress={reactivateStaff}
          />
        )}
      </RowGroup>
      {pinMode && (
        <StaffPinSheet
          staffId={id}
          name={name}
          subtitle={pinMode === 'reactivate' ? t('staff.pin.reassigned') : null}
          onSave={savePin}
          onClose={() => setPinMode(null)}
        />
      )}
    </>
  );
}
