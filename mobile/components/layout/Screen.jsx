import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AddButton } from '@/components/buttons/AddButton';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { CONTROL_HEIGHT, MAX_CONTENT_WIDTH, SPACING } from '@/constants/sizes';
import { useColors } from '@/hooks/useColors';

/**
 * The frame of every screen: safe areas, header, scrolling content, and a `footer` that stays above
 * the keyboard.
 * - `title`, `leadingAction` (replaces Back) and `headerActions` build the header; actions are
 *   `IconAction` props, and falsy ones are skipped. `header` replaces it. Neither gives no header.
 * - `addAction` (`{ label, onPress }`, or falsy) shows the floating add button.
 * - `isScrollable={false}` is for content that scrolls itself, such as a FlashList.
 */
export function Screen({
  title,
  leadingAction,
  headerActions,
  header,
  footer,
  addAction,
  isScrollable = true,
  refreshControl,
  contentStyle,
  children,
}) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const hasHeader = Boolean(header ?? title);
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const bodyInsets = {
    paddingTop: hasHeader ? 0 : insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };
  const headerColors = { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bodyInsets.paddingBottom}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {hasHeader && (
        <View style={[styles.headerBar, headerColors, sideInsets, { paddingTop: insets.top }]}>
          <View style={[styles.bounded, styles.header]}>
            {header ?? (
              <ScreenHeader title={title} leadingAction={leadingAction} actions={headerActions} />
            )}
          </View>
        </View>
      )}
      <View style={[styles.fill, sideInsets, bodyInsets]}>
        <View style={styles.fill}>
          {isScrollable ? (
            <ScrollArea
              refreshControl={refreshControl}
              contentStyle={[addAction && styles.addButtonClearance, contentStyle]}
            >
              {children}
            </ScrollArea>
          ) : (
            <View style={[styles.fill, styles.bounded, contentStyle]}>{children}</View>
          )}
          {addAction && (
            <View style={[styles.bounded, styles.addButtonLayer]}>
              <AddButton {...addAction} />
            </View>
          )}
        </View>
        {footer && <View style={[styles.bounded, styles.footer]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bounded: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  headerBar: { borderBottomWidth: 1 },
  header: { minHeight: CONTROL_HEIGHT, justifyContent: 'center', paddingHorizontal: SPACING.xs },
  addButtonLayer: { position: 'absolute', height: '100%', pointerEvents: 'box-none' },
  addButtonClearance: { paddingBottom: CONTROL_HEIGHT + 2 * SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
