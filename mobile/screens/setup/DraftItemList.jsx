import {
  getDraftItems,
  removeDraftItem,
  renameDraftItem,
  restoreDraftItem,
} from '@apronlog/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconAction } from '@/components/buttons/IconAction';
import { useKindDescription } from '@/components/kitchen/EquipmentKindField';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { EQUIPMENT_ICONS } from '@/constants/icons';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormatters } from '@/hooks/useFormatters';
import { DraftItemSheet } from '@/screens/setup/DraftItemSheet';

/** Lists `items` of `draft[listName]`, each with Rename and Remove. */
export function DraftItemList({ listName, items, draft, updateDraft }) {
  const { t, i18n } = useTranslation();
  const { showMessage, hideMessage } = useFeedback();
  const { formatText } = useFormatters();
  const describeKind = useKindDescription();
  const [editedItem, setEditedItem] = useState(null);

  function openRenameSheet(item) {
    hideMessage();
    setEditedItem(item);
  }

  function renameItem({ name }) {
    const { language } = i18n;
    updateDraft((current) =>
      renameDraftItem(current, listName, editedItem.key, { name, language }),
    );
    setEditedItem(null);
  }

  // The next row moves under the second tap of a double tap, and Undo restores only one item.
  const removeItem = useDoubleTapGuard((item) => {
    updateDraft((current) => removeDraftItem(current, listName, item.key));
    showMessage(t('setup.removed', { name: formatText(item, 'name') }), {
      label: t('common.undo'),
      onPress: () => updateDraft((current) => restoreDraftItem(current, listName, item.key)),
    });
  });

  function renderRow(item) {
    const name = formatText(item, 'name');
    return (
      <View key={item.key} style={styles.row}>
        <NavigationRow
          icon={EQUIPMENT_ICONS[item.kind]}
          title={name}
          subtitle={item.kind && describeKind(item.kind)}
          style={styles.item}
        />
        <IconAction
          icon="pencil-outline"
          color="secondaryText"
          label={t('setup.renameNamed', { name })}
          onPress={() => openRenameSheet(item)}
        />
        <IconAction
          icon="trash-can-outline"
          color="secondaryText"
          label={t('setup.removeNamed', { name })}
          onPress={() => removeItem(item)}
        />
      </View>
    );
  }

  return (
    <>
      <RowGroup>{items.map(renderRow)}</RowGroup>
      {editedItem && (
        <DraftItemSheet
          title={t('setup.rename')}
          initialValues={{ name: formatText(editedItem, 'name') }}
          otherItems={getDraftItems(draft, listName).filter(({ key }) => key !== editedItem.key)}
          onSubmit={renameItem}
          onClose={() => setEditedItem(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  item: { flex: 1, paddingRight: 0 },
});
