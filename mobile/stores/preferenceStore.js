import { createStore } from 'zustand/vanilla';
import { createJsonStorage } from '../persistence/jsonStorage.js';

const PREFERENCES_KEY = 'preferences';

const DEFAULT_PREFERENCES = {
  // 'system', 'light' or 'dark'.
  themeMode: 'system',
  // The language of Welcome and Setup. Null follows the device.
  language: null,
  // By staff id: the choices of staff who may not write their own staff record.
  staffLanguages: {},
  // `{ id, name }` or null.
  pairedProbe: null,
  areNotificationsEnabled: true,
  hasRequestedNotifications: false,
};

/** Holds the settings of this device, which no account owns and no sync carries. */
export function createPreferenceStore({ storage }) {
  const json = createJsonStorage(storage, 'device/');
  const store = createStore(() => DEFAULT_PREFERENCES);

  return {
    ...store,

    async loadPreferences() {
      store.setState({ ...(await json.readValue(PREFERENCES_KEY)) });
    },

    async updatePreferences(changes) {
      store.setState(changes);
      await json.writeValue(PREFERENCES_KEY, store.getState());
    },
  };
}
