import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { useCanConfigure } from '@/hooks/store/useStaff';

/** Returns the `{ label, onPress }` that adds a dish, or false for someone who may not. */
export function useAddDishAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    useCanConfigure() && {
      label: t('allergens.add'),
      onPress: () => navigation.navigate('DishForm'),
    }
  );
}

export function NoDishesPlaceholder() {
  const { t } = useTranslation();
  const addAction = useAddDishAction();
  return (
    <EmptyListPlaceholder
      icon="silverware-fork-knife"
      title={t('allergens.empty.title')}
      message={t('allergens.empty.message')}
      action={addAction}
    />
  );
}
