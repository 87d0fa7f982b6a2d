import { ExportScreen } from '@/screens/export/ExportScreen';

export const EXPORT_SCREENS = { Export: ExportScreen };
