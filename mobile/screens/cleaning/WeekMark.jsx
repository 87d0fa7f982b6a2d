import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { RADIUS } from '@/constants/sizes';
import { useColors } from '@/hooks/useColors';

const MARK_SIZE = 27;

/** The cell states that are drawn as an icon. */
export const STATE_MARKS = {
  missed: { icon: 'close', color: 'error', background: 'errorContainer' },
  due: { icon: 'circle-outline', color: 'primary' },
  upcoming: { icon: 'circle-medium', color: 'secondaryText' },
  closed: { icon: 'minus', color: 'neutral', background: 'neutralContainer' },
};

/** The content of a grid cell: one line per item of `initials`, or the icon of `state`. */
export function WeekMark({ state, initials = [] }) {
  const colors = useColors();
  const mark = STATE_MARKS[state];
  const backgroundColor = state === 'done' ? colors.successContainer : colors[mark?.background];
  return (
    <View style={[styles.mark, { backgroundColor }]}>
      {mark && <Icon name={mark.icon} size="sm" color={mark.color} />}
      {initials.length > 0 && (
        <AppText variant="badge" color="success" align="center">
          {initials.join('\n')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    minWidth: MARK_SIZE,
    minHeight: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
  },
});
