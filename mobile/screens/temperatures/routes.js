import { EquipmentDetailScreen } from '@/screens/temperatures/EquipmentDetailScreen';
import { TemperaturePassScreen } from '@/screens/temperatures/TemperaturePassScreen';

export const TEMPERATURES_SCREENS = {
  TemperaturePass: TemperaturePassScreen,
  EquipmentDetail: EquipmentDetailScreen,
};
