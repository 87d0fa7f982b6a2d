import {
  CLEANING_FREQUENCIES,
  getMissingTaskSuggestions,
  searchEquipmentSuggestions,
  searchTaskSuggestions,
} from '@apronlog/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { SearchField } from '@/components/inputs/SearchField';
import { SegmentedTabs } from '@/components/inputs/SegmentedTabs';
import { Screen } from '@/components/layout/Screen';
import { RowGroup } from '@/components/rows/RowGroup';
import { SuggestionRow } from '@/components/suggestions/SuggestionRow';
import { TaskOfferSheet } from '@/components/suggestions/TaskOfferSheet';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFeedback } from '@/hooks/useFeedback';

const GROUPS = { equipment: ['monitored', 'appliance'], tasks: CLEANING_FREQUENCIES };
const GROUP_LABEL_KEYS = { equipment: 'setup.picker.groups', tasks: 'common.cleaningFrequencies' };

function getSuggestionGroup({ frequency, kind }) {
  return frequency ?? (kind ? 'monitored' : 'appliance');
}

/**
 * A screen that searches the catalogue of `listName`: 'equipment' or 'tasks'.
 * - `equipment` and `tasks` are the kitchen's records or Setup draft items.
 * - `onAdd({ equipmentKeys?, taskKeys })` stores a selection.
 * - `onAddCustom({ name, frequency? })` opens a form for an item outside the catalogue.
 */
export function SuggestionPicker({
  listName,
  frequency,
  equipment,
  tasks,
  onAdd,
  onAddCustom,
  onClose,
}) {
  const { t, i18n } = useTranslation();
  const { showMessage, hideMessage } = useFeedback();
  const [query, setQuery] = useState('');
  const [group, setGroup] = useState(frequency ?? GROUPS[listName][0]);
  const [initialTasks] = useState(tasks);
  const [offer, setOffer] = useState(null);

  const isTaskList = listName === 'tasks';
  const isSearching = query.trim() !== '';
  const matches = isTaskList
    ? searchTaskSuggestions(query, initialTasks)
    : searchEquipmentSuggestions(query);
  const suggestions = matches.filter((item) => isSearching || getSuggestionGroup(item) === group);

  const [addSuggestion] = useAsyncAction(async ({ name, kind }, selection) => {
    await onAdd(selection);
    setOffer(null);
    const messageKey = kind ? 'setup.picker.addedNamed' : 'setup.picker.addedToCleaning';
    showMessage(t(messageKey, { name: name[i18n.language] }));
  });

  function countEquipment({ presetKey }) {
    return equipment.filter((item) => item.presetKey === presetKey).length;
  }

  function openTaskOffer(suggestion) {
    // The previous item's message would cover the sheet's last task.
    hideMessage();
    setOffer({ suggestion, initialCount: countEquipment(suggestion) });
  }

  function acceptTaskOffer(taskKeys) {
    const { suggestion, initialCount } = offer;
    // A save that failed on a task has already stored the equipment.
    const isStored = countEquipment(suggestion) > initialCount;
    addSuggestion(suggestion, { equipmentKeys: isStored ? [] : [suggestion.presetKey], taskKeys });
  }

  function openCustomForm() {
    hideMessage();
    onAddCustom({ name: query.trim(), ...(isTaskList && { frequency: group }) });
  }

  function getGroupLabel(value) {
    return t(`${GROUP_LABEL_KEYS[listName]}.${value}`);
  }

  function getTaskRowProps(suggestion) {
    const taskKeys = [suggestion.presetKey];
    return {
      subtitle: isSearching && getGroupLabel(suggestion.frequency),
      isAdded: getMissingTaskSuggestions(taskKeys, tasks).length === 0,
      onPress: () => addSuggestion(suggestion, { taskKeys }),
    };
  }

  function getEquipmentRowProps(suggestion) {
    const count = countEquipment(suggestion);
    return {
      subtitle: count > 0 && t('setup.picker.existingCount', { count }),
      isAdded:
        !suggestion.kind && getMissingTaskSuggestions(suggestion.taskKeys, tasks).length === 0,
      onPress: () => openTaskOffer(suggestion),
    };
  }

  const getRowProps = isTaskList ? getTaskRowProps : getEquipmentRowProps;
  return (
    <Screen
      title={t(`setup.lists.${listName}.add`)}
      leadingAction={{
        icon: 'chevron-left',
        size: 'lg',
        label: t('common.back'),
        onPress: onClose,
      }}
      footer={<ActionButton label={t('common.done')} onPress={onClose} />}
    >
      <SearchField label={t(`setup.lists.${listName}.search`)} value={query} onChange={setQuery} />
      <ActionButton
        variant="outlined"
        icon="pencil-outline"
        label={t('setup.picker.addCustom')}
        onPress={openCustomForm}
      />
      {!isSearching && (
        <SegmentedTabs
          options={GROUPS[listName].map((value) => ({ value, label: getGroupLabel(value) }))}
          value={group}
          onChange={setGroup}
        />
      )}
      <RowGroup>
        {suggestions.map((item) => (
          <SuggestionRow key={item.presetKey} suggestion={item} {...getRowProps(item)} />
        ))}
      </RowGroup>
      {suggestions.length === 0 && (
        <EmptyListPlaceholder
          icon="magnify"
          title={t('setup.picker.empty')}
          message={t(`setup.lists.${listName}.noMatches`)}
        />
      )}
      {offer && (
        <TaskOfferSheet
          equipment={offer.suggestion}
          tasks={getMissingTaskSuggestions(offer.suggestion.taskKeys, tasks)}
          onAdd={acceptTaskOffer}
          onClose={() => setOffer(null)}
        />
      )}
    </Screen>
  );
}
