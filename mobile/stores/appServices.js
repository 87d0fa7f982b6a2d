import { createHttpClient } from '../api/httpClient.js';
import { createClockStore } from './clockStore.js';
import { createNotificationStore } from './notificationStore.js';
import { createPreferenceStore } from './preferenceStore.js';
import { createSessionStore } from './sessionStore.js';
import { createSignInLinkStore } from './signInLinkStore.js';

function getSystemTime() {
  return new Date().toISOString();
}

/** Builds the stores that exist whether or not an owner is signed in. */
export function createAppServices({ adapters, apiUrl, getNow = getSystemTime }) {
  const { httpAdapter, secureStore, storage } = adapters;
  const httpClient = createHttpClient({ apiUrl, httpAdapter });
  const sessionStore = createSessionStore({ httpClient, secureStore, getNow });
  const signInLinkStore = createSignInLinkStore({ storage, httpClient, sessionStore, getNow });
  const preferenceStore = createPreferenceStore({ storage });
  const clockStore = createClockStore({ getNow });
  // One per app, not per kitchen: the run after a sign-out must finish before the next sign-in's.
  const notificationStore = createNotificationStore({ adapters, preferenceStore, getNow });

  async function loadApp() {
    await Promise.all([sessionStore.loadSession(), preferenceStore.loadPreferences()]);
  }

  return {
    adapters,
    getNow,
    httpClient,
    sessionStore,
    signInLinkStore,
    preferenceStore,
    clockStore,
    notificationStore,
    loadApp,
  };
}
