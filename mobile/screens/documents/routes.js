import { PhotoViewer } from '@/components/documents/PhotoViewer';
import { DocumentDirectoryScreen } from '@/screens/documents/DocumentDirectoryScreen';
import { DocumentsScreen } from '@/screens/documents/DocumentsScreen';

export const DOCUMENTS_SCREENS = {
  Documents: DocumentsScreen,
  DocumentDirectory: DocumentDirectoryScreen,
  DocumentPhoto: PhotoViewer,
};
