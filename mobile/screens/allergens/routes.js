import { DishesScreen } from '@/screens/allergens/DishesScreen';
import { DishFormScreen } from '@/screens/allergens/DishFormScreen';
import { FreeFromScreen } from '@/screens/allergens/FreeFromScreen';

export const ALLERGENS_SCREENS = {
  Dishes: DishesScreen,
  DishForm: DishFormScreen,
  FreeFrom: FreeFromScreen,
};
