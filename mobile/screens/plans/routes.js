import { PlansScreen } from '@/screens/plans/PlansScreen';

export const PLANS_SCREENS = { Plans: PlansScreen };
