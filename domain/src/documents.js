import { compareValues, groupBy } from './collections.js';
import { getRecords } from './records/queries.js';
import { buildCreateWrite } from './records/writeBuilders.js';
import { normalizeText, removeUnstorableCharacters, sortByText, TEXT_LIMITS } from './text.js';

export const CERTIFICATES_DIRECTORY_NAME = 'Certificates';

// The English label is the stored `directoryName`, whatever the app's language.
const STANDARD_DIRECTORY_LABELS = [
  { en: 'Chemical safety', tr: 'Kimyasal güvenlik' },
  { en: 'Pest control', tr: 'Haşere kontrolü' },
  { en: CERTIFICATES_DIRECTORY_NAME, tr: 'Sertifikalar' },
];

function getDirectoryKey(name) {
  return normalizeText(name).replaceAll(' ', '');
}

function findStandardLabels(name) {
  return STANDARD_DIRECTORY_LABELS.find((labels) =>
    Object.values(labels).some((label) => getDirectoryKey(label) === getDirectoryKey(name)),
  );
}

/** Returns a standard directory's name in `language`, and any other as it was typed. */
export function getDirectoryLabel(directoryName, language) {
  return findStandardLabels(directoryName)?.[language] ?? directoryName;
}

/**
 * Lists `{ directoryName, documents }`: the standard directories, then the kitchen's own in
 * alphabetical order. Names that differ in case or spaces are merged. `documents` are newest first.
 */
export function getDocumentDirectories(recordSet) {
  const documentsByKey = groupBy(getRecords(recordSet, 'documents'), ({ directoryName }) =>
    getDirectoryKey(getDirectoryLabel(directoryName, 'en')),
  );
  const standardNames = STANDARD_DIRECTORY_LABELS.map(({ en }) => en);
  const customNames = [...documentsByKey.values()]
    .map(([{ directoryName }]) => directoryName)
    .filter((name) => !findStandardLabels(name));

  return [...standardNames, ...sortByText(customNames, (name) => name)].map((directoryName) => ({
    directoryName,
    documents: (documentsByKey.get(getDirectoryKey(directoryName)) ?? []).sort((first, second) =>
      compareValues(second.uploadedAt, first.uploadedAt),
    ),
  }));
}

/** Returns the directory that a typed `name` refers to, or an empty one with that name. */
export function getDocumentDirectory(recordSet, name) {
  const expectedKey = getDirectoryKey(getDirectoryLabel(name, 'en'));
  const directory = getDocumentDirectories(recordSet).find(
    ({ directoryName }) => getDirectoryKey(directoryName) === expectedKey,
  );
  return directory ?? { directoryName: name.trim().replace(/\s+/g, ' '), documents: [] };
}

/** Builds a document's first version. `name` is generated, so it is truncated, not refused. */
export function buildDocumentWrite(context, { directoryName, name, fileKey, mime }) {
  return buildCreateWrite(context, 'documents', {
    directoryName,
    name: removeUnstorableCharacters(name.slice(0, TEXT_LIMITS.line)),
    fileKey,
    mime,
    uploadedBy: context.staffId,
    uploadedAt: context.now,
  });
}
