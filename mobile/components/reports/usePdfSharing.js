import { useEffect, useRef } from 'react';
import { useAppServices, useKitchenServices } from '@/hooks/store/useServices';
import { useActiveStaff } from '@/hooks/store/useStaff';

/**
 * - `getReportSource(language)` returns the current `source` that a report builder takes.
 * - `shareReport(report, dialogTitle)` renders a builder's result and opens the share sheet, unless
 *   the component has unmounted by then.
 */
export function usePdfSharing() {
  const { adapters, clockStore } = useAppServices();
  const { recordStore } = useKitchenServices();
  const staffId = useActiveStaff()?.id;
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function getReportSource(language) {
    const { recordSet, syncState, pendingWrites } = recordStore.getState();
    return {
      recordSet,
      language,
      staffId,
      now: clockStore.getState().now,
      syncedAt: syncState.syncedAt,
      unsyncedCount: pendingWrites.length,
    };
  }

  async function shareReport(report, dialogTitle) {
    const pdf = await adapters.printer.createPdf(report);
    if (isMountedRef.current) await adapters.printer.sharePdf(pdf, { dialogTitle });
  }

  return { getReportSource, shareReport };
}
