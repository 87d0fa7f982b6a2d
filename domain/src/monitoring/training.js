import { buildDocumentWrite, CERTIFICATES_DIRECTORY_NAME } from '../documents.js';
import { getRecord } from '../records/queries.js';
import { buildCreateWrite, buildUpdateWrite } from '../records/writeBuilders.js';
import { countDaysBetween } from '../time/calendar.js';

const EXPIRY_WARNING_DAY_COUNT = 30;

/** Returns 'valid', 'expiring_soon', 'expired' or 'no_expiry'. `expiresOn` is the last valid day. */
export function getTrainingStatus({ expiresOn }, businessDate) {
  if (!expiresOn) return 'no_expiry';
  const remainingDayCount = countDaysBetween(businessDate, expiresOn);
  if (remainingDayCount < 0) return 'expired';
  return remainingDayCount <= EXPIRY_WARNING_DAY_COUNT ? 'expiring_soon' : 'valid';
}

/** Returns the `documents` records of a training record's `fileIds`, without the deleted ones. */
export function getCertificates(recordSet, { fileIds }) {
  return fileIds
    .map((id) => getRecord(recordSet, 'documents', id))
    .filter((document) => document && !document.archived);
}

/**
 * Builds the writes that update `trainingRecord`, or create one when it is undefined. Each of
 * `certificates` is a `documents` record, or a `{ fileKey, mime }` whose record is written first.
 */
export function buildTrainingWrites(
  context,
  recordSet,
  trainingRecord,
  { certificates, ...fields },
) {
  const baseName = `${getRecord(recordSet, 'staff', fields.staffId).name} – ${fields.course}`;
  const documentWrites = [];
  const fileIds = [];
  for (const [index, { id, fileKey, mime }] of certificates.entries()) {
    if (!id) {
      const name = index === 0 ? baseName : `${baseName} (${index + 1})`;
      const directoryName = CERTIFICATES_DIRECTORY_NAME;
      documentWrites.push(buildDocumentWrite(context, { directoryName, name, fileKey, mime }));
    }
    fileIds.push(id ?? documentWrites.at(-1).payload.id);
  }
  const trainingWrite = trainingRecord
    ? buildUpdateWrite(context, trainingRecord, { ...fields, fileIds })
    : buildCreateWrite(context, 'trainingRecords', { ...fields, fileIds });
  return [...documentWrites, trainingWrite];
}
