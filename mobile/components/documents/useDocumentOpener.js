import { useNavigation } from '@react-navigation/native';
import { useFileDownload } from '@/components/documents/useFileDownload';
import { useAdapters } from '@/hooks/store/useServices';
import { useAsyncAction } from '@/hooks/useAsyncAction';

export function isPhoto({ mime }) {
  return mime.startsWith('image/');
}

/**
 * Returns `[openDocument({ name, fileKey, mime }), isOpening]`. The enclosing stack must register
 * `PhotoViewer` as the route `DocumentPhoto`.
 */
export function useDocumentOpener() {
  const navigation = useNavigation();
  const { fileStore } = useAdapters();
  const downloadFile = useFileDownload();

  return useAsyncAction(async ({ name, fileKey, mime }) => {
    if (isPhoto({ mime })) {
      navigation.navigate('DocumentPhoto', { name, fileKey, mime });
      return;
    }
    const file = await downloadFile({ fileKey, mime });
    // A slow download must not open over another screen.
    if (navigation.isFocused()) await fileStore.openFile(file, { name });
  });
}
