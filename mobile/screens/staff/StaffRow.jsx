import { isStaffActive } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { useKitchen } from '@/hooks/store/useRecords';
import { useOwnerUserId } from '@/hooks/store/useServices';

export function StaffRow({ staffMember, badge, onPress }) {
  const { t } = useTranslation();
  const kitchen = useKitchen();
  const { id, name, role, locale } = staffMember;
  const roleLabel = t(id === useOwnerUserId() ? 'staff.owner' : `common.staffRoles.${role}`);
  const languageLabel = t(`common.languages.${locale ?? kitchen.locale}`);

  return (
    <NavigationRow
      icon={role === 'manager' ? 'account-tie' : 'account'}
      tone={isStaffActive(staffMember) ? 'primary' : 'neutral'}
      title={name}
      subtitle={`${roleLabel} · ${languageLabel}`}
      badge={badge}
      onPress={onPress}
    />
  );
}
