import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { SheetContent } from '@/components/sheets/SheetContent';
import { useCanConfigure } from '@/hooks/store/useStaff';

/** Returns a manager's `addAction` (false for others) and the `addSheet` that it opens. */
export function useAddTask(frequency) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canConfigure = useCanConfigure();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('cleaning.add.title');

  function openRoute(routeName, params) {
    setIsOpen(false);
    navigation.navigate(routeName, { ...params, frequency });
  }

  const addSheet = isOpen && (
    <BottomSheet onDismiss={() => setIsOpen(false)}>
      <SheetContent title={label} subtitle={t(`common.cleaningFrequencies.${frequency}`)}>
        <RowGroup>
          <NavigationRow
            icon="playlist-plus"
            title={t('cleaning.add.suggested')}
            subtitle={t('cleaning.add.suggestedHint')}
            onPress={() => openRoute('Suggestions', { listName: 'tasks' })}
          />
          <NavigationRow
            icon="pencil-outline"
            title={t('cleaning.add.own')}
            subtitle={t('cleaning.add.ownHint')}
            onPress={() => openRoute('CleaningTaskForm')}
          />
        </RowGroup>
      </SheetContent>
    </BottomSheet>
  );
  return { addAction: canConfigure && { label, onPress: () => setIsOpen(true) }, addSheet };
}
