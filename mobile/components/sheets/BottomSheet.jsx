import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect, useId, useLayoutEffect, useState } from 'react';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/constants/sizes';
import { SheetContext, SheetHostContext } from '@/contexts/LayoutContexts';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useColors } from '@/hooks/useColors';
import { useDiscardConfirmation } from '@/hooks/useDiscardGuard';

const SLIDE_DISTANCE = 80;
const SLIDE_DURATION_MS = 160;

function SheetFrame({ onDismiss, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { topSheetId, registerSheet } = useContext(SheetHostContext);
  const sheetId = useId();
  const confirmDiscard = useDiscardConfirmation();
  const [hasUnsavedInput, setHasUnsavedInput] = useState(false);
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));

  async function requestDismiss() {
    if (onDismiss && (!hasUnsavedInput || (await confirmDiscard()))) onDismiss();
  }

  useBackHandler(() => {
    if (!navigation.isFocused()) return false;
    requestDismiss();
    return true;
  });

  useEffect(() => registerSheet(sheetId), [registerSheet, sheetId]);

  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [translateY]);

  const sheetStyle = {
    backgroundColor: colors.surface,
    marginTop: insets.top + SPACING.lg,
    paddingBottom: insets.bottom,
    transform: [{ translateY }],
  };

  return (
    // A flattened view would reattach its children when `aria-hidden` changes, which blurs an input.
    <View
      collapsable={false}
      role="dialog"
      aria-hidden={sheetId !== topSheetId}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
    >
      <Pressable
        aria-hidden
        testID="sheet-backdrop"
        onPress={requestDismiss}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingLeft: insets.left, paddingRight: insets.right }]}
      >
        <Animated.View style={[styles.sheet, sheetStyle]}>
          <SheetContext value={{ requestDismiss: onDismiss && requestDismiss, setHasUnsavedInput }}>
            {children}
          </SheetContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

/**
 * A modal sheet, open for as long as it is rendered. Without `onDismiss` the user cannot close it.
 * It belongs to its screen, so it keeps its state under a pushed screen and under the PIN lock.
 *
 * Keep a form's state in a child component: props reach a Portal one render late, which makes a
 * controlled text input drop characters.
 */
export function BottomSheet({ onDismiss, children }) {
  // A layout effect runs before the Portal mounts, so a field in the sheet can still take focus.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <SheetFrame onDismiss={onDismiss}>{children}</SheetFrame>
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
  },
});
