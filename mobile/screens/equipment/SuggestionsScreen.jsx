import { SuggestionPicker } from '@/components/suggestions/SuggestionPicker';
import { useSuggestionWriter } from '@/components/suggestions/useSuggestionWriter';
import { useRecords } from '@/hooks/store/useRecords';

const FORM_ROUTES = { equipment: 'EquipmentForm', tasks: 'CleaningTaskForm' };

export function SuggestionsScreen({ navigation, route }) {
  const { listName, frequency } = route.params;
  const saveSuggestions = useSuggestionWriter();
  const equipment = useRecords('equipment');
  const tasks = useRecords('cleaningTasks');

  return (
    <SuggestionPicker
      listName={listName}
      frequency={frequency}
      equipment={equipment}
      tasks={tasks}
      onAdd={saveSuggestions}
      onAddCustom={(params) => navigation.replace(FORM_ROUTES[listName], params)}
      onClose={navigation.goBack}
    />
  );
}
