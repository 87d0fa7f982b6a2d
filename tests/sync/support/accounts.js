import { buildCreateWrite, getWriteContent } from '@apronlog/domain';
import bcrypt from 'bcrypt';
import {
  insertAccount,
  replaceCredentials,
} from '../../../backend/src/repositories/accountRepository.js';
import { createApiClient, signInWithPassword } from '../../backend/support/apiClient.js';
import { createTestKitchen } from '../../support/testKitchen.js';
import { createUniqueEmail, TEST_PASSWORD } from '../../support/testServer.js';
import { connectDevice, getReadingFields } from './device.js';

// The minimum cost, since a property test signs in thousands of times.
const PASSWORD_HASH = bcrypt.hashSync(TEST_PASSWORD, 4);

async function createAccount({ pool }) {
  const email = createUniqueEmail();
  const fields = { email, passwordHash: PASSWORD_HASH, trialEndsAt: '2999-01-01T00:00:00.000Z' };
  const { kitchenId, userId } = await insertAccount(pool, fields);
  return { email, password: TEST_PASSWORD, kitchenId, ownerUserId: userId };
}

export function revokeSessions({ pool }, { ownerUserId }) {
  return replaceCredentials(pool, ownerUserId, PASSWORD_HASH);
}

export async function connectApiClient(server, account) {
  return createApiClient(server, (await signInWithPassword(server, account).expect(200)).body);
}

export async function readServerWrites(server, account) {
  return (await connectApiClient(server, account)).pullAllWrites();
}

export async function storeServerWrites(server, account, writes) {
  await (await connectApiClient(server, account)).pushAllWrites(writes.map(getWriteContent));
}

/** Creates an account whose test `kitchen` has a `fridge`, and a `device` that has pulled it. */
export async function setUpDevice(server, deviceOptions) {
  const account = await createAccount(server);
  const { kitchenId, ownerUserId } = account;
  const kitchen = createTestKitchen({
    kitchenId,
    ownerUserId,
    createdAt: '2024-01-01T09:00:00.000Z',
  });
  const fridge = kitchen.addEquipment();
  await storeServerWrites(server, account, kitchen.writes);
  return { account, kitchen, fridge, device: await connectDevice(server, account, deviceOptions) };
}

export function saveReadings(device, equipment, length, extraFields) {
  const fields = { ...getReadingFields(equipment, 3), ...extraFields };
  return device.services.recordWriter.saveWrites((context) =>
    Array.from({ length }, () => buildCreateWrite(context, 'temperatureReadings', fields)),
  );
}
