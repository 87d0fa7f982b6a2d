import { ClosedDatesScreen } from '@/screens/kitchen/ClosedDatesScreen';
import { ClosureFormScreen } from '@/screens/kitchen/ClosureFormScreen';
import { CoolingLimitsScreen } from '@/screens/kitchen/CoolingLimitsScreen';
import { DayStartScreen } from '@/screens/kitchen/DayStartScreen';
import { KitchenDetailsScreen } from '@/screens/kitchen/KitchenDetailsScreen';
import { KitchenSettingsScreen } from '@/screens/kitchen/KitchenSettingsScreen';
import { MissingSuggestionsScreen } from '@/screens/kitchen/MissingSuggestionsScreen';
import { OpeningHoursScreen } from '@/screens/kitchen/OpeningHoursScreen';

export const KITCHEN_SCREENS = {
  KitchenSettings: KitchenSettingsScreen,
  KitchenDetails: KitchenDetailsScreen,
  MissingSuggestions: MissingSuggestionsScreen,
  OpeningHours: OpeningHoursScreen,
  DayStart: DayStartScreen,
  ClosedDates: ClosedDatesScreen,
  ClosureForm: ClosureFormScreen,
  CoolingLimits: CoolingLimitsScreen,
};
