import { FlagDetailScreen } from '@/screens/flags/FlagDetailScreen';
import { FlagsScreen } from '@/screens/flags/FlagsScreen';

export const FLAGS_SCREENS = { Flags: FlagsScreen, FlagDetail: FlagDetailScreen };
