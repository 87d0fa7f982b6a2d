import assert from 'node:assert/strict';
import { isTemperatureInRange } from '@apronlog/domain';
import { getAdapter } from 'axios';
import { createFakeAdapters } from '../../../dev/mobile/fakes/index.js';
import { postLogin } from '../../../mobile/api/authApi.js';
import { createAppServices } from '../../../mobile/stores/appServices.js';
import { createKitchenServices } from '../../../mobile/stores/kitchenServices.js';

const NO_FAULTS = {
  interceptRequest: (request, sendRequest) => sendRequest(),
  interceptStorageCall: ({ args }, callStorage) => callStorage(...args),
};

function wrapStorage({ items, ...methods }, faults) {
  return Object.fromEntries(
    Object.entries(methods).map(([method, callStorage]) => [
      method,
      async (...args) => faults.interceptStorageCall({ method, args }, callStorage),
    ]),
  );
}

function wrapHttpAdapter(httpAdapter, { faults, requests }) {
  return async (config) => {
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : undefined,
      config,
    };
    requests.push(request);
    return faults.interceptRequest(request, () => httpAdapter(config));
  };
}

/**
 * Runs the app's stores on in-memory adapters against `server`, a test server or a memory server.
 * It syncs only when asked. The functions in `faults` intercept requests and storage calls.
 */
export function createDevice(server, { getNow, ...adapterOverrides } = {}) {
  const adapters = { ...createFakeAdapters(), ...adapterOverrides };
  const faults = { ...NO_FAULTS };
  const requests = [];
  const appOptions = {
    apiUrl: server.url,
    getNow,
    adapters: {
      ...adapters,
      storage: wrapStorage(adapters.storage, faults),
      httpAdapter: wrapHttpAdapter(server.httpAdapter ?? getAdapter('http'), { faults, requests }),
    },
  };
  let app = createAppServices(appOptions);
  let services;

  async function openKitchen() {
    await services?.syncStore.stopSync();
    const { session } = app.sessionStore.getState();
    if (!session) return;
    services = createKitchenServices(app, session.kitchenId);
    await services.loadKitchen();
    await services.lockStore.unlockApp(session.userId);
  }

  /** Runs one sync, and returns its error or null. */
  async function attemptSync() {
    await services.syncStore.startSync();
    await services.syncStore.stopSync();
    return services.syncStore.getState().error;
  }

  return {
    adapters,
    faults,
    attemptSync,
    get services() {
      return services;
    },
    get session() {
      return app.sessionStore.getState().session;
    },
    get recordSet() {
      return services.recordStore.getState().recordSet;
    },
    get pendingWrites() {
      return services.recordStore.getState().pendingWrites;
    },
    get pendingUploads() {
      return services.uploadStore.getState().pendingUploads;
    },
    listRequests: (route) => requests.filter((request) => request.route === route),
    clearRequests: () => requests.splice(0),
    clearFaults: () => Object.assign(faults, NO_FAULTS),
    completeSync: async () => assert.ifError(await attemptSync()),

    async signIn(account) {
      await app.sessionStore.saveSession(await postLogin(app.httpClient, account));
      await openKitchen();
    },

    /** Discards memory, and starts again from storage. */
    async restartApp() {
      app = createAppServices(appOptions);
      await app.loadApp();
      await openKitchen();
    },

    saveReading: (equipment, valueC = 3) =>
      services.recordWriter.createRecord(
        'temperatureReadings',
        getReadingFields(equipment, valueC),
      ),
  };
}

export function getReadingFields({ id, kind }, valueC) {
  return { equipmentId: id, valueC, inRange: isTemperatureInRange(kind, valueC), source: 'manual' };
}

/** Returns a new device that has signed in to `account` and finished its first pull. */
export async function connectDevice(server, account, options) {
  const device = createDevice(server, options);
  await device.signIn(account);
  await device.completeSync();
  device.clearRequests();
  return device;
}
