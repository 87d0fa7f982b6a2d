import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { NavigationRow } from '@/components/rows/NavigationRow';

/** A row for a `RowGroup` in which the whole row is the switch. */
export function SwitchRow({ icon, title, subtitle, value, onChange }) {
  return (
    <NavigationRow
      role="switch"
      aria-checked={value}
      icon={icon}
      title={title}
      subtitle={subtitle}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch value={value} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
