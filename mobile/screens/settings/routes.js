import { SettingsScreen } from '@/screens/settings/SettingsScreen';

export const SETTINGS_SCREENS = { Settings: SettingsScreen };
