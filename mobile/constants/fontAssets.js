import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import interBold from '@/assets/fonts/Inter-Bold.ttf';
import interMedium from '@/assets/fonts/Inter-Medium.ttf';
import interRegular from '@/assets/fonts/Inter-Regular.ttf';
import interSemiBold from '@/assets/fonts/Inter-SemiBold.ttf';
import { FONT_FAMILIES } from '@/constants/sizes';

export const FONT_ASSETS = {
  ...MaterialCommunityIcons.font,
  [FONT_FAMILIES.regular]: interRegular,
  [FONT_FAMILIES.medium]: interMedium,
  [FONT_FAMILIES.semiBold]: interSemiBold,
  [FONT_FAMILIES.bold]: interBold,
};
