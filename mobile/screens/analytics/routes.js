import { AnalyticsScreen } from '@/screens/analytics/AnalyticsScreen';

export const ANALYTICS_SCREENS = { Analytics: AnalyticsScreen };
