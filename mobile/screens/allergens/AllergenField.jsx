import { ALLERGENS } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipGroup, ChoiceChip } from '@/components/inputs/ChoiceField';
import { FieldFrame } from '@/components/inputs/FieldFrame';

/** Selects any of the 14 allergens. Its columns are fixed, so selecting one never moves the next. */
export function AllergenField({ label, value, onChange }) {
  const { t } = useTranslation();

  function toggleAllergen(toggledCode) {
    const isSelecting = !value.includes(toggledCode);
    onChange(
      ALLERGENS.filter((code) => (code === toggledCode ? isSelecting : value.includes(code))),
    );
  }

  return (
    <FieldFrame label={label}>
      <ChipGroup>
        {ALLERGENS.map((code) => (
          <View key={code} style={styles.cell}>
            <ChoiceChip
              role="checkbox"
              label={t(`common.allergens.${code}`)}
              isSelected={value.includes(code)}
              onPress={() => toggleAllergen(code)}
            />
          </View>
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: '45%', justifyContent: 'center' },
});
