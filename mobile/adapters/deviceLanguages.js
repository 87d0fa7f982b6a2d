import { getLocales } from 'expo-localization';

/** Returns language codes without a region, in the user's order of preference. */
export function getDeviceLanguages() {
  return getLocales()
    .map((locale) => locale.languageCode)
    .filter(Boolean);
}
