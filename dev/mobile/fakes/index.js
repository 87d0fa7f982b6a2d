import { createFakeAppearance } from './appearance.js';
import { createFakeBilling } from './billing.js';
import { createFakeFilePicker } from './filePicker.js';
import { createFakeFileStore } from './fileStore.js';
import { createFakeHaptics } from './haptics.js';
import { createFakeLinks } from './links.js';
import { createFakeNetwork } from './network.js';
import { createFakeNotifier } from './notifier.js';
import { createFakePrinter } from './printer.js';
import { createFakeProbe } from './probe.js';
import { getRandomBytes } from './randomBytes.js';
import { createFakeSecureStore } from './secureStore.js';
import { createFakeSplashScreen } from './splashScreen.js';
import { createMemoryStorage } from './storage.js';

export { createFakeBilling, createFakeNotifier, createFakeProbe, createMemoryStorage };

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
    haptics: createFakeHaptics(),
    splashScreen: createFakeSplashScreen(),
    notifier: createFakeNotifier(),
    probe: createFakeProbe(),
    billing: createFakeBilling(),
    printer: createFakePrinter(),
    filePicker: createFakeFilePicker({ sourceFiles: fileStore.sourceFiles }),
    fileStore,
  };
}
