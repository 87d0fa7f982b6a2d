import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { PAPER_THEMES } from '@/constants/themes';
import { usePreference } from '@/hooks/store/useServices';

export function AppearanceProvider({ children }) {
  const themeMode = usePreference('themeMode');
  const systemScheme = useColorScheme();
  const isDark = (themeMode === 'system' ? systemScheme : themeMode) === 'dark';

  return (
    <PaperProvider theme={isDark ? PAPER_THEMES.dark : PAPER_THEMES.light}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
