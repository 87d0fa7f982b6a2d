import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconAction } from '@/components/buttons/IconAction';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { StatusBadge } from '@/components/common/StatusBadge';
import { isPhoto, useDocumentOpener } from '@/components/documents/useDocumentOpener';
import { SPACING } from '@/constants/sizes';
import { useStaffNames } from '@/hooks/store/useStaff';
import { useUnsyncedItems } from '@/hooks/store/useSync';
import { useColors } from '@/hooks/useColors';
import { useFormatters } from '@/hooks/useFormatters';
import { getErrorMessage } from '@/i18n/errorMessages';

function UploadDetails({ document }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const getStaffName = useStaffNames();
  const upload = useUnsyncedItems().pendingUploads.find(
    ({ fileKey }) => fileKey === document.fileKey,
  );

  return (
    <>
      <AppText variant="caption" color="secondaryText">
        {`${getStaffName(document.uploadedBy)} · ${formatTimestamp(document.uploadedAt)}`}
      </AppText>
      {(upload || !document.meta.isSynced) && (
        <StatusBadge tone="warning" icon="cloud-off-outline" label={t('common.notSynced')} />
      )}
      {upload?.error && (
        <AppText variant="caption" color="error">
          {getErrorMessage(t, upload.error)}
        </AppText>
      )}
    </>
  );
}

/**
 * A row for a `RowGroup` that opens `document`: a `documents` record, or the
 * `{ name, fileKey, mime }` of an unsaved file. `action` is `IconAction` props, or falsy.
 */
export function DocumentRow({ document, action }) {
  const colors = useColors();
  const [openDocument, isOpening] = useDocumentOpener();

  return (
    <View style={styles.row}>
      <Touchable
        aria-busy={isOpening}
        onPress={() => openDocument(document)}
        style={[styles.row, styles.button]}
      >
        <IconTile icon={isPhoto(document) ? 'image-outline' : 'file-pdf-box'} />
        <View style={styles.text}>
          <AppText variant="subtitle" style={styles.name}>
            {document.name}
          </AppText>
          {document.meta && <UploadDetails document={document} />}
        </View>
        {isOpening && <ActivityIndicator color={colors.primary} />}
      </Touchable>
      {action && <IconAction {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  button: { flex: 1, gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1, alignItems: 'flex-start', gap: 2 },
  name: { alignSelf: 'stretch' },
});
