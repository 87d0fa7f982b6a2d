import { useState } from 'react';
import { useBusinessDate } from '@/hooks/store/useClock';
import { useEarliestDate } from '@/hooks/store/useEarliestDate';

/** Returns `[selectedDate, selectDate]`. The selection returns to today when the day rolls over. */
export function useSelectedDate() {
  const currentDate = useBusinessDate();
  const earliestDate = useEarliestDate();
  const [selection, setSelection] = useState(null);

  function selectDate(date) {
    setSelection({ date: date < earliestDate ? earliestDate : date, selectedOn: currentDate });
  }

  return [selection?.selectedOn === currentDate ? selection.date : currentDate, selectDate];
}
