import { useEffect, useState } from 'react';

/** Runs the async `load` on mount and when it changes. Returns `{ isLoaded, error, retryLoad }`. */
export function useLoader(load) {
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    function storeResult(error) {
      if (isCurrent) setResult({ load, attemptIndex, error });
    }
    load().then(() => storeResult(null), storeResult);
    return () => {
      isCurrent = false;
    };
  }, [load, attemptIndex]);

  const isSettled = result?.load === load && result.attemptIndex === attemptIndex;
  return {
    isLoaded: isSettled && !result.error,
    error: isSettled ? result.error : null,
    retryLoad: () => setAttemptIndex(attemptIndex + 1),
  };
}
