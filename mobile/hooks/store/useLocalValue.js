import { useCallback, useRef, useState } from 'react';
import { useKitchenServices } from '@/hooks/store/useServices';
import { useFeedback } from '@/hooks/useFeedback';
import { useLoader } from '@/hooks/useLoader';

/**
 * State that survives a restart and is never synced, such as a draft. `value` is null until one is
 * set. Render what depends on it inside `<LoadingBoundary loader={loader}>`.
 */
export function useLocalValue(name) {
  const { kitchenStorage } = useKitchenServices();
  const { showError } = useFeedback();
  const [value, setRenderedValue] = useState(null);
  const latestValueRef = useRef(null);

  const loader = useLoader(
    useCallback(async () => {
      latestValueRef.current = await kitchenStorage.readLocalValue(name);
      setRenderedValue(latestValueRef.current);
    }, [kitchenStorage, name]),
  );

  /** Takes the next value, or a function from the latest value to the next. */
  function setValue(update) {
    latestValueRef.current = typeof update === 'function' ? update(latestValueRef.current) : update;
    setRenderedValue(latestValueRef.current);
    return kitchenStorage.writeLocalValue(name, latestValueRef.current).catch(showError);
  }

  return { value, setValue, loader };
}
