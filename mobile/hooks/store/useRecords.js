import { getKitchen, getRecord, getRecords } from '@apronlog/domain';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useKitchenServices } from '@/hooks/store/useServices';

/** `selector(recordSet)` must return a primitive or an object that the record set holds. */
export function useRecordSelector(selector) {
  return useStore(useKitchenServices().recordStore, (state) => selector(state.recordSet));
}

/** Returns the loaded records, to pass to `domain` functions. Renders on every change. */
export function useRecordSet() {
  return useRecordSelector((recordSet) => recordSet);
}

/** Returns the current records of an undated `table`. */
export function useRecords(table) {
  return useRecordSelector((recordSet) => getRecords(recordSet, table));
}

export function useRecord(table, recordId) {
  return useRecordSelector((recordSet) => getRecord(recordSet, table, recordId));
}

/** Returns the record as it was on mount. A form saves against it, so concurrent edits conflict. */
export function useRecordSnapshot(table, recordId) {
  const { recordStore } = useKitchenServices();
  return useState(() => getRecord(recordStore.getState().recordSet, table, recordId))[0];
}

export function useKitchen() {
  return useRecordSelector(useShallow(getKitchen));
}

export function useRecordWriter() {
  return useKitchenServices().recordWriter;
}
