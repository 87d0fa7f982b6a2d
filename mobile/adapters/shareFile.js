import { shareAsync } from 'expo-sharing';

import { AppError } from '../errors/AppError.js';

/** Resolves when the share sheet closes, whether or not the user chose a target. */
export async function shareFile(uri, { mime, dialogTitle }) {
  try {
    await shareAsync(uri, { mimeType: mime, dialogTitle });
  } catch (cause) {
    throw new AppError('sharing_unavailable', `shareAsync failed for mime ${mime}`, { cause });
  }
}
