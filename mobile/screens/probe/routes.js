import { ProbeScreen } from '@/screens/probe/ProbeScreen';

export const PROBE_SCREENS = { Probe: ProbeScreen };
