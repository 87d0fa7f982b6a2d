import { useTranslation } from 'react-i18next';
import { CheckboxRow } from '@/components/rows/CheckboxRow';
import { RowGroup } from '@/components/rows/RowGroup';

/** Selects any of the equipment or task `suggestions`. `value` is an array of preset keys. */
export function SuggestionChecklist({ suggestions, value, onChange }) {
  const { t, i18n } = useTranslation();
  return (
    <RowGroup>
      {suggestions.map(({ presetKey, name, kind, frequency }) => (
        <CheckboxRow
          key={presetKey}
          title={name[i18n.language]}
          subtitle={t(
            kind ? `common.equipmentKinds.${kind}` : `common.cleaningFrequencies.${frequency}`,
          )}
          value={value.includes(presetKey)}
          onChange={(isChecked) =>
            onChange(isChecked ? [...value, presetKey] : value.filter((key) => key !== presetKey))
          }
        />
      ))}
    </RowGroup>
  );
}
