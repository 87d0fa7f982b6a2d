import { createFakeAppearance } from './appearance.js';
import { createFakeBilling } from './billing.js';
import { createFakeFilePicker } from './filePicker.js';
import { createFakeFileStore } from './fileStore.js';
import { createFakeLinks } from './links.js';
import { createFakeNetwork } from './network.js';
import { createFakeNotifier } from './notifier.js';
import { createFakePrinter } from './printer.js';
import { createFakeProbe } from './probe.js';
import { getRandomBytes } from './randomBytes.js';
import { createFakeSecureStore } from './secureStore.js';
import { createMemoryStorage } from './storage.js';

export { createMemoryStorage };

/** In-memory stand-ins for every adapter except `httpAdapter` and `DateTimePicker`. */
export function createFakeAdapters() {
  const fileStore = createFakeFileStore();
  return {
    storage: createMemoryStorage(),
    getRandomBytes,
    getDeviceLanguages: () => ['en'],
    secureStore: createFakeSecureStore(),
    network: createFakeNetwork(),
    links: createFakeLinks(),
    appearance: createFakeAppearance(),
    haptics: { playFeedback() {} },
    splashScreen: { hide() {} },
    notifier: createFakeNotifier(),
    probe: createFakeProbe(),
    billing: createFakeBilling(),
    printer: createFakePrinter(),
    filePicker: createFakeFilePicker({ sourceFiles: fileStore.sourceFiles }),
    fileStore,
  };
}
