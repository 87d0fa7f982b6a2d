import { MAX_FILE_BYTES } from '@apronlog/domain';

import { AppError } from '../errors/AppError.js';

export function assertFileSize(byteCount) {
  if (byteCount <= MAX_FILE_BYTES) return;
  throw new AppError(
    'file_too_large',
    `byteCount must be <= ${MAX_FILE_BYTES}, received ${byteCount}`,
  );
}
