import { CLEANING_FREQUENCIES, getDraftItems } from '@apronlog/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { SegmentedTabs } from '@/components/inputs/SegmentedTabs';
import { EQUIPMENT_ICONS } from '@/constants/icons';
import { useFeedback } from '@/hooks/useFeedback';
import { DraftItemList } from '@/screens/setup/DraftItemList';
import { DraftSuggestionPicker } from '@/screens/setup/DraftSuggestionPicker';
import { SetupStep } from '@/screens/setup/SetupStep';
import { StepFooter } from '@/screens/setup/StepFooter';

/** Edits the draft list that `step.name` names: 'equipment' or 'tasks'. */
export function ItemsStep({ step, draft, updateDraft }) {
  const { t } = useTranslation();
  const { hideMessage } = useFeedback();
  const listName = step.name;
  const isTaskList = listName === 'tasks';
  const [frequency, setFrequency] = useState(isTaskList ? 'daily' : null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const listProps = { listName, draft, updateDraft };

  function openPicker() {
    hideMessage();
    setIsPickerOpen(true);
  }

  if (isPickerOpen) {
    return (
      <DraftSuggestionPicker
        {...listProps}
        frequency={frequency}
        onClose={() => setIsPickerOpen(false)}
      />
    );
  }

  const items = getDraftItems(draft, listName);
  const getTasks = (value) => items.filter((item) => item.frequency === value);
  const visibleItems = isTaskList ? getTasks(frequency) : items;
  const isEmpty = visibleItems.length === 0;
  const addAction = { icon: 'plus', onPress: openPicker };

  return (
    <SetupStep
      step={step}
      description={items.length > 0 && t(`setup.lists.${listName}.description`)}
      footer={
        <StepFooter
          secondaryAction={!isEmpty && { ...addAction, label: t('common.add') }}
          variant={items.length > 0 ? 'filled' : 'outlined'}
          label={t(items.length > 0 ? 'setup.next' : 'setup.skip')}
          onPress={step.goForward}
        />
      }
    >
      {isTaskList && (
        <SegmentedTabs
          options={CLEANING_FREQUENCIES.map((value) => ({
            value,
            label: t(`common.cleaningFrequencies.${value}`),
            count: getTasks(value).length,
          }))}
          value={frequency}
          onChange={setFrequency}
        />
      )}
      <DraftItemList {...listProps} items={visibleItems} />
      {isEmpty && (
        <EmptyListPlaceholder
          icon={isTaskList ? 'spray-bottle' : EQUIPMENT_ICONS.fridge}
          title={t(isTaskList ? 'setup.emptyTasks.title' : 'equipment.empty.title')}
          message={t(isTaskList ? `setup.emptyTasks.${frequency}` : 'equipment.empty.message')}
          action={{ ...addAction, label: t(`setup.lists.${listName}.add`) }}
        />
      )}
    </SetupStep>
  );
}
