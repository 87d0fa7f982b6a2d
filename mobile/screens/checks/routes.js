import { CheckItemFormScreen } from '@/screens/checks/CheckItemFormScreen';
import { CheckItemsScreen } from '@/screens/checks/CheckItemsScreen';
import { ChecksScreen } from '@/screens/checks/ChecksScreen';

export const CHECKS_SCREENS = {
  Checks: ChecksScreen,
  CheckItems: CheckItemsScreen,
  CheckItemForm: CheckItemFormScreen,
};
