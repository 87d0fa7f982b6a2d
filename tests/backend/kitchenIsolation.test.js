import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { buildUpdateWrite, getWriteContent } from '@apronlog/domain';
import { startTestServer } from '../support/testServer.js';
import { assertError, createPdf, getIds, getOutcomes, setUpKitchen } from './support/apiClient.js';

const server = await startTestServer();
const other = await setUpKitchen(server);
const otherCook = other.kitchen.addStaff();
await other.api.pushAllWrites(other.kitchen.writes);
const otherFile = createPdf();
const { fileKey } = (await other.api.uploadFile(otherFile)).body;
const [otherKitchenWrite, , otherFridgeWrite] = other.setupWrites;
after(server.stop);

async function readOtherKitchen() {
  return {
    writes: await other.api.pullAllWrites(),
    plan: await other.api.getPlan(),
    file: (await other.api.downloadFile(fileKey).expect(200)).body,
  };
}

function buildCollidingWrite({ userId }) {
  const payload = { ...otherFridgeWrite.payload, name: 'Chest freezer', kind: 'freezer' };
  return { ...otherFridgeWrite, staffId: userId, payload };
}

test('a pull ignores a kitchenId in the query', async () => {
  const { api, setupWrites } = await setUpKitchen(server);
  const { body } = await api.pullPage().query({ kitchenId: other.account.kitchenId });
  assert.deepEqual(getIds(body.writes), getIds(setupWrites));
});

test("a write with another kitchen's write id and record id is stored separately", async () => {
  const { account, api } = await setUpKitchen(server);
  const write = buildCollidingWrite(account);
  await api.pushBatch([write]);
  assert.deepEqual(getWriteContent((await api.pullAllWrites()).at(-1)), write);
});

for (const [reference, buildWrite, expectedCode] of [
  [
    'equipment',
    ({ buildReading }) => buildReading({ equipmentId: other.fridge.id }),
    'unknown_equipment',
  ],
  ['staff', ({ buildReading }) => ({ ...buildReading(), staffId: otherCook.id }), 'unknown_staff'],
  [
    'write',
    ({ context }) => buildUpdateWrite(context, other.fridge, { name: 'A' }),
    'unknown_parent',
  ],
  ['id', ({ account }) => ({ ...otherKitchenWrite, staffId: account.userId }), 'invalid_write'],
]) {
  test(`a write cannot refer to another kitchen's ${reference}`, async () => {
    const own = await setUpKitchen(server);
    assert.deepEqual(getOutcomes(await own.api.pushBatch([buildWrite(own)])), [expectedCode]);
  });
}

test("another kitchen's file is not found", async () => {
  const { api } = await setUpKitchen(server);
  assertError(await api.downloadFile(fileKey), 404, 'not_found');
});

for (const [action, sendRequest] of [
  ['a colliding write', ({ api, account }) => api.pushAllWrites([buildCollidingWrite(account)])],
  ['a downgrade', ({ api }) => api.purchasePlan('lite').send(other.account).expect(200)],
  ['a password change', ({ api }) => api.changePassword().send(other.account).expect(200)],
  ['an account deletion', ({ api }) => api.deleteAccount().send(other.account).expect(204)],
]) {
  test(`${action} does not change another kitchen that has the same file`, async () => {
    const own = await setUpKitchen(server);
    await own.api.uploadFile(otherFile).expect(201);
    const expectedState = await readOtherKitchen();
    await sendRequest(own);
    assert.deepEqual(await readOtherKitchen(), expectedState);
  });
}
