import { createBilling } from './billing.js';
import { createCoreAdapters } from './coreAdapters.js';
import { createNotifier } from './notifier.js';
import { createProbe } from './probe/probe.js';

export function createDeviceAdapters({ supportEmail }) {
  return {
    ...createCoreAdapters(),
    notifier: createNotifier(),
    probe: createProbe(),
    billing: createBilling({ supportEmail }),
  };
}
