import { addCustomDraftItem, addDraftSuggestions, getDraftItems } from '@apronlog/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SuggestionPicker } from '@/components/suggestions/SuggestionPicker';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useFeedback } from '@/hooks/useFeedback';
import { DraftItemSheet } from '@/screens/setup/DraftItemSheet';

export function DraftSuggestionPicker({ listName, frequency, draft, updateDraft, onClose }) {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const [customValues, setCustomValues] = useState(null);

  useBackHandler(() => {
    onClose();
    return true;
  });

  function addCustomItem(fields) {
    updateDraft((current) => addCustomDraftItem(current, listName, fields));
    showMessage(t('setup.picker.addedNamed', { name: fields.name }));
    onClose();
  }

  return (
    <>
      <SuggestionPicker
        listName={listName}
        frequency={frequency}
        equipment={getDraftItems(draft, 'equipment')}
        tasks={getDraftItems(draft, 'tasks')}
        onAdd={(selection) => updateDraft((current) => addDraftSuggestions(current, selection))}
        onAddCustom={setCustomValues}
        onClose={onClose}
      />
      {customValues && (
        <DraftItemSheet
          title={t(`setup.lists.${listName}.add`)}
          initialValues={listName === 'equipment' ? { ...customValues, kind: null } : customValues}
          otherItems={getDraftItems(draft, listName)}
          onSubmit={addCustomItem}
          onClose={() => setCustomValues(null)}
        />
      )}
    </>
  );
}
