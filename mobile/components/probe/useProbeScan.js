import { useEffect, useState } from 'react';
import { useAdapters } from '@/hooks/store/useServices';

// A low-latency scan drains the battery, and a screen can stay mounted under the PIN lock.
const SCAN_DURATION_MS = 20_000;
const INITIAL_SCAN = { probes: [], isScanning: true, error: null };

/** Scans from mount. Returns `{ probes, isScanning, error, restartScan }`. */
export function useProbeScan() {
  const { probe } = useAdapters();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [scan, setScan] = useState(INITIAL_SCAN);

  useEffect(() => {
    const controller = new AbortController();
    const timerId = setTimeout(() => controller.abort(), SCAN_DURATION_MS);

    function addProbe(foundProbe) {
      setScan((current) => ({ ...current, probes: [...current.probes, foundProbe] }));
    }
    function finishScan(error) {
      setScan((current) => ({ ...current, isScanning: false, error }));
    }

    probe
      .scanForProbes({ onProbeFound: addProbe, signal: controller.signal })
      .then(() => finishScan(null), finishScan);
    return () => {
      clearTimeout(timerId);
      controller.abort();
    };
  }, [probe, attemptIndex]);

  function restartScan() {
    setScan(INITIAL_SCAN);
    setAttemptIndex(attemptIndex + 1);
  }

  return { ...scan, restartScan };
}
