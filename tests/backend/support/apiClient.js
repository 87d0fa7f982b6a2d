import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import {
  buildCreateWrite,
  getWriteContent,
  MAX_BATCH_WRITE_COUNT,
  splitIntoChunks,
} from '@apronlog/domain';
import request from 'supertest';
import { createTestKitchen } from '../../support/testKitchen.js';
import { registerAccount } from '../../support/testServer.js';

export function assertError({ status, body }, expectedStatus, expectedCode) {
  assert.deepEqual([status, body.error?.code], [expectedStatus, expectedCode]);
}

export function getIds(writes) {
  return writes.map(({ id }) => id);
}

/** Maps a push response to 'accepted' or the error code, for each write. */
export function getOutcomes({ body }) {
  return body.results.map(({ status, error }) => error?.code ?? status);
}

export function createPdf(byteCount = 100) {
  const bytes = Buffer.alloc(byteCount, ' ');
  bytes.write(`%PDF-1.7\n% ${randomUUID()}`);
  return bytes;
}

export function getFileKey(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

export function postJson(server, path, body) {
  return request(server.url).post(path).send(body);
}

export function signInWithPassword(server, { email, password }) {
  return postJson(server, '/auth/login', { email, password });
}

export function refreshSession(server, { refreshToken }) {
  return postJson(server, '/auth/refresh', { refreshToken });
}

export function redeemLink(server, { token }) {
  return postJson(server, '/auth/magic-link/verify', { token });
}

export async function requestSignInMail(server, { email, language }) {
  await postJson(server, '/auth/magic-link', { email, language }).expect(202);
  return server.mailServer.waitForMail(email, 'sign-in');
}

export async function signInWithLink(server, { email }) {
  const mail = await requestSignInMail(server, { email });
  return (await redeemLink(server, mail).expect(200)).body;
}

export async function submitConfirmation(server, { email, password }) {
  const { token } = await server.mailServer.waitForMail(email, 'confirm-email');
  return request(server.url).post('/links/confirm-email').type('form').send({ token, password });
}

/** Wraps the authenticated routes of the API at `server.url`. */
export function createApiClient(server, { accessToken }) {
  const agent = request.agent(server.url).auth(accessToken, { type: 'bearer' });
  const pushBatch = (writes) => agent.post('/sync').send({ writes });
  const pullPage = (since) => agent.get('/sync').query({ since });

  async function pullAllWrites(since) {
    const { body } = await pullPage(since).expect(200);
    return body.hasMore ? [...body.writes, ...(await pullAllWrites(body.cursor))] : body.writes;
  }

  async function pushAllWrites(writes, batchSize = MAX_BATCH_WRITE_COUNT) {
    for (const batch of splitIntoChunks(writes, batchSize)) {
      const response = await pushBatch(batch).expect(200);
      assert.deepEqual([...new Set(getOutcomes(response))], ['accepted']);
    }
  }

  return {
    agent,
    pushBatch,
    pushAllWrites,
    pullPage,
    pullAllWrites,
    getCursor: async () => (await pullPage().expect(200)).body.cursor,
    getPlan: async () => (await pullPage().expect(200)).body.entitlement.plan,
    uploadFile: (bytes) => agent.post('/files').attach('file', bytes, 'certificate.pdf'),
    downloadFile: (fileKey) => agent.get(`/files/${fileKey}`),
    changePassword: (password) => agent.put('/account/password').send({ password }),
    deleteAccount: () => agent.delete('/account'),
    purchasePlan: (plan) =>
      agent.post('/billing/purchases').send({ receipt: `dev-receipt:${plan}` }),
  };
}

export async function registerApiClient(server) {
  return createApiClient(server, await registerAccount(server));
}

/** Registers an account and pushes three `setupWrites`: the kitchen, its owner and a fridge. */
export async function setUpKitchen(server, kitchenFields) {
  const account = await registerAccount(server);
  const api = createApiClient(server, account);
  const { kitchenId, userId: ownerUserId } = account;
  const kitchen = createTestKitchen({ kitchenId, ownerUserId, ...kitchenFields });
  const fridge = kitchen.addEquipment();
  const setupWrites = kitchen.writes.map(getWriteContent);
  await api.pushAllWrites(setupWrites);

  const context = kitchen.createContext();
  const readingFields = { equipmentId: fridge.id, valueC: 3.5, inRange: true, source: 'manual' };
  const buildReading = (fields) =>
    buildCreateWrite(context, 'temperatureReadings', { ...readingFields, ...fields });
  const buildReadings = (length, fields) => Array.from({ length }, () => buildReading(fields));

  return { account, api, kitchen, context, fridge, setupWrites, buildReading, buildReadings };
}
