import { assertFileSize } from '../../../mobile/adapters/fileSize.js';
import { computeFileKey, filterKitchenPaths, getFilePath } from '../fakes/fileKeys.js';
import { openBlob } from './openBlob.js';

/** Keeps each file as a Blob in `blobStorage`, an IndexedDB storage. */
export function createBrowserFileStore(blobStorage) {
  const getBlob = (file) => blobStorage.getItem(getFilePath(file));
  const saveFile = (file, bytes) =>
    blobStorage.setItem(getFilePath(file), new Blob([bytes], { type: file.mime }));

  return {
    saveFile,
    getUploadPart: getBlob,
    hasFile: async (file) => (await getBlob(file)) !== null,
    getFileUri: async (file) => URL.createObjectURL(await getBlob(file)),
    openFile: async (file) => openBlob(await getBlob(file)),

    async importFile({ kitchenId, uri, mime }) {
      const blob = await (await fetch(uri)).blob();
      assertFileSize(blob.size);
      const bytes = await blob.arrayBuffer();
      const fileKey = computeFileKey(bytes);
      await saveFile({ kitchenId, fileKey, mime }, bytes);
      return { fileKey };
    },

    async removeKitchenFiles(kitchenId) {
      await blobStorage.multiRemove(filterKitchenPaths(await blobStorage.getAllKeys(), kitchenId));
    },
  };
}
