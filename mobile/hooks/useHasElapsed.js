import { useEffect, useState } from 'react';

/** True once the component has been mounted for `durationMs`. */
export function useHasElapsed(durationMs) {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timerId = setTimeout(() => setHasElapsed(true), durationMs);
    return () => clearTimeout(timerId);
  }, [durationMs]);
  return hasElapsed;
}
