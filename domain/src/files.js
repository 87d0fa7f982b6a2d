export const MAX_FILE_BYTES = 10 * 1024 * 1024;

/** The accepted MIME types, each with its file name extension. */
export const FILE_EXTENSIONS = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
  'image/heic': 'heic',
};
