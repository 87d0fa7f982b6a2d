import * as SplashScreen from 'expo-splash-screen';

/** Must be called before the first render, which would otherwise hide the splash screen. */
export function createSplashScreen() {
  SplashScreen.preventAutoHideAsync();
  return { hide: () => SplashScreen.hide() };
}
