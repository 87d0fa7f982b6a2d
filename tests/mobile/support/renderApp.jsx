import { addMinutes, MINUTES_PER_DAY, TRIAL_DAY_COUNT } from '@apronlog/domain';
import { render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import { createMemoryServer } from '../../../dev/memoryServer/index.js';
import { FakeDateTimePicker } from '../../../dev/mobile/fakes/FakeDateTimePicker.jsx';
import { createFakeAdapters } from '../../../dev/mobile/fakes/index.js';
import { createTestKitchen, OWNER_PIN } from '../../support/testKitchen.js';
import { flushUpdates, pressKeys } from './userActions.js';

/** A Thursday. London is on UTC in January. */
export const TEST_NOW = '2027-01-07T10:41:00.000Z';
export const OWNER_LOGIN = { email: 'elif@example.com', password: 'correct horse' };

/** Returns a device that talks to `server`. Its storage survives `launchApp`, as in a restart. */
export function createDevice({ now = TEST_NOW, server = createMemoryServer() } = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  const adapters = {
    ...createFakeAdapters(),
    DateTimePicker: FakeDateTimePicker,
    httpAdapter: server.httpAdapter,
  };
  let isLaunched = false;

  async function launchApp() {
    if (isLaunched) screen.unmount();
    isLaunched = true;
    render(<App adapters={adapters} apiUrl="https://api.example.com" />);
    await flushUpdates();
  }

  return { adapters, server, launchApp };
}

/**
 * Launches the app signed in to `kitchen`, and unlocks it with `pin` unless that is null.
 * `account.writes` is what the server holds; `getServerPayloads(table)` lists one table of it.
 */
export async function renderApp({
  kitchen = createTestKitchen(),
  now = TEST_NOW,
  pin = OWNER_PIN,
  plan = 'trial',
  trialEndsAt,
} = {}) {
  const device = createDevice({ now });
  const account = device.server.addAccount({
    ...OWNER_LOGIN,
    userId: kitchen.ownerUserId,
    kitchenId: kitchen.kitchenId,
    // Shared, so that a later `kitchen` write reaches the app like one from another device.
    writes: kitchen.writes,
    entitlement: {
      plan,
      trialEndsAt: trialEndsAt ?? addMinutes(now, TRIAL_DAY_COUNT * MINUTES_PER_DAY),
    },
  });
  await device.adapters.secureStore.setItem(
    'session',
    JSON.stringify(device.server.createSession(account)),
  );

  await device.launchApp();
  if (pin) await pressKeys(pin);

  function getServerPayloads(table) {
    return account.writes.filter((write) => write.table === table).map((write) => write.payload);
  }

  return { ...device, kitchen, account, getServerPayloads };
}
