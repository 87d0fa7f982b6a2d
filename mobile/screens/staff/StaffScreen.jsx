import {
  getDuplicatePinGroups,
  getRecords,
  getTrainingSummary,
  isStaffActive,
  sortByText,
} from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Notice } from '@/components/common/Notice';
import { SectionHeading } from '@/components/common/SectionHeading';
import { Screen } from '@/components/layout/Screen';
import { RowGroup } from '@/components/rows/RowGroup';
import { getTrainingWarning } from '@/components/training/trainingBadges';
import { useBusinessDate } from '@/hooks/store/useClock';
import { useRecordSet } from '@/hooks/store/useRecords';
import { useCanConfigure, useIsManager } from '@/hooks/store/useStaff';
import { StaffRow } from '@/screens/staff/StaffRow';
import { useStaffLimit } from '@/screens/staff/useStaffLimit';

export function StaffScreen({ navigation }) {
  const { t } = useTranslation();
  const recordSet = useRecordSet();
  const canConfigure = useCanConfigure();
  const duplicatePinGroups = useIsManager() ? getDuplicatePinGroups(recordSet) : [];
  const { byStaff } = getTrainingSummary(recordSet, useBusinessDate());
  const inactiveStaff = getRecords(recordSet, 'staff').filter((item) => !isStaffActive(item));
  const addStaff = useStaffLimit(() => navigation.navigate('StaffForm', {}));

  function renderRow(staffMember, warning) {
    return (
      <StaffRow
        key={staffMember.id}
        staffMember={staffMember}
        warning={warning}
        onPress={() => navigation.navigate('StaffDetail', { staffId: staffMember.id })}
      />
    );
  }

  return (
    <Screen
      title={t('more.items.staff')}
      addAction={canConfigure && { label: t('staff.add'), onPress: addStaff }}
    >
      <AppText color="secondaryText">{t('staff.guidance')}</AppText>
      {duplicatePinGroups.map((group) => (
        <Notice
          key={group[0].id}
          tone="warning"
          icon="alert-outline"
          message={t('staff.pin.duplicate', { names: group.map(({ name }) => name).join(', ') })}
        />
      ))}
      <RowGroup>
        {byStaff.map(({ staffMember, entries }) =>
          renderRow(staffMember, getTrainingWarning(t, entries)),
        )}
      </RowGroup>
      {inactiveStaff.length > 0 && <SectionHeading title={t('staff.inactive')} />}
      <RowGroup>
        {sortByText(inactiveStaff, ({ name }) => name).map((staffMember) => renderRow(staffMember))}
      </RowGroup>
    </Screen>
  );
}
