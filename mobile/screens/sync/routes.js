import { SyncScreen } from '@/screens/sync/SyncScreen';

export const SYNC_SCREENS = { Sync: SyncScreen };
