import { MAX_TEMPERATURE_C, MIN_TEMPERATURE_C, roundProbeValue } from '@apronlog/domain';
import { useEffect, useRef, useState } from 'react';
import { AppError } from '@/errors/AppError';
import { useAdapters } from '@/hooks/store/useServices';

const IDLE_STATE = { isReading: false, error: null };

function parseProbeValue(rawValueC) {
  const valueC = roundProbeValue(rawValueC);
  if (valueC >= MIN_TEMPERATURE_C && valueC <= MAX_TEMPERATURE_C) return valueC;
  throw new AppError(
    'probe_malformed_value',
    `valueC must be from ${MIN_TEMPERATURE_C} to ${MAX_TEMPERATURE_C}, received ${rawValueC}`,
  );
}

/**
 * Returns `{ isReading, error, startRead(deviceId), cancelRead() }`. `onValue` gets the rounded
 * value, and is never called after `cancelRead` or an unmount. `cancelRead` also clears `error`.
 */
export function useProbeReading(onValue) {
  const { probe } = useAdapters();
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelRead() {
    controllerRef.current?.abort();
    setState(IDLE_STATE);
  }

  async function startRead(deviceId) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setState({ isReading: true, error: null });
    try {
      const rawValueC = await probe.readTemperature(deviceId, { signal });
      if (signal.aborted) return;
      onValue(parseProbeValue(rawValueC));
      setState(IDLE_STATE);
    } catch (error) {
      if (!signal.aborted) setState({ isReading: false, error });
    }
  }

  return { ...state, startRead, cancelRead };
}
