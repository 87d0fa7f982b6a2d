import { buildDocumentWrite, getDirectoryLabel } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { useKitchenServices } from '@/hooks/store/useServices';
import { useActiveStaff } from '@/hooks/store/useStaff';
import { useFormatters } from '@/hooks/useFormatters';

const FILE_EXTENSION = /\.[a-z]{3,4}$/i;

/** Returns `addDocument(pickedFile, source)`, which resolves to the saved record. */
export function useAddDocument(directoryName) {
  const { language } = useTranslation().i18n;
  const { recordWriter, uploadStore } = useKitchenServices();
  const { formatFullTimestamp } = useFormatters();
  const staffId = useActiveStaff().id;

  // A name from the camera or the photo library, such as IMG_0412, describes nothing.
  function getDefaultName(pickedFile, source, now) {
    const stem = source === 'files' ? pickedFile.name.replace(FILE_EXTENSION, '').trim() : '';
    return stem || `${getDirectoryLabel(directoryName, language)} ${formatFullTimestamp(now)}`;
  }

  // The app can lock while the picker is open, and another person can unlock it. So the save needs
  // no mounted screen, and keeps the `staffId` of whoever opened the picker.
  return async function addDocument(pickedFile, source) {
    const fileKey = await uploadStore.enqueueFile(pickedFile);
    const [document] = await recordWriter.saveWrites((context) => {
      const name = getDefaultName(pickedFile, source, context.now);
      const fields = { directoryName, name, fileKey, mime: pickedFile.mime };
      return [buildDocumentWrite({ ...context, staffId }, fields)];
    });
    return document;
  };
}
