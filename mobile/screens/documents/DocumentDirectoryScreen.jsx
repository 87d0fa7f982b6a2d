import { getDirectoryLabel, getDocumentDirectory } from '@apronlog/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { DocumentRow } from '@/components/documents/DocumentRow';
import { FileSourceSheet } from '@/components/documents/FileSourceSheet';
import { ItemList } from '@/components/layout/ItemList';
import { Screen } from '@/components/layout/Screen';
import { RowGroup } from '@/components/rows/RowGroup';
import { useRecordSet } from '@/hooks/store/useRecords';
import { useCanConfigure } from '@/hooks/store/useStaff';
import { DocumentSheet } from '@/screens/documents/DocumentSheet';
import { useAddDocument } from '@/screens/documents/useAddDocument';

export function DocumentDirectoryScreen({ route }) {
  const { t, i18n } = useTranslation();
  const canConfigure = useCanConfigure();
  const { directoryName, documents } = getDocumentDirectory(
    useRecordSet(),
    route.params.directoryName,
  );
  const addDocument = useAddDocument(directoryName);
  const [isAdding, setIsAdding] = useState(false);
  const [editedDocument, setEditedDocument] = useState(null);
  const isEmpty = documents.length === 0;
  const addAction = canConfigure && { label: t('documents.add'), onPress: () => setIsAdding(true) };

  function renderDocument(document) {
    const editAction = canConfigure && {
      icon: 'pencil-outline',
      label: t('common.editNamed', { name: document.name }),
      onPress: () => setEditedDocument(document),
    };
    // The key stops a recycled row from showing another document's download.
    return (
      <RowGroup>
        <DocumentRow key={document.id} document={document} action={editAction} />
      </RowGroup>
    );
  }

  return (
    <Screen
      title={getDirectoryLabel(directoryName, i18n.language)}
      isScrollable={isEmpty}
      addAction={!isEmpty && addAction}
    >
      {isEmpty ? (
        <EmptyListPlaceholder
          icon="folder-open-outline"
          title={t('documents.empty.title')}
          message={t('documents.empty.message')}
          action={addAction}
        />
      ) : (
        <ItemList items={documents} renderItem={renderDocument} />
      )}
      {isAdding && (
        <FileSourceSheet
          title={t('documents.add')}
          onPick={addDocument}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedDocument && (
        <DocumentSheet document={editedDocument} onClose={() => setEditedDocument(null)} />
      )}
    </Screen>
  );
}
