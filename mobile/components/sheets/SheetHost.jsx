import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { Portal } from 'react-native-paper';
import { Layer } from '@/components/layout/Layer';
import { SheetHostContext } from '@/contexts/LayoutContexts';

/** Wraps one stack screen and draws that screen's sheets above it. */
export function SheetHost({ children }) {
  const navigation = useNavigation();
  const [sheetIds, setSheetIds] = useState([]);
  const hasOpenSheet = sheetIds.length > 0;

  const registerSheet = useCallback((sheetId) => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, []);

  // The iOS back swipe would remove the screen together with its sheet.
  useEffect(() => {
    if (!hasOpenSheet) return undefined;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, hasOpenSheet]);

  return (
    <SheetHostContext value={{ topSheetId: sheetIds.at(-1), registerSheet }}>
      <Portal.Host>
        <Layer isCovered={hasOpenSheet}>{children}</Layer>
      </Portal.Host>
    </SheetHostContext>
  );
}
