import {
  getDishAllergens,
  getDishNotes,
  getTextError,
  normalizeText,
  TEXT_LIMITS,
} from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { useDishes } from '@/components/allergens/useDishes';
import { Notice } from '@/components/common/Notice';
import { FieldFrame } from '@/components/inputs/FieldFrame';
import { TextField } from '@/components/inputs/TextField';
import { FormScreen } from '@/components/layout/FormScreen';
import { CheckboxRow } from '@/components/rows/CheckboxRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { useRecordSnapshot, useRecordWriter } from '@/hooks/store/useRecords';
import { useForm } from '@/hooks/useForm';
import { AllergenField } from '@/screens/allergens/AllergenField';

function getInitialValues(dish) {
  if (!dish) return { name: '', allergens: [], isConfirmed: false, notes: '' };
  return {
    name: dish.name,
    allergens: getDishAllergens(dish),
    isConfirmed: !dish.meta.hasConflict,
    notes: getDishNotes(dish),
  };
}

/** Of two dishes with one name, "free from" could list the one that lacks the other's allergen. */
function isNameTaken(name, dishId, dishes) {
  const normalizedName = normalizeText(name);
  return dishes.some((dish) => dish.id !== dishId && normalizeText(dish.name) === normalizedName);
}

export function DishFormScreen({ navigation, route }) {
  const dishId = route.params?.dishId;
  const { t } = useTranslation();
  const recordWriter = useRecordWriter();
  const dishes = useDishes();
  const dish = useRecordSnapshot('dishes', dishId);

  const form = useForm({
    initialValues: getInitialValues(dish),
    getErrors: ({ name, isConfirmed, notes }) => ({
      name: isNameTaken(name, dishId, dishes)
        ? t('allergens.form.duplicateName')
        : getTextError(name, { maxLength: TEXT_LIMITS.name }),
      isConfirmed: isConfirmed ? null : t('allergens.form.confirmationRequired'),
      notes: getTextError(notes, { minLength: 0, maxLength: TEXT_LIMITS.note }),
    }),
    async onSubmit({ name, allergens, notes }) {
      // The displayed version of a conflicting dish can be an archived one.
      await recordWriter.saveRecord('dishes', dish, { name, allergens, notes, archived: false });
      navigation.goBack();
    },
  });
  const { allergens } = form.values;

  return (
    <FormScreen
      title={dish ? t('allergens.edit') : t('allergens.add')}
      form={form}
      deletion={dish && { record: dish, name: dish.name }}
    >
      {dish?.meta.hasConflict && (
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          title={t('allergens.form.conflictTitle')}
          message={t('allergens.form.conflictMessage')}
        />
      )}
      <TextField label={t('allergens.form.name')} {...form.getFieldProps('name')} />
      <AllergenField
        label={t('allergens.form.allergens')}
        value={allergens}
        onChange={(codes) => form.updateValues({ allergens: codes, isConfirmed: false })}
      />
      <FieldFrame error={form.errors.isConfirmed}>
        <RowGroup>
          <CheckboxRow
            title={t(`allergens.form.${allergens.length > 0 ? 'confirmSelected' : 'confirmNone'}`)}
            subtitle={t('allergens.form.confirmHint')}
            {...form.getFieldProps('isConfirmed')}
          />
        </RowGroup>
      </FieldFrame>
      <TextField
        label={t('allergens.form.notes')}
        hint={t('allergens.form.notesHint')}
        multiline
        {...form.getFieldProps('notes')}
      />
    </FormScreen>
  );
}
