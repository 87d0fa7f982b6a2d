import { useRef } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 600;

/** True when a tap now would be the second of a double tap that began at `firstTapMs`. */
export function isWithinDoubleTap(firstTapMs) {
  // The absolute value keeps a control working after the device clock is set back.
  return Math.abs(Date.now() - firstTapMs) < DOUBLE_TAP_INTERVAL_MS;
}

/** Wraps `handler` so that the second tap of a double tap is ignored. */
export function useDoubleTapGuard(handler) {
  const lastCallMsRef = useRef(-Infinity);
  return (...args) => {
    if (isWithinDoubleTap(lastCallMsRef.current)) return;
    lastCallMsRef.current = Date.now();
    handler(...args);
  };
}
