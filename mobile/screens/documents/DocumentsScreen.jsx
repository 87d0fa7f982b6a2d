import { getDirectoryLabel, getDocumentDirectories } from '@apronlog/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { AppText } from '@/components/common/AppText';
import { Screen } from '@/components/layout/Screen';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { useRecordSet } from '@/hooks/store/useRecords';
import { useCanConfigure } from '@/hooks/store/useStaff';
import { DirectorySheet } from '@/screens/documents/DirectorySheet';

export function DocumentsScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const canConfigure = useCanConfigure();
  const directories = getDocumentDirectories(useRecordSet());
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openDirectory(directoryName) {
    setIsSheetOpen(false);
    navigation.navigate('DocumentDirectory', { directoryName });
  }

  return (
    <Screen title={t('more.items.documents')}>
      <AppText color="secondaryText">{t('documents.guidance')}</AppText>
      <RowGroup>
        {directories.map(({ directoryName, documents }) => (
          <NavigationRow
            key={directoryName}
            icon="folder"
            title={getDirectoryLabel(directoryName, i18n.language)}
            subtitle={t('documents.documentCount', { count: documents.length })}
            onPress={() => openDirectory(directoryName)}
          />
        ))}
      </RowGroup>
      {canConfigure && (
        <ActionButton
          variant="outlined"
          icon="folder-plus-outline"
          label={t('documents.directory.add')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <DirectorySheet onSubmit={openDirectory} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}
