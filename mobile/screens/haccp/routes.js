import { ControlPointFormScreen } from '@/screens/haccp/ControlPointFormScreen';
import { HaccpScreen } from '@/screens/haccp/HaccpScreen';

export const HACCP_SCREENS = { Haccp: HaccpScreen, ControlPointForm: ControlPointFormScreen };
