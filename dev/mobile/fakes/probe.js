import { startReadTimeout } from '../../../mobile/adapters/probe/readTimeout.js';
import { runOperation } from '../../../mobile/adapters/probe/runOperation.js';
import { takeNextValue, throwNextError } from './nextValues.js';

// Each probe cycles through values that are in range for one kind of equipment.
const DEFAULT_PROBES = [
  { id: 'fake-probe-fridge', name: 'Thermapen Blue', valuesC: [3.24, 2.81, 3.66, 4.12] },
  { id: 'fake-probe-freezer', name: 'BlueTherm freezer', valuesC: [-20.43, -19.58, -21.12] },
  { id: 'fake-probe-hot-hold', name: 'BlueTherm hot-hold', valuesC: [71.84, 68.37, 74.52] },
];

export function createFakeProbe() {
  const probe = {
    nearbyProbes: DEFAULT_PROBES.map(({ id, name }) => ({ id, name })),
    nextValueC: undefined,
    /** Fails the next scan or read at once with this AppError code. */
    nextErrorCode: undefined,
    /** While true, a read ends only by its signal or by the real timeout. */
    isSilent: false,
    isScanning: false,
    readDeviceIds: [],

    async scanForProbes({ onProbeFound, signal }) {
      await runOperation(signal, (operation) => {
        throwNextError(probe);
        probe.isScanning = true;
        operation.addCleanup(() => {
          probe.isScanning = false;
        });
        probe.nearbyProbes.forEach((nearbyProbe) => onProbeFound(nearbyProbe));
        return operation.waitUntilStopped();
      });
    },

    readTemperature(deviceId, { signal } = {}) {
      return runOperation(signal, (operation) => {
        const readIndex = probe.readDeviceIds.push(deviceId) - 1;
        throwNextError(probe);
        startReadTimeout(operation, deviceId);
        if (probe.isSilent) return operation.waitUntilStopped();
        const { valuesC } = DEFAULT_PROBES.find(({ id }) => id === deviceId) ?? DEFAULT_PROBES[0];
        return operation.waitFor(
          takeNextValue(probe, 'nextValueC') ?? valuesC[readIndex % valuesC.length],
        );
      });
    },
  };
  return probe;
}
