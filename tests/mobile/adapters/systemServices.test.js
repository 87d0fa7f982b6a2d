import { getRandomValues } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance } from 'react-native';

import { appearance } from '@/adapters/appearance';
import { getDeviceLanguages } from '@/adapters/deviceLanguages';
import { haptics } from '@/adapters/haptics';
import { getRandomBytes } from '@/adapters/randomBytes';
import { secureStore } from '@/adapters/secureStore';
import { createSplashScreen } from '@/adapters/splashScreen';

jest.mock('expo-crypto');
jest.mock('expo-haptics');
jest.mock('expo-localization');
jest.mock('expo-secure-store', () => ({
  ...jest.createMockFromModule('expo-secure-store'),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
}));
jest.mock('expo-splash-screen');

beforeEach(() => jest.resetAllMocks());

test('takes random bytes from the native generator', () => {
  getRandomValues.mockImplementation((bytes) => bytes.fill(7));

  expect(getRandomBytes(3)).toEqual(Uint8Array.of(7, 7, 7));
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies theme mode %s as native color scheme %s', (themeMode, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  appearance.setThemeMode(themeMode);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

test('lists the known device languages in order of preference', () => {
  getLocales.mockReturnValue(['tr', null, 'en'].map((languageCode) => ({ languageCode })));

  expect(getDeviceLanguages()).toEqual(['tr', 'en']);
});

test.each([
  ['getItem', 'getItemAsync', ['session']],
  ['setItem', 'setItemAsync', ['session', 'token']],
  ['removeItem', 'deleteItemAsync', ['session']],
])('secureStore.%s calls %s for this device only', async (method, nativeMethod, parameters) => {
  await secureStore[method](...parameters);

  expect(SecureStore[nativeMethod]).toHaveBeenCalledWith(...parameters, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test.each([
  ['tap', 'selectionAsync', []],
  ['success', 'notificationAsync', ['success']],
  ['warning', 'notificationAsync', ['warning']],
])('plays %s feedback with %s', (kind, nativeMethod, expectedParameters) => {
  Haptics[nativeMethod].mockResolvedValue();

  haptics.playFeedback(kind);

  expect(Haptics[nativeMethod]).toHaveBeenCalledWith(...expectedParameters);
});

test('keeps the splash screen from hiding by itself', () => {
  createSplashScreen();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
});

test('hides the splash screen on request', () => {
  createSplashScreen().hide();

  expect(SplashScreen.hide).toHaveBeenCalled();
});
