import { createFakeAppearance } from '../fakes/appearance.js';
import { getRandomBytes } from '../fakes/randomBytes.js';
import { createFakeSecureStore } from '../fakes/secureStore.js';
import { BrowserDateTimePicker } from './BrowserDateTimePicker.jsx';
import { filePicker } from './filePicker.js';
import { createBrowserFileStore } from './fileStore.js';
import { createIndexedDbStorage } from './indexedDbStorage.js';
import { links } from './links.js';
import { network } from './network.js';
import { printer } from './printer.js';

/** Browser stand-ins for every adapter except the notifier, the probe and billing. */
export function createBrowserAdapters() {
  return {
    storage: createIndexedDbStorage('apronlog-storage'),
    httpAdapter: 'xhr',
    getRandomBytes,
    getDeviceLanguages: () => navigator.languages.map((tag) => tag.split('-')[0]),
    secureStore: createFakeSecureStore(createIndexedDbStorage('apronlog-tokens')),
    network,
    links,
    appearance: createFakeAppearance(),
    haptics: { playFeedback() {} },
    splashScreen: { hide() {} },
    printer,
    filePicker,
    fileStore: createBrowserFileStore(createIndexedDbStorage('apronlog-files')),
    DateTimePicker: BrowserDateTimePicker,
  };
}
