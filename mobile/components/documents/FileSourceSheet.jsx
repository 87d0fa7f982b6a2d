import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { Notice } from '@/components/common/Notice';
import { LoadingIndicator } from '@/components/feedback/LoadingIndicator';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { SheetContent } from '@/components/sheets/SheetContent';
import { useAdapters } from '@/hooks/store/useServices';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { getErrorMessage } from '@/i18n/errorMessages';

const ICONS_BY_SOURCE = {
  camera: 'camera-outline',
  photos: 'image-outline',
  files: 'file-outline',
};
const PERMISSION_ERROR_CODES = ['camera_permission_denied', 'photos_permission_denied'];

/** Picks a file, awaits `onPick({ uri, name, mime }, source)` and closes. Failures show inline. */
export function FileSourceSheet({ title, onPick, onClose }) {
  const { t } = useTranslation();
  const { filePicker } = useAdapters();
  const [pickError, setPickError] = useState(null);

  const [pickFile, isPicking] = useAsyncAction(async (source) => {
    setPickError(null);
    try {
      const pickedFile = await filePicker.pickFile(source);
      if (!pickedFile) return;
      await onPick(pickedFile, source);
      onClose();
    } catch (error) {
      if (!error.code) throw error;
      setPickError(error);
    }
  });

  const fallbackButton = PERMISSION_ERROR_CODES.includes(pickError?.code) && (
    <ActionButton label={t('documents.chooseFileInstead')} onPress={() => pickFile('files')} />
  );

  return (
    <BottomSheet onDismiss={onClose}>
      <SheetContent title={title} subtitle={t('documents.sizeLimit')} footer={fallbackButton}>
        {pickError && (
          <Notice
            tone="error"
            icon="alert-circle-outline"
            message={getErrorMessage(t, pickError)}
          />
        )}
        {isPicking ? (
          <LoadingIndicator />
        ) : (
          <RowGroup>
            {Object.entries(ICONS_BY_SOURCE).map(([source, icon]) => (
              <NavigationRow
                key={source}
                icon={icon}
                title={t(`documents.sources.${source}`)}
                onPress={() => pickFile(source)}
              />
            ))}
          </RowGroup>
        )}
      </SheetContent>
    </BottomSheet>
  );
}
