import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';
import fc from 'fast-check';
import { revokeSessions } from './accounts.js';
import {
  createStatusFault,
  dropRequest,
  dropResponse,
  failStorageCall,
  isStorageWrite,
  respondAsCaptivePortal,
  timeOutRequest,
} from './faults.js';
import { SAVE_ACTIONS } from './saveActions.js';

export const DEVICE_COUNT = 3;

const REQUEST_FAULTS = {
  dropRequest,
  dropResponse,
  timeOutRequest,
  respondAsCaptivePortal,
  respondWith400: createStatusFault(400),
  respondWith401: createStatusFault(401),
  respondWith503: createStatusFault(503),
};

const RETRYABLE_ERROR_PATTERN =
  /^(storage_failed|unreachable|timeout|invalid_token|signed_out|status_401|status_503)$/;

function createOptionalRecord(model) {
  return fc.option(fc.record(model), { freq: 2 });
}

const saveModel = { name: fc.constantFrom(...Object.keys(SAVE_ACTIONS)), choice: fc.nat(11) };

const STEP_WEIGHTS = {
  save: 20,
  sync: 16,
  restart: 4,
  advanceClock: 4,
  retry: 1,
  signOut: 1,
  revoke: 1,
};

const stepArbitrary = fc.record({
  type: fc.oneof(
    ...Object.entries(STEP_WEIGHTS).map(([type, weight]) => ({
      arbitrary: fc.constant(type),
      weight,
    })),
  ),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  save: fc.record(saveModel),
  // Inside the edit window, outside it, the next day, and beyond the days that start-up loads.
  minuteCount: fc.constantFrom(1, 20, 1440, 40 * 1440),
  requestFault: createOptionalRecord({
    name: fc.constantFrom(...Object.keys(REQUEST_FAULTS)),
    requestIndex: fc.nat(2),
  }),
  storageFault: createOptionalRecord({
    name: fc.constantFrom('crash', 'full', 'error'),
    callIndex: fc.nat(8),
    keyMask: fc.nat(255),
  }),
  // A save that starts during that storage call of a sync.
  concurrentSave: createOptionalRecord({ ...saveModel, callIndex: fc.nat(4) }),
});

export const scheduleArbitrary = fc.array(stepArbitrary, { maxLength: 120, size: 'max' });

function rethrowUnlessInjected(error) {
  if (!error || error.code === 'status_400') return;
  if (!RETRYABLE_ERROR_PATTERN.test(error.code)) throw error;
}

function assertOnlyRefusalsFailed({ pendingWrites }) {
  for (const { error } of pendingWrites) {
    if (error) assert.doesNotMatch(error.code, RETRYABLE_ERROR_PATTERN);
  }
}

/** After a crash, no request or storage call of the process has any effect. */
function injectFaults(device, { requestFault, storageFault }, onStorageCall) {
  const state = { hasCrashed: false, requestIndex: -1, callIndex: -1 };

  device.faults.interceptRequest = (request, sendRequest) => {
    if (state.hasCrashed) return dropRequest();
    state.requestIndex += 1;
    if (state.requestIndex !== requestFault?.requestIndex) return sendRequest();
    return REQUEST_FAULTS[requestFault.name](request, sendRequest);
  };

  device.faults.interceptStorageCall = async (call, callStorage) => {
    state.callIndex += 1;
    const offset = state.callIndex - (storageFault?.callIndex ?? Infinity);
    onStorageCall(state.callIndex);
    // A native call yields to the event loop, where other work can interleave.
    await setImmediate();
    if (state.hasCrashed) return failStorageCall(call, callStorage);
    const shouldFail =
      storageFault?.name === 'full' ? offset >= 0 && isStorageWrite(call) : offset === 0;
    if (!shouldFail) return callStorage(...call.args);
    state.hasCrashed = storageFault.name === 'crash';
    return failStorageCall(call, callStorage, storageFault.keyMask);
  };
  return state;
}

/** Runs `steps`. Returns every write that a user tried to save, and those that were confirmed. */
export async function runSchedule({ server, account, devices, advanceClock }, steps) {
  const attemptedWrites = [];
  const confirmedWrites = [];

  async function saveWrites(device, { name, choice }) {
    let writes;
    await device.services.recordWriter.saveWrites((context, recordSet) => {
      writes = SAVE_ACTIONS[name](context, recordSet, choice);
      attemptedWrites.push(...writes);
      return writes;
    });
    confirmedWrites.push(...writes);
  }

  const stepHandlers = {
    save: (device, { save }) => saveWrites(device, save),
    sync: async (device) => rethrowUnlessInjected(await device.attemptSync()),
    retry: (device) => device.services.retryFailedItems(),
    signOut: (device) => device.services.signOut(),
    revoke: () => revokeSessions(server, account),
    advanceClock: async (device, { minuteCount }) => advanceClock(minuteCount),
    async restart(device) {
      device.clearFaults();
      await device.restartApp();
    },
  };

  for (const step of steps) {
    const device = devices[step.deviceIndex];
    let runningSave;
    const faultState = injectFaults(device, step, (callIndex) => {
      if (step.type !== 'sync' || callIndex !== step.concurrentSave?.callIndex) return;
      runningSave = saveWrites(device, step.concurrentSave).catch(rethrowUnlessInjected);
    });
    await stepHandlers[step.type](device, step).catch(rethrowUnlessInjected);
    await runningSave;
    assertOnlyRefusalsFailed(device);

    device.clearFaults();
    if (faultState.hasCrashed) await device.restartApp();
    if (!device.session) await device.signIn(account);
  }
  return { attemptedWrites, confirmedWrites };
}

/** Syncs without faults, signing in again when the session was revoked. */
async function syncWithSignIn(device, account) {
  const error = await device.attemptSync();
  if (!error) return;
  if (device.session) throw error;
  await device.signIn(account);
  await device.completeSync();
}

/** Lets every device push and then pull. Only an injected 400 may need Retry all. */
export async function syncAllDevices({ account, devices }, steps) {
  const hasRefusal = steps.some(
    ({ type, requestFault }) => type === 'sync' && requestFault?.name === 'respondWith400',
  );
  for (const device of devices) {
    if (hasRefusal) await device.services.retryFailedItems();
    await syncWithSignIn(device, account);
  }
  for (const device of devices) await device.completeSync();
}
