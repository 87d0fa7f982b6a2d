import { createStore } from 'zustand/vanilla';
import { isPermanentError } from '../api/ApiError.js';
import { postFile } from '../api/filesApi.js';

/** Holds the `pendingUploads` (`{ fileKey, mime, name, error }`) that only this device has. */
export function createUploadStore({ kitchenId, kitchenStorage, fileStore }) {
  const store = createStore(() => ({ pendingUploads: [] }));
  const { getState, setState } = store;

  function getOtherUploads(fileKey) {
    return getState().pendingUploads.filter((upload) => upload.fileKey !== fileKey);
  }

  function isQueued({ fileKey }) {
    return getState().pendingUploads.some((upload) => upload.fileKey === fileKey);
  }

  function appendUpload(upload) {
    setState({ pendingUploads: [...getOtherUploads(upload.fileKey), upload] });
  }

  async function saveUpload(upload) {
    await kitchenStorage.writePendingUpload(upload);
    appendUpload(upload);
  }

  async function removeUpload(fileKey) {
    await kitchenStorage.removePendingUpload(fileKey);
    setState({ pendingUploads: getOtherUploads(fileKey) });
  }

  async function uploadFile(client, upload) {
    const { fileKey, mime } = upload;
    const file = { kitchenId, fileKey, mime };
    // Sending a missing file fails like a network error, which would block later uploads forever.
    if (!(await fileStore.hasFile(file))) {
      const error = { code: 'file_missing', message: `fileKey ${fileKey} is not on this device` };
      await saveUpload({ ...upload, error });
      return;
    }
    try {
      await postFile(client, { fileKey, uploadPart: await fileStore.getUploadPart(file) });
      await removeUpload(fileKey);
    } catch (error) {
      if (!isQueued(upload)) return;
      if (!isPermanentError(error)) {
        // A file that is too large for this link must not block smaller ones.
        appendUpload(upload);
        throw error;
      }
      await saveUpload({ ...upload, error: { code: error.code, message: error.message } });
    }
  }

  return {
    ...store,
    removeUpload,

    async loadUploads() {
      setState({ pendingUploads: await kitchenStorage.readPendingUploads() });
    },

    /** Copies a picked file to the device's own storage and queues it. Returns its `fileKey`. */
    async enqueueFile({ uri, name, mime }) {
      const { fileKey } = await fileStore.importFile({ kitchenId, uri, mime });
      await saveUpload({ fileKey, mime, name, error: null });
      return fileKey;
    },

    async uploadPendingFiles(client) {
      for (const upload of getState().pendingUploads) {
        // Deleting a document removes its upload, also while an earlier one is running.
        if (!upload.error && isQueued(upload)) await uploadFile(client, upload);
      }
    },

    async requeueFailedUploads() {
      for (const upload of getState().pendingUploads) {
        if (upload.error) await saveUpload({ ...upload, error: null });
      }
    },
  };
}
