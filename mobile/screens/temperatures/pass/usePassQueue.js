import { getEquipmentStatuses, isCheckPending } from '@apronlog/domain';
import { useState } from 'react';
import { useAppServices, useKitchenServices } from '@/hooks/store/useServices';

/**
 * Tracks a pass over one `equipmentId`, over every item if `includesAll`, or else over the items
 * that are due on mount. `references` maps each checked item's id to its record's reference.
 */
export function usePassQueue({ equipmentId, includesAll }) {
  const { clockStore } = useAppServices();
  const { recordStore } = useKitchenServices();

  const [equipmentIds] = useState(() => {
    if (equipmentId) return [equipmentId];
    return getEquipmentStatuses(recordStore.getState().recordSet, clockStore.getState().now)
      .filter((status) => includesAll || isCheckPending(status))
      .map(({ equipment }) => equipment.id);
  });
  const [queuedIds, setQueuedIds] = useState(equipmentIds);
  const [stepIndex, setStepIndex] = useState(0);
  const [references, setReferences] = useState({});
  const uncheckedIds = equipmentIds.filter((id) => !references[id]);
  const currentId = queuedIds[stepIndex];

  /** Moves to the next item. Without a `reference`, the current one is skipped. */
  function advanceStep(reference) {
    setReferences({ ...references, [currentId]: reference });
    setStepIndex(stepIndex + 1);
  }

  function requeueSkippedItems() {
    setQueuedIds(uncheckedIds);
    setStepIndex(0);
  }

  return {
    equipmentIds,
    references,
    uncheckedCount: uncheckedIds.length,
    currentId,
    stepIndex,
    stepCount: queuedIds.length,
    advanceStep,
    requeueSkippedItems,
  };
}
