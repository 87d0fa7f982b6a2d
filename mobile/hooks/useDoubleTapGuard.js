import { useRef } from 'react';
import { DOUBLE_TAP_INTERVAL_MS } from '@/hooks/useForm';

/** Wraps `handler` so that the second tap of a double tap is ignored. */
export function useDoubleTapGuard(handler) {
  const lastCallMsRef = useRef(-Infinity);
  return (...args) => {
    // The absolute value keeps the control working after the device clock is set back.
    if (Math.abs(Date.now() - lastCallMsRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastCallMsRef.current = Date.now();
    handler(...args);
  };
}
