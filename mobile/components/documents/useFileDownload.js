import { useCallback } from 'react';
import { getFileBytes } from '@/api/filesApi';
import { AppError } from '@/errors/AppError';
import { useAdapters, useKitchenServices } from '@/hooks/store/useServices';

/**
 * Returns `downloadFile({ fileKey, mime })`, which resolves to the `file` that `fileStore` takes.
 * It sends no request for a file that is already on the device.
 */
export function useFileDownload() {
  const { fileStore } = useAdapters();
  const { client, kitchenId } = useKitchenServices();

  return useCallback(
    async ({ fileKey, mime }) => {
      const file = { kitchenId, fileKey, mime };
      if (await fileStore.hasFile(file)) return file;
      const bytes = await getFileBytes(client, file).catch((error) => {
        if (error.status !== 404) throw error;
        throw new AppError('file_not_uploaded', `fileKey ${fileKey} is not on the server`);
      });
      await fileStore.saveFile(file, bytes);
      return file;
    },
    [client, fileStore, kitchenId],
  );
}
