import { useState } from 'react';
import { useKitchen } from '@/hooks/store/useRecords';

/** Like `useRecordSnapshot`, with the defaults of the kitchen's optional fields. */
export function useKitchenSnapshot() {
  const [kitchen] = useState(useKitchen());
  return kitchen;
}
