import { getInspectionSummary } from '@apronlog/domain';
import { useMemo } from 'react';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { useNow } from '@/hooks/store/useClock';
import { createCaptionNode, flattenNodes } from '@/screens/inspection/nodes';
import { listSections } from '@/screens/inspection/sections';

/** Returns the `summary` of a loaded period, and the list's `rows` for `expandedIds`. */
export function useInspectionRows({ fromDate, toDate }, expandedIds) {
  const { t, formatters, recordSet } = useDescriptionContext();
  const now = useNow();
  const period = useMemo(() => ({ fromDate, toDate, now }), [fromDate, toDate, now]);
  const summary = useMemo(() => getInspectionSummary(recordSet, period), [recordSet, period]);

  const rows = useMemo(() => {
    const sections = listSections(summary, { t, formatters, recordSet, period });
    const placeholderNode = createCaptionNode(t('inspection.emptySection'));
    return flattenNodes(sections, { expandedIds, placeholderNode });
  }, [summary, t, formatters, recordSet, period, expandedIds]);

  return { summary, rows };
}
