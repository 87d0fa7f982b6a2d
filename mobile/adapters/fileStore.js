import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { buildSafeFileName, getStoredFileName } from './fileNames.js';
import { assertFileSize } from './fileSize.js';
import { shareFile } from './shareFile.js';

// Paths are resolved on every call, because iOS moves the app's directories on an update.
function getKitchenDirectory(rootDirectory, kitchenId) {
  return new Directory(rootDirectory, 'kitchens', kitchenId);
}

function createKitchenDirectory(rootDirectory, kitchenId) {
  const directory = getKitchenDirectory(rootDirectory, kitchenId);
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

function getStoredFile(file) {
  return new File(getKitchenDirectory(Paths.document, file.kitchenId), getStoredFileName(file));
}

async function computeFileKey(bytes) {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** `bytes` is a Uint8Array or an ArrayBuffer. Nothing is awaited, so two saves cannot interleave. */
async function saveFile(file, bytes) {
  const directory = createKitchenDirectory(Paths.document, file.kitchenId);
  const partialFile = new File(directory, `${file.fileKey}.partial`);
  try {
    partialFile.write(new Uint8Array(bytes));
    // Android writes with one FileChannel.write, which can stop short on a full disk.
    if (partialFile.size !== bytes.byteLength) {
      throw new Error(`Wrote ${partialFile.size} of ${bytes.byteLength} bytes`);
    }
    partialFile.moveSync(getStoredFile(file), { overwrite: true });
  } catch (error) {
    if (partialFile.exists) partialFile.delete();
    throw error;
  }
}

async function importFile({ kitchenId, uri, mime }) {
  const sourceFile = new File(uri);
  assertFileSize(sourceFile.size);
  const bytes = await sourceFile.bytes();
  const fileKey = await computeFileKey(bytes);
  const file = { kitchenId, fileKey, mime };
  if (!getStoredFile(file).exists) await saveFile(file, bytes);
  return { fileKey };
}

/** Shares a copy, so that the receiving app shows `name` rather than the file key. */
async function openFile(file, { name }) {
  const directory = createKitchenDirectory(Paths.cache, file.kitchenId);
  const namedFile = new File(directory, buildSafeFileName(name, file.mime));
  await getStoredFile(file).copy(namedFile, { overwrite: true });
  await shareFile(namedFile.uri, { mime: file.mime, dialogTitle: name });
}

async function removeKitchenFiles(kitchenId) {
  for (const rootDirectory of [Paths.document, Paths.cache]) {
    const directory = getKitchenDirectory(rootDirectory, kitchenId);
    if (directory.exists) directory.delete();
  }
}

export const fileStore = {
  importFile,
  saveFile,
  openFile,
  removeKitchenFiles,
  hasFile: async (file) => getStoredFile(file).exists,
  getFileUri: async (file) => getStoredFile(file).uri,
  getUploadPart: async (file) => ({
    uri: getStoredFile(file).uri,
    name: getStoredFileName(file),
    type: file.mime,
  }),
};
