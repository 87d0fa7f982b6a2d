import { takeNextValue, throwNextError } from './nextValues.js';

// The server judges a file by its first bytes, so these are real signatures.
const DEFAULT_PDF = {
  name: 'Certificate.pdf',
  mime: 'application/pdf',
  bytes: Uint8Array.from('%PDF-1.4\n%%EOF\n', (character) => character.charCodeAt(0)),
};
const DEFAULT_PHOTO = {
  name: 'IMG.jpg',
  mime: 'image/jpeg',
  bytes: Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0x00, 0x02, 0xff, 0xd9),
};

/** `sourceFiles` is the fake file store's Map from URI to bytes. */
export function createFakeFilePicker({ sourceFiles }) {
  const filePicker = {
    /** Any of `{ name, mime, bytes }` for the next pick, or null to cancel it. */
    nextFile: undefined,
    nextErrorCode: undefined,

    async pickFile(source) {
      throwNextError(filePicker);
      const nextFile = takeNextValue(filePicker, 'nextFile');
      if (nextFile === null) return null;
      const defaultFile = source === 'files' ? DEFAULT_PDF : DEFAULT_PHOTO;
      const { name, mime, bytes } = { ...defaultFile, ...nextFile };
      const uri = `memory://picked/${sourceFiles.size}`;
      sourceFiles.set(uri, bytes);
      return { uri, name, mime };
    },
  };
  return filePicker;
}
