import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Notice } from '@/components/common/Notice';
import { SafeMethodLink } from '@/components/safeMethods/SafeMethodLink';
import { SPACING } from '@/constants/sizes';

const SAFE_METHOD_KEYS = {
  fridge: 'chilled_storage',
  freezer: 'freezing',
  hot_hold: 'hot_holding',
  delivery: 'suppliers_contractors',
  cooling: 'chilling_hot_food',
};

/** What to do about a flag whose `getRecordSubject` is `subject`. */
export function FlagGuidance({ subject }) {
  const { t } = useTranslation();
  if (!subject) return null;
  return (
    <Notice>
      <View style={styles.row}>
        <AppText variant="caption" style={styles.text}>
          {t(`flags.guidance.${subject}`)}
        </AppText>
        <SafeMethodLink safeMethodKey={SAFE_METHOD_KEYS[subject]} isCompact />
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  text: { flex: 1, marginRight: SPACING.xs },
});
