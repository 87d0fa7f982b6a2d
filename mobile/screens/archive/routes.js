export const ARCHIVE_SCREENS = {};
