import { EQUIPMENT_KINDS, TEMPERATURE_LIMITS } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/inputs/ChoiceField';
import { useFormatters } from '@/hooks/useFormatters';

/** Returns `describeKind(kind)`: "Fridge · below 5°C". */
export function useKindDescription() {
  const { t } = useTranslation();
  const { formatLimit } = useFormatters();
  return (kind) => {
    const { direction, limitC } = TEMPERATURE_LIMITS[kind];
    return t(`equipment.kindDescription.${direction}`, {
      kind: t(`common.equipmentKinds.${kind}`),
      limit: formatLimit(limitC),
    });
  };
}

export function EquipmentKindField({ value, ...fieldProps }) {
  const { t } = useTranslation();
  const describeKind = useKindDescription();
  return (
    <ChoiceField
      label={t('equipment.kind')}
      hint={value && describeKind(value)}
      options={EQUIPMENT_KINDS.map((kind) => ({
        value: kind,
        label: t(`common.equipmentKinds.${kind}`),
      }))}
      value={value}
      {...fieldProps}
    />
  );
}
