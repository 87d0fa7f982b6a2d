import { Appearance } from 'react-native';

export const appearance = {
  /** Applies `themeMode` to what the system draws, such as the iOS keyboard and Android dialogs. */
  setThemeMode(themeMode) {
    Appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode);
  },
};
