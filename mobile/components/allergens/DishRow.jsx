import { getDishAllergens, getDishNotes } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { RecordRow } from '@/components/rows/RecordRow';

/** A dish with its notes and allergens. It is inert without `onPress`. */
export function DishRow({ dish, onPress }) {
  const { t } = useTranslation();
  const allergens = getDishAllergens(dish);
  return (
    <RecordRow
      title={dish.name}
      description={getDishNotes(dish)}
      badges={[
        ...allergens.map((code) => ({ label: t(`common.allergens.${code}`), tone: 'warning' })),
        allergens.length === 0 && { label: t('records.values.noAllergens'), tone: 'success' },
        dish.meta.hasConflict && {
          label: t('records.markers.conflict'),
          tone: 'error',
          icon: 'alert-circle-outline',
        },
      ]}
      onPress={onPress}
    />
  );
}
