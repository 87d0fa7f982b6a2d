import { ArchiveScreen } from '@/screens/archive/ArchiveScreen';

export const ARCHIVE_SCREENS = { Archive: ArchiveScreen };
