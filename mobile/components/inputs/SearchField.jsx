import { removeUnstorableCharacters } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';
import { RADIUS, TOUCH_TARGET_SIZE } from '@/constants/sizes';
import { useColors } from '@/hooks/useColors';

export function SearchField({ label, value, onChange }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Searchbar
      placeholder={label}
      placeholderTextColor={colors.secondaryText}
      accessibilityLabel={label}
      searchAccessibilityLabel={t('common.search')}
      clearAccessibilityLabel={t('common.clear')}
      autoCorrect={false}
      value={value}
      onChangeText={(text) => onChange(removeUnstorableCharacters(text))}
      inputStyle={styles.input}
      style={[styles.bar, { borderColor: colors.border }]}
    />
  );
}

const styles = StyleSheet.create({
  bar: { borderWidth: 1, borderRadius: RADIUS.md },
  input: { minHeight: TOUCH_TARGET_SIZE },
});
