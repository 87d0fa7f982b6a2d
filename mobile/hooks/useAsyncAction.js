import { useRef, useState } from 'react';
import { useFeedback } from '@/hooks/useFeedback';

/**
 * Returns `[runAction, isRunning]`. `runAction` ignores a call while `action` is running, and shows
 * a failure in the snackbar.
 */
export function useAsyncAction(action) {
  const { showError } = useFeedback();
  const [isRunning, setIsRunning] = useState(false);
  // Two taps can arrive before the next render.
  const isRunningRef = useRef(false);

  async function runAction(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      showError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
