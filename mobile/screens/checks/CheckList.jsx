import { getLinkedLogFindings } from '@apronlog/domain';
import { useMemo, useState } from 'react';
import { RowGroup } from '@/components/rows/RowGroup';
import { useNow } from '@/hooks/store/useClock';
import { useRecordSet } from '@/hooks/store/useRecords';
import { CheckItemRow } from '@/screens/checks/CheckItemRow';
import { NotApplicableSheet } from '@/screens/checks/NotApplicableSheet';

export function CheckList({ items, draft, onResultChange, onReasonChange }) {
  const recordSet = useRecordSet();
  const now = useNow();
  const findingsByLog = useMemo(() => getLinkedLogFindings(recordSet, now), [recordSet, now]);
  const [reasonItem, setReasonItem] = useState(null);

  function handleReasonChange(result) {
    onReasonChange(reasonItem.id, result);
    setReasonItem(null);
  }

  return (
    <>
      <RowGroup>
        {items.map((item) => (
          <CheckItemRow
            key={item.id}
            item={item}
            result={draft[item.id]}
            findings={findingsByLog[item.linkedLog]}
            onChange={(result) => onResultChange(item.id, result)}
            onRequestReason={() => setReasonItem(item)}
          />
        ))}
      </RowGroup>
      {reasonItem && (
        <NotApplicableSheet
          item={reasonItem}
          currentReason={draft[reasonItem.id]?.naReason}
          onChange={handleReasonChange}
          onDismiss={() => setReasonItem(null)}
        />
      )}
    </>
  );
}
