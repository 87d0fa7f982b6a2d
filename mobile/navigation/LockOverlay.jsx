import { useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { SignInLinkHandler } from '@/components/account/SignInLinkHandler';
import { TranslationProvider } from '@/contexts/TranslationProvider';
import { useKitchen } from '@/hooks/store/useRecords';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useColors } from '@/hooks/useColors';
import { ScreenStack } from '@/navigation/ScreenStack';
import { ACCOUNT_SCREENS } from '@/screens/account/routes';
import { LOCK_SCREENS, PIN_RESET_SCREENS } from '@/screens/lock/routes';

// Back handlers run newest first. This one mounts before the lock's own stack, so it gets only the
// presses that would otherwise reach the covered screens.
function BackPressBlocker() {
  useBackHandler(() => {
    BackHandler.exitApp();
    return true;
  });
  return null;
}

export function LockOverlay() {
  const colors = useColors();
  const { locale } = useKitchen();

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      <BackPressBlocker />
      <TranslationProvider language={locale}>
        <ScreenStack screens={LOCK_SCREENS}>
          <SignInLinkHandler
            routeNames={Object.keys(PIN_RESET_SCREENS)}
            deferredRouteNames={Object.keys(ACCOUNT_SCREENS)}
          />
        </ScreenStack>
      </TranslationProvider>
    </View>
  );
}
