import { getBusinessDate } from '@apronlog/domain';
import { useStore } from 'zustand';
import { useKitchen } from '@/hooks/store/useRecords';
import { useAppServices } from '@/hooks/store/useServices';

/** Returns the current ISO timestamp. It changes each minute, on foreground and on each save. */
export function useNow() {
  return useStore(useAppServices().clockStore, (state) => state.now);
}

/** Returns today's business date. Renders only when the day rolls over. */
export function useBusinessDate() {
  const kitchen = useKitchen();
  return useStore(useAppServices().clockStore, (state) => getBusinessDate(state.now, kitchen));
}
