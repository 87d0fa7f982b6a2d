import { MAX_TRAINING_FILE_COUNT } from '@apronlog/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { DocumentRow } from '@/components/documents/DocumentRow';
import { FileSourceSheet } from '@/components/documents/FileSourceSheet';
import { FieldFrame } from '@/components/inputs/FieldFrame';
import { RowGroup } from '@/components/rows/RowGroup';
import { useAdapters, useKitchenId } from '@/hooks/store/useServices';

/** `value` lists `documents` records and unsaved files, which are `{ uri, name, fileKey, mime }`. */
export function CertificatesField({ value, onChange }) {
  const { t } = useTranslation();
  const { fileStore } = useAdapters();
  const kitchenId = useKitchenId();
  const [isAdding, setIsAdding] = useState(false);

  // Importing checks the size and allows a preview. Nothing is uploaded until the form is saved.
  async function addCertificate({ uri, mime }) {
    const { fileKey } = await fileStore.importFile({ kitchenId, uri, mime });
    if (value.some((certificate) => certificate.fileKey === fileKey)) return;
    const name = t('training.newCertificate', { number: value.length + 1 });
    onChange([...value, { uri, name, fileKey, mime }]);
  }

  return (
    <FieldFrame label={t('training.fields.certificates')}>
      <RowGroup>
        {value.map((certificate) => (
          <DocumentRow
            key={certificate.id ?? certificate.fileKey}
            document={certificate}
            action={{
              icon: 'close',
              label: t('training.removeCertificate', { name: certificate.name }),
              onPress: () => onChange(value.filter((item) => item !== certificate)),
            }}
          />
        ))}
      </RowGroup>
      {value.length < MAX_TRAINING_FILE_COUNT && (
        <ActionButton
          variant="outlined"
          icon="paperclip"
          label={t('training.addCertificate')}
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && (
        <FileSourceSheet
          title={t('training.addCertificate')}
          onPick={addCertificate}
          onClose={() => setIsAdding(false)}
        />
      )}
    </FieldFrame>
  );
}
