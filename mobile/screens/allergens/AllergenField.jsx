import { ALLERGENS } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { MultipleChoiceField } from '@/components/inputs/ChoiceField';

/** Selects any of the 14 allergens. `onChange` receives them in the order of ALLERGENS. */
export function AllergenField({ onChange, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <MultipleChoiceField
      options={ALLERGENS.map((value) => ({ value, label: t(`common.allergens.${value}`) }))}
      onChange={(codes) => onChange(ALLERGENS.filter((code) => codes.includes(code)))}
      {...fieldProps}
    />
  );
}
