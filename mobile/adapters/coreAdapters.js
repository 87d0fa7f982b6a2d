import AsyncStorage from '@react-native-async-storage/async-storage';

import { DateTimePicker } from './dateTimePicker/DateTimePicker.jsx';
import { getDeviceLanguages } from './deviceLanguages.js';
import { filePicker } from './filePicker.js';
import { fileStore } from './fileStore.js';
import { haptics } from './haptics.js';
import { links } from './links.js';
import { network } from './network.js';
import { createPrinter } from './printer.js';
import { getRandomBytes } from './randomBytes.js';
import { secureStore } from './secureStore.js';
import { createSplashScreen } from './splashScreen.js';

/** The adapters that Expo Go fully supports: all but the notifier, the probe and billing. */
export function createCoreAdapters() {
  return {
    storage: AsyncStorage,
    // The global fetch refuses the `{ uri, name, type }` parts of an upload.
    httpAdapter: 'xhr',
    getRandomBytes,
    getDeviceLanguages,
    secureStore,
    network,
    links,
    haptics,
    splashScreen: createSplashScreen(),
    printer: createPrinter(),
    filePicker,
    fileStore,
    DateTimePicker,
  };
}
