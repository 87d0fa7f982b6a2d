import AsyncStorage from '@react-native-async-storage/async-storage';

import { appearance } from './appearance.js';
import { DateTimePicker } from './dateTimePicker/DateTimePicker.jsx';
import { getDeviceLanguages } from './deviceLanguages.js';
import { filePicker } from './filePicker.js';
import { fileStore } from './fileStore.js';
import { haptics } from './haptics.js';
import { sendXhrRequest } from './httpAdapter.js';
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
    httpAdapter: sendXhrRequest,
    getRandomBytes,
    getDeviceLanguages,
    secureStore,
    network,
    links,
    appearance,
    haptics,
    splashScreen: createSplashScreen(),
    printer: createPrinter(),
    filePicker,
    fileStore,
    DateTimePicker,
  };
}
