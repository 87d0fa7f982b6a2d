import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { SPACING } from '@/constants/sizes';

/** One item of a list whose bullets are icons. */
export function IconLine({ icon, tone, text, textColor }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} color={tone} />
      <AppText color={textColor} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
