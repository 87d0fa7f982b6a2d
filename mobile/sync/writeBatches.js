import { MAX_BATCH_BYTES, MAX_BATCH_WRITE_COUNT } from '@apronlog/domain';

// A UTF-16 code unit takes at most 3 bytes in UTF-8. The fourth leaves room for the envelope.
const MAX_BATCH_JSON_LENGTH = MAX_BATCH_BYTES / 4;

/** Splits `writes`, in order, into batches within the limits of `POST /sync`. */
export function splitIntoBatches(writes) {
  const batches = [];
  let batchLength = 0;
  for (const write of writes) {
    const writeLength = JSON.stringify(write).length;
    const batch = batches.at(-1);
    if (
      batch?.length < MAX_BATCH_WRITE_COUNT &&
      batchLength + writeLength <= MAX_BATCH_JSON_LENGTH
    ) {
      batch.push(write);
      batchLength += writeLength;
    } else {
      batches.push([write]);
      batchLength = writeLength;
    }
  }
  return batches;
}
