import { PhotoViewer } from '@/components/documents/PhotoViewer';
import { InspectionExitScreen } from '@/screens/inspection/InspectionExitScreen';
import { InspectionScreen } from '@/screens/inspection/InspectionScreen';
import { withInspectionLanguage } from '@/screens/inspection/withInspectionLanguage';
import { PIN_RESET_SCREENS } from '@/screens/lock/routes';

const SCREENS = {
  Inspection: InspectionScreen,
  InspectionExit: InspectionExitScreen,
  DocumentPhoto: PhotoViewer,
  ...PIN_RESET_SCREENS,
};

export const INSPECTION_SCREENS = Object.fromEntries(
  Object.entries(SCREENS).map(([name, component]) => [name, withInspectionLanguage(component)]),
);
