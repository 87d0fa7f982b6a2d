import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { AppText } from '@/components/common/AppText';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { SheetContent } from '@/components/sheets/SheetContent';
import { SuggestionChecklist } from '@/components/suggestions/SuggestionChecklist';
import { EQUIPMENT_ICONS } from '@/constants/icons';

/** Offers the cleaning `tasks` of an `equipment` suggestion. Calls `onAdd(taskKeys)`. */
export function TaskOfferSheet({ equipment, tasks, onAdd, onClose }) {
  const { t, i18n } = useTranslation();
  const [taskKeys, setTaskKeys] = useState(tasks.map(({ presetKey }) => presetKey));
  const { kind, name } = equipment;

  return (
    <BottomSheet onDismiss={onClose}>
      <SheetContent
        icon={EQUIPMENT_ICONS[kind]}
        title={name[i18n.language]}
        subtitle={t(kind ? 'setup.picker.monitoredHint' : 'setup.picker.applianceHint')}
        footer={
          <ActionButton
            label={t('common.add')}
            isDisabled={!kind && taskKeys.length === 0}
            onPress={() => onAdd(taskKeys)}
          />
        }
      >
        <AppText>{t(tasks.length > 0 ? 'setup.picker.offer' : 'setup.picker.noOffer')}</AppText>
        <SuggestionChecklist suggestions={tasks} value={taskKeys} onChange={setTaskKeys} />
      </SheetContent>
    </BottomSheet>
  );
}
