import { EquipmentFormScreen } from '@/screens/equipment/EquipmentFormScreen';
import { EquipmentScreen } from '@/screens/equipment/EquipmentScreen';
import { SuggestionsScreen } from '@/screens/equipment/SuggestionsScreen';

export const EQUIPMENT_SCREENS = {
  Equipment: EquipmentScreen,
  EquipmentForm: EquipmentFormScreen,
  Suggestions: SuggestionsScreen,
};
