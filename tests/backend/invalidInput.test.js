import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import fc from 'fast-check';
import { startTestServer, TEST_PASSWORD } from '../support/testServer.js';
import { assertError, getOutcomes, setUpKitchen } from './support/apiClient.js';

const server = await startTestServer();
const { api, buildReading } = await setUpKitchen(server);
after(server.stop);

const CREDENTIALS = { email: 'nobody@example.test', password: TEST_PASSWORD };
const JSON_ROUTES = [
  ['post', '/auth/register', CREDENTIALS],
  ['post', '/auth/login', CREDENTIALS],
  ['post', '/auth/magic-link', { email: CREDENTIALS.email }],
  ['post', '/auth/magic-link/verify', { token: 'token' }],
  ['post', '/auth/refresh', { refreshToken: 'token' }],
  ['post', '/auth/logout', { refreshToken: 'token' }],
  ['put', '/account/password', { password: TEST_PASSWORD }],
  ['post', '/billing/purchases', { receipt: 'dev-receipt:pro' }],
  ['post', '/sync', { writes: [] }],
];
const DEEP_JSON = `${'{"a":'.repeat(15_000)}1${'}'.repeat(15_000)}`;

const unstorableCharacter = fc.constantFrom('\0', '\uD800', '\uDFFF');
const jsonObject = fc.dictionary(
  fc.oneof(fc.string(), fc.constantFrom('__proto__', 'toString', 'length')),
  fc.jsonValue(),
);
const bytes = fc.uint8Array({ minLength: 1, maxLength: 200, size: 'max' }).map(Buffer.from);
const percentEncodedText = bytes.map((buffer) => buffer.toString('hex').replace(/../g, '%$&'));

function assertRefusal({ status, body }) {
  assert.match(`${status} ${body.error?.code ?? ''}`, /^4\d\d [a-z_]+$/);
}

function assertProperty(arbitrary, assertValue, numRuns = 40) {
  return fc.assert(fc.asyncProperty(arbitrary, assertValue), { seed: 20270107, numRuns });
}

function assertRefusals(arbitrary, sendRequest) {
  return assertProperty(arbitrary, async (value) => assertRefusal(await sendRequest(value)));
}

/** Generates copies of `object` with one field replaced by `createArbitrary(fieldValue)`. */
function replaceOneField(object, createArbitrary) {
  return fc
    .constantFrom(...Object.keys(object))
    .chain((field) =>
      createArbitrary(object[field]).map((value) => ({ ...object, [field]: value })),
    );
}

function createInvalidValue(validValue) {
  return fc.oneof(
    unstorableCharacter.map((character) => character + validValue),
    fc.constantFrom(undefined, null, true, ''),
    fc.integer(),
    jsonObject,
  );
}

function nestInPrototypeKey(object) {
  return { ['__proto__']: object };
}

for (const [method, path, validBody] of JSON_ROUTES) {
  describe(`${method.toUpperCase()} ${path}`, () => {
    const validJson = JSON.stringify(validBody);
    const sendText = (text, headers = {}) =>
      api.agent[method](path).type('json').set(headers).send(text);

    test('refuses a generated invalid field', () =>
      assertRefusals(replaceOneField(validBody, createInvalidValue), (body) =>
        sendText(JSON.stringify(body)),
      ));

    test('refuses a generated body', () =>
      assertRefusals(fc.oneof(fc.json(), fc.string({ unit: 'binary' })), sendText));

    for (const [description, text, headers] of [
      ['no body', undefined],
      ['truncated JSON', validJson.slice(0, -1)],
      ['deep nesting', `{"${Object.keys(validBody)[0]}":${DEEP_JSON}}`],
      ['fields under __proto__', JSON.stringify(nestInPrototypeKey(validBody))],
      ['a text content type', validJson, { 'Content-Type': 'text/plain' }],
      ['a malformed content type', validJson, { 'Content-Type': ';;' }],
      ['an unknown charset', validJson, { 'Content-Type': 'application/json; charset=utf-99' }],
      ['an unknown encoding', validJson, { 'Content-Encoding': 'zip' }],
      ['corrupt gzip', validJson, { 'Content-Encoding': 'gzip' }],
    ]) {
      test(`refuses ${description}`, async () => assertRefusal(await sendText(text, headers)));
    }
  });
}

describe('a write', () => {
  const write = buildReading();
  const createAnyValue = (value) => fc.oneof(createInvalidValue(value), fc.jsonValue());

  test('with a generated field never fails its batch', () => {
    const payloads = replaceOneField({ ...write.payload, note: '', extra: '' }, createAnyValue);
    const writes = fc.oneof(
      replaceOneField(write, createAnyValue),
      payloads.map((payload) => ({ ...buildReading(), payload })),
    );
    return assertProperty(fc.array(writes, { minLength: 30 }), async (batch) => {
      const response = await api.pushBatch([...batch, buildReading()]).expect(200);
      assert.equal(getOutcomes(response).at(-1), 'accepted');
    });
  });

  for (const [description, json] of [
    ['deep nesting', JSON.stringify(buildReading({ extra: 'DEEP' })).replace('"DEEP"', DEEP_JSON)],
    ['its fields under __proto__', JSON.stringify(nestInPrototypeKey(write))],
    [
      'its payload under __proto__',
      JSON.stringify({ ...write, payload: nestInPrototypeKey(write.payload) }),
    ],
  ]) {
    test(`with ${description} is rejected`, async () => {
      const response = await api.agent.post('/sync').type('json').send(`{"writes":[${json}]}`);
      assert.deepEqual(getOutcomes(response), ['invalid_write']);
    });
  }
});

describe('POST /files', () => {
  const MULTIPART_BODY =
    '--boundary\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.7\r\n--boundary--';
  const sendMultipart = (text, type = 'multipart/form-data; boundary=boundary') =>
    api.agent.post('/files').type(type).send(text);

  test('accepts the multipart body that the other cases corrupt', async () => {
    assert.equal((await sendMultipart(MULTIPART_BODY)).status, 201);
  });

  test('refuses a truncated multipart body', () =>
    assertRefusals(fc.nat(MULTIPART_BODY.length - 1), (length) =>
      sendMultipart(MULTIPART_BODY.slice(0, length)),
    ));

  test('refuses a corrupt container', () => {
    const signature = fc.constantFrom(
      'PK\x03\x04',
      '\x1F\x8B\x08',
      '\x1A\x45\xDF\xA3',
      'II*\0',
      'ID3',
    );
    return assertRefusals(fc.tuple(signature, bytes), ([header, content]) =>
      api.uploadFile(Buffer.concat([Buffer.from(header, 'latin1'), content])),
    );
  });

  for (const [description, text, type] of [
    ['a missing boundary', MULTIPART_BODY, 'multipart/form-data'],
    ['a JSON body', '{"file":"a"}', 'application/json'],
    ['a NUL in a part header', MULTIPART_BODY.replace('a.pdf', '\0')],
    ['a field named __proto__', MULTIPART_BODY.replace('"file"', '"__proto__"')],
    ['two files', `${MULTIPART_BODY.replace('--boundary--', '')}${MULTIPART_BODY}`],
  ]) {
    test(`refuses ${description}`, async () => {
      assertError(await sendMultipart(text, type), 400, 'invalid_request');
    });
  }
});

test('a form with too many fields gets an error that names the cause', async () => {
  const response = await api.agent.post('/links/confirm-email').send('a=1&'.repeat(1001));
  assert.equal(response.body.error.message, 'too many parameters');
});

describe('generated text', () => {
  for (const prefix of ['/', '/files/', '/sync?since=', '/sync?since=a&since=']) {
    test(`after GET ${prefix} is refused`, () =>
      assertRefusals(percentEncodedText, (text) => api.agent.get(prefix + text)));
  }

  test('as the sequence of a cursor is refused', () =>
    assertRefusals(
      fc.oneof(fc.bigInt(), fc.integer({ min: 1, max: 999_999_999 })).filter(Boolean),
      (sequence) => api.pullPage(Buffer.from(`${sequence}/T`).toString('base64url')),
    ));

  test('as the access token of DELETE /account is refused', () =>
    assertRefusals(fc.tuple(fc.json(), fc.json(), bytes), (parts) => {
      const token = parts.map((part) => Buffer.from(part).toString('base64url')).join('.');
      return api.deleteAccount().auth(token, { type: 'bearer' });
    }));

  for (const [route, sendFields] of [
    ['GET /links/sign-in', (fields) => api.agent.get(`/links/sign-in?${fields}`)],
    ['GET /links/confirm-email', (fields) => api.agent.get(`/links/confirm-email?${fields}`)],
    ['POST /links/confirm-email', (fields) => api.agent.post('/links/confirm-email').send(fields)],
  ]) {
    test(`in the fields of ${route} gets the expired page`, () =>
      assertProperty(percentEncodedText, async (text) => {
        const response = await sendFields(`token=${text}&language=${text}&password=${text}`);
        assert.equal(response.status, 410);
      }));
  }
});
