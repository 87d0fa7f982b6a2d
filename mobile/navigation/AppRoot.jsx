import { loadAsync as loadFonts } from 'expo-font';
import { useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { SignInLinkHandler } from '@/components/account/SignInLinkHandler';
import { LoadingBoundary } from '@/components/feedback/LoadingBoundary';
import { RenderErrorBoundary } from '@/components/feedback/RenderErrorBoundary';
import { FONT_ASSETS } from '@/constants/fontAssets';
import { TranslationProvider } from '@/contexts/TranslationProvider';
import { useAppServices, useKitchenId } from '@/hooks/store/useServices';
import { useColors } from '@/hooks/useColors';
import { useDeviceLanguage } from '@/hooks/useLanguageSetting';
import { useLoader } from '@/hooks/useLoader';
import { KitchenRoot } from '@/navigation/KitchenRoot';
import { ScreenStack } from '@/navigation/ScreenStack';
import { WELCOME_SCREENS } from '@/screens/welcome/routes';

/** Loads the device's state, then shows Welcome or the signed-in kitchen. */
export function AppRoot() {
  const { adapters, loadApp, signInLinkStore } = useAppServices();
  const colors = useColors();
  const kitchenId = useKitchenId();
  const [language] = useDeviceLanguage();

  const loader = useLoader(
    useCallback(
      () =>
        Promise.all([
          loadApp(),
          loadFonts(FONT_ASSETS),
          adapters.links.getInitialUrl().then(signInLinkStore.loadLinks),
        ]).finally(adapters.splashScreen.hide),
      [adapters, loadApp, signInLinkStore],
    ),
  );

  useEffect(
    () => adapters.links.subscribeToUrls(signInLinkStore.receiveUrl),
    [adapters, signInLinkStore],
  );

  return (
    <View style={[styles.root, { backgroundColor: colors.background }]}>
      <TranslationProvider language={language}>
        <LoadingBoundary loader={loader}>
          <RenderErrorBoundary>
            {kitchenId ? (
              <KitchenRoot key={kitchenId} kitchenId={kitchenId} />
            ) : (
              <ScreenStack screens={WELCOME_SCREENS}>
                <SignInLinkHandler routeNames={['ResetPassword']} fallbackRouteName="SignIn" />
              </ScreenStack>
            )}
          </RenderErrorBoundary>
        </LoadingBoundary>
      </TranslationProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
