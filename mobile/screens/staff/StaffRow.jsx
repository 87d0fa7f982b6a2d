import { isStaffActive } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { useKitchen } from '@/hooks/store/useRecords';
import { useOwnerUserId } from '@/hooks/store/useServices';

/** `warning` is from `getTrainingWarning`. */
export function StaffRow({ staffMember, warning, onPress }) {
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
      subtitle={
        <>
          {`${roleLabel} · ${languageLabel}`}
          {warning && (
            <AppText variant="label" color={warning.tone}>{`\n${warning.label}`}</AppText>
          )}
        </>
      }
      onPress={onPress}
    />
  );
}
