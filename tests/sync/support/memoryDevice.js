import { createMemoryServer } from '../../../dev/memoryServer/index.js';
import { connectDevice } from './device.js';

/** Returns a restarted device that has pulled `writes` from a memory server, which appends to them. */
export async function connectMemoryDevice({ kitchenId, ownerUserId, writes }) {
  const server = createMemoryServer();
  const account = server.addAccount({
    email: 'owner@example.test',
    password: 'password',
    entitlement: { plan: 'pro', trialEndsAt: null },
    userId: ownerUserId,
    kitchenId,
    writes,
  });
  const device = await connectDevice(server, account);
  await device.restartApp();
  return device;
}
