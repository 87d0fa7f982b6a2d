// `expo` comes first: it installs the URL and TextEncoder globals that Joi needs at load.
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createCoreAdapters } from '@/adapters/coreAdapters';
import { App } from '@/App';
import { createBrowserAdapters } from './browser/index.js';
import { createFakeBilling } from './fakes/billing.js';
import { createFakeNotifier } from './fakes/notifier.js';
import { createFakeProbe } from './fakes/probe.js';

const isBrowser = Platform.OS === 'web';

// The dev API runs on the machine that serves the bundle.
const apiHost = isBrowser ? window.location.hostname : Constants.expoConfig.hostUri.split(':')[0];
const apiUrl =
  process.env.EXPO_PUBLIC_API_URL ?? `http://${apiHost}:${process.env.EXPO_PUBLIC_API_PORT}`;

const fakes = {
  billing: createFakeBilling(),
  notifier: createFakeNotifier(),
  probe: createFakeProbe(),
};
const adapters = { ...(isBrowser ? createBrowserAdapters() : createCoreAdapters()), ...fakes };

// Lets a developer drive the fakes from the JavaScript console.
globalThis.fakes = fakes;

registerRootComponent(() => <App adapters={adapters} apiUrl={apiUrl} />);
