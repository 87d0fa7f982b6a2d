export function createFakeAppearance() {
  const appearance = {
    themeMode: 'system',
    setThemeMode(themeMode) {
      appearance.themeMode = themeMode;
    },
  };
  return appearance;
}
