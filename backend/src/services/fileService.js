import { createHash } from 'node:crypto';
import { FILE_EXTENSIONS } from '@apronlog/domain';
import { fileTypeFromBuffer } from 'file-type';
import { HttpError, NotFoundError } from '../errors/httpErrors.js';
import * as fileRepository from '../repositories/fileRepository.js';
import { getSessionKitchen, runInKitchenTransaction } from './sessionService.js';

const MIME_TYPES = Object.keys(FILE_EXTENSIONS);

function rejectFileType(description) {
  const message = `file must be one of ${MIME_TYPES.join(', ')}, received ${description}`;
  throw new HttpError(415, 'unsupported_file_type', message);
}

/** Returns `{ fileKey, mime, bytes }`. The type comes from the content, never from the client. */
export async function parseFile(bytes) {
  // file-type throws for some corrupt containers.
  const fileType = await fileTypeFromBuffer(bytes).catch((error) =>
    rejectFileType(`corrupt content (${error.message})`),
  );
  if (!MIME_TYPES.includes(fileType?.mime)) rejectFileType(fileType?.mime ?? 'an unknown type');
  return { fileKey: createHash('sha256').update(bytes).digest('hex'), mime: fileType.mime, bytes };
}

/** Returns the file's key. A repeat is stored once, and succeeds even when the quota is used up. */
export async function uploadFile({ pool, fileQuotaBytes }, session, bytes) {
  const file = await parseFile(bytes);
  await runInKitchenTransaction(pool, session, async (client, kitchen) => {
    const usage = await fileRepository.getFileUsage(client, kitchen.id, file.fileKey);
    if (usage.hasFile) return;

    const totalBytes = usage.usedBytes + bytes.length;
    if (totalBytes > fileQuotaBytes) {
      const message = `a kitchen's files must total <= ${fileQuotaBytes} bytes, received ${totalBytes}`;
      throw new HttpError(413, 'quota_exceeded', message);
    }
    await fileRepository.insertFile(client, kitchen.id, file);
  });
  return file.fileKey;
}

export async function getFile(pool, session, fileKey) {
  const kitchen = await getSessionKitchen(pool, session);
  const file = await fileRepository.findFile(pool, kitchen.id, fileKey);
  if (!file) throw new NotFoundError(`this kitchen has no file with fileKey ${fileKey}`);
  return file;
}
