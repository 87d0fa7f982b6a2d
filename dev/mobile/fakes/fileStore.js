import { buildSafeFileName } from '../../../mobile/adapters/fileNames.js';
import { assertFileSize } from '../../../mobile/adapters/fileSize.js';
import { computeFileKey, filterKitchenPaths, getFilePath } from './fileKeys.js';

function getBytes(bytesByPath, path) {
  if (!bytesByPath.has(path)) throw new Error(`No file at path ${path}`);
  return bytesByPath.get(path);
}

export function createFakeFileStore() {
  /** What `importFile` can read: bytes by URI. */
  const sourceFiles = new Map();
  /** Bytes by '<kitchenId>/<fileKey>'. */
  const storedFiles = new Map();
  const openedFiles = [];

  async function saveFile(file, bytes) {
    storedFiles.set(getFilePath(file), new Uint8Array(bytes));
  }

  return {
    sourceFiles,
    storedFiles,
    openedFiles,
    saveFile,

    async importFile({ kitchenId, uri }) {
      const bytes = getBytes(sourceFiles, uri);
      assertFileSize(bytes.length);
      const fileKey = computeFileKey(bytes);
      await saveFile({ kitchenId, fileKey }, bytes);
      return { fileKey };
    },

    hasFile: async (file) => storedFiles.has(getFilePath(file)),
    getFileUri: async (file) => `memory://stored/${getFilePath(file)}`,
    getUploadPart: async (file) =>
      new Blob([getBytes(storedFiles, getFilePath(file))], { type: file.mime }),

    async openFile(file, { name }) {
      const bytes = getBytes(storedFiles, getFilePath(file));
      openedFiles.push({ ...file, fileName: buildSafeFileName(name, file.mime), bytes });
    },

    async removeKitchenFiles(kitchenId) {
      const paths = filterKitchenPaths([...storedFiles.keys()], kitchenId);
      paths.forEach((path) => storedFiles.delete(path));
    },
  };
}
