import { buildReadingFields, getRecordReference } from '@apronlog/domain';
import { useRef, useState } from 'react';
import { useRecordWriter } from '@/hooks/store/useRecords';
import { useAdapters } from '@/hooks/store/useServices';
import { useRecheckOffer } from '@/screens/temperatures/pass/useRecheckOffer';

/**
 * Saves at most one record for `equipment`, then calls `onComplete({ reference })`. An out-of-range
 * reading sets `flaggedReference` instead, and the caller completes the check after its action.
 */
export function useEquipmentCheck(equipment, onComplete) {
  const { haptics } = useAdapters();
  const recordWriter = useRecordWriter();
  const offerRecheck = useRecheckOffer(equipment);
  const [note, setNote] = useState('');
  const [flaggedReference, setFlaggedReference] = useState(null);
  // The entry still takes taps while its screen slides away.
  const hasSaveStartedRef = useRef(false);

  /** Resolves to null when this check already has its record. */
  async function createRecordOnce(table, fields) {
    if (hasSaveStartedRef.current) return null;
    hasSaveStartedRef.current = true;
    try {
      return await recordWriter.createRecord(table, fields);
    } catch (error) {
      hasSaveStartedRef.current = false;
      throw error;
    }
  }

  async function saveReading({ valueC, source }) {
    const fields = buildReadingFields(equipment, { valueC, source, note });
    const reading = await createRecordOnce('temperatureReadings', fields);
    if (!reading) return;
    haptics.playFeedback(reading.inRange ? 'success' : 'warning');
    if (!reading.inRange) {
      setFlaggedReference(getRecordReference(reading));
      return;
    }
    await offerRecheck(reading);
    onComplete({ reference: getRecordReference(reading) });
  }

  async function saveNotInUse(reason) {
    const fields = { equipmentId: equipment.id, reason, note: note || null };
    const skippedCheck = await createRecordOnce('skippedChecks', fields);
    if (skippedCheck) onComplete({ reference: getRecordReference(skippedCheck) });
  }

  return {
    note,
    setNote,
    flaggedReference,
    saveReading,
    saveNotInUse,
    hasSaveStarted: () => hasSaveStartedRef.current,
  };
}
