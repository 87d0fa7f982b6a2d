import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { PAPER_THEMES } from '@/constants/themes';
import { useAdapters, usePreference } from '@/hooks/store/useServices';

export function AppearanceProvider({ children }) {
  const { appearance } = useAdapters();
  const themeMode = usePreference('themeMode');
  const systemScheme = useColorScheme();
  const isDark = (themeMode === 'system' ? systemScheme : themeMode) === 'dark';

  useEffect(() => {
    appearance.setThemeMode(themeMode);
  }, [appearance, themeMode]);

  return (
    <PaperProvider theme={isDark ? PAPER_THEMES.dark : PAPER_THEMES.light}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
