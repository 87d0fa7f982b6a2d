import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCanConfigure } from '@/hooks/store/useStaff';

/** Returns a manager's `addAction` and `editAction` for the items of `phase`, else neither. */
export function useCheckItemActions(phase) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useCanConfigure()) return {};
  return {
    addAction: {
      label: t('checks.items.add'),
      onPress: () => navigation.navigate('CheckItemForm', { phase }),
    },
    editAction: {
      icon: 'pencil-outline',
      label: t('checks.editItems'),
      onPress: () => navigation.navigate('CheckItems', { phase }),
    },
  };
}
