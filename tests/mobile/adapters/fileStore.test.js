import { createHash } from 'node:crypto';

import { MAX_FILE_BYTES } from '@apronlog/domain';
import { digest } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileStore } from '@/adapters/fileStore';

jest.mock('expo-crypto');
jest.mock('expo-sharing');

const BYTES = Uint8Array.of(0x61, 0x62, 0x63);
const FILE = {
  kitchenId: 'kitchen-1',
  fileKey: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  mime: 'application/pdf',
};

function importBytes(bytes) {
  const sourceFile = new File(Paths.cache, 'picked.pdf');
  sourceFile.write(bytes);
  return fileStore.importFile({ kitchenId: FILE.kitchenId, uri: sourceFile.uri, mime: FILE.mime });
}

const readStoredBytes = async () => new File(await fileStore.getFileUri(FILE)).bytes();

beforeEach(() => {
  digest.mockImplementation(async (algorithm, bytes) =>
    createHash(algorithm).update(bytes).digest(),
  );
});

afterEach(async () => {
  jest.restoreAllMocks();
  await fileStore.removeKitchenFiles(FILE.kitchenId);
});

test('keys an imported file by the SHA-256 of its bytes', async () => {
  expect(await importBytes(BYTES)).toEqual({ fileKey: FILE.fileKey });
});

test('stores the bytes of an imported file', async () => {
  await importBytes(BYTES);

  expect(await readStoredBytes()).toEqual(BYTES);
});

test('accepts a file of exactly MAX_FILE_BYTES', async () => {
  expect(await importBytes(new Uint8Array(MAX_FILE_BYTES))).toHaveProperty('fileKey');
});

test('refuses a larger file without reading it', async () => {
  jest.spyOn(File.prototype, 'bytes').mockRejectedValue(new Error('bytes() was called'));

  await expect(importBytes(new Uint8Array(MAX_FILE_BYTES + 1))).rejects.toMatchObject({
    code: 'file_too_large',
  });
});

test('saves a download given as an ArrayBuffer', async () => {
  await fileStore.saveFile(FILE, BYTES.buffer);

  expect(await readStoredBytes()).toEqual(BYTES);
});

describe('a write that stops short', () => {
  beforeEach(() => {
    const { write } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementation(function writeFirstByte(bytes) {
      write.call(this, bytes.slice(0, 1));
    });
  });

  test('is rejected', async () => {
    await expect(fileStore.saveFile(FILE, BYTES)).rejects.toThrow('Wrote 1 of 3 bytes');
  });

  test('leaves no file', async () => {
    await Promise.allSettled([fileStore.saveFile(FILE, BYTES)]);

    expect(new File(await fileStore.getFileUri(FILE)).parentDirectory.list()).toEqual([]);
  });
});

test('describes an upload part in the document directory', async () => {
  expect(await fileStore.getUploadPart(FILE)).toEqual({
    uri: `${Paths.document.uri}kitchens/kitchen-1/${FILE.fileKey}.pdf`,
    name: `${FILE.fileKey}.pdf`,
    type: 'application/pdf',
  });
});

test('shares a copy under a safe form of the name', async () => {
  await fileStore.saveFile(FILE, BYTES);

  await fileStore.openFile(FILE, { name: '../Pest/report' });

  expect(shareAsync).toHaveBeenCalledWith(
    `${Paths.cache.uri}kitchens/kitchen-1/Pest%20report.pdf`,
    {
      mimeType: 'application/pdf',
      dialogTitle: '../Pest/report',
    },
  );
});

test('removes the files of a kitchen', async () => {
  await fileStore.saveFile(FILE, BYTES);

  await fileStore.removeKitchenFiles('kitchen-1');

  expect(await fileStore.hasFile(FILE)).toBe(false);
});

test('keeps the files of other kitchens', async () => {
  await fileStore.saveFile(FILE, BYTES);

  await fileStore.removeKitchenFiles('kitchen-2');

  expect(await fileStore.hasFile(FILE)).toBe(true);
});
