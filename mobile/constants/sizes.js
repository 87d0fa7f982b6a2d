import { moderateScale } from 'react-native-size-matters';

const SCALE_FACTOR = 0.2;
const MAX_SCALE = 1.1;

function scaleSize(size) {
  return Math.round(Math.min(moderateScale(size, SCALE_FACTOR), size * MAX_SCALE));
}

export const SPACING = {
  xs: scaleSize(4),
  sm: scaleSize(8),
  md: scaleSize(12),
  lg: scaleSize(16),
  xl: scaleSize(24),
};
export const RADIUS = { sm: 8, md: 12, lg: 18, pill: 999 };
export const ICON_SIZE = {
  sm: scaleSize(16),
  md: scaleSize(24),
  lg: scaleSize(32),
  xl: scaleSize(72),
};

export const TOUCH_TARGET_SIZE = 48;
export const CONTROL_HEIGHT = scaleSize(54);
export const MAX_CONTENT_WIDTH = 680;
export const CARD_SHADOW = '0 1px 3px rgba(17, 24, 28, 0.14)';

// Each weight is its own family, because Android does not select a loaded font by `fontWeight`.
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

function createTextStyle(weight, fontSize, lineHeight) {
  return {
    fontFamily: FONT_FAMILIES[weight],
    fontSize: scaleSize(fontSize),
    lineHeight: scaleSize(lineHeight),
  };
}

export const TEXT_STYLES = {
  display: createTextStyle('bold', 54, 66),
  brand: createTextStyle('bold', 30, 38),
  key: createTextStyle('medium', 26, 32),
  headline: createTextStyle('bold', 21, 28),
  title: createTextStyle('semiBold', 18, 24),
  subtitle: createTextStyle('semiBold', 16, 22),
  body: createTextStyle('regular', 15, 22),
  control: createTextStyle('medium', 15, 20),
  label: createTextStyle('semiBold', 14, 19),
  caption: createTextStyle('regular', 13, 18),
  badge: createTextStyle('semiBold', 12, 16),
  tab: createTextStyle('medium', 11, 14),
};
