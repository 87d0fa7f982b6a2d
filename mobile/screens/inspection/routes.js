import { InspectionScreen } from '@/screens/inspection/InspectionScreen';

export const INSPECTION_SCREENS = { Inspection: InspectionScreen };
