import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { countTrialDaysLeft } from '@apronlog/domain';
import {
  createUniqueEmail,
  registerAccount,
  startTestServer,
  TEST_PASSWORD,
} from '../support/testServer.js';
import {
  assertError,
  postJson,
  registerApiClient,
  signInWithLink,
  signInWithPassword,
} from './support/apiClient.js';

const server = await startTestServer();
after(server.stop);

function postRegistration(fields) {
  const body = { email: createUniqueEmail(), password: TEST_PASSWORD, ...fields };
  return postJson(server, '/auth/register', body);
}

describe('POST /auth/register', () => {
  test('answers with a login body', async () => {
    const { body } = await postRegistration().expect(201);
    assert.deepEqual(Object.keys(body), ['accessToken', 'refreshToken', 'userId', 'kitchenId']);
  });

  test('starts a 30-day trial', async () => {
    const api = await registerApiClient(server);
    const { entitlement, serverTime } = (await api.pullPage()).body;
    assert.deepEqual(
      [entitlement.plan, countTrialDaysLeft(entitlement, serverTime)],
      ['trial', 30],
    );
  });

  test('refuses a taken email in another letter case', async () => {
    const { email } = await registerAccount(server);
    assertError(await postRegistration({ email: ` ${email.toUpperCase()} ` }), 409, 'email_taken');
  });

  test('creates one account for two simultaneous requests', async () => {
    const email = createUniqueEmail();
    const responses = await Promise.all([postRegistration({ email }), postRegistration({ email })]);
    assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409]);
  });

  test('succeeds when the SMTP server rejects the mail', async () => {
    const email = createUniqueEmail();
    server.mailServer.rejectMailTo(email);
    assert.equal((await postRegistration({ email })).status, 201);
  });

  for (const [description, fields] of [
    ['a password of 8 characters', { password: 'a'.repeat(8) }],
    ['a password of 72 bytes', { password: 'ş'.repeat(36) }],
    ['an email with an apostrophe and a tag', { email: "o'neil+cafe@mail.example.test" }],
  ]) {
    test(`accepts ${description}`, async () => {
      assert.equal((await postRegistration(fields)).status, 201);
    });
  }

  for (const [description, fields, expectedMessage] of [
    [
      'a password of 7 characters',
      { password: 'a'.repeat(7) },
      '"password" must be >= 8 characters',
    ],
    ['a password of 4 emoji', { password: '🍕'.repeat(4) }, '"password" must be >= 8 characters'],
    [
      'a password of 73 bytes',
      { password: `a${'ş'.repeat(36)}` },
      '"password" must be <= 72 UTF-8 bytes',
    ],
    ['a blank email', { email: '  ' }, '"email" is required'],
    ['an email without a domain', { email: 'elif@' }, '"email" must be an email address'],
    [
      'a list of emails',
      { email: 'a@example.test,b@example.test' },
      '"email" must be an email address',
    ],
    [
      'an email with a header',
      { email: 'a@example.test\r\nBcc: b@example.test' },
      '"email" must be an email address',
    ],
    [
      'an oversized email',
      { email: `${'a'.repeat(250)}@example.test` },
      '"email" must be <= 254 UTF-8 bytes',
    ],
    ['an unknown language', { language: 'de' }, '"language" must be one of [en, tr]'],
  ]) {
    test(`refuses ${description}`, async () => {
      const { body } = await postRegistration(fields).expect(400);
      assert.deepEqual(body.error, { code: 'invalid_request', message: expectedMessage });
    });
  }
});

describe('POST /auth/login', () => {
  for (const [description, email, typedEmail] of [
    ['as registered', 'sam@example.test', 'sam@example.test'],
    ['with capitals and spaces', 'elif@example.test', ' ELIF@Example.test '],
    ['with a Turkish capital İ', 'ismail@example.test', 'İsmail@example.test'],
  ]) {
    test(`signs in with the email typed ${description}`, async () => {
      const account = await registerAccount(server, { email });
      const { body } = await signInWithPassword(server, { ...account, email: typedEmail });
      assert.deepEqual([body.userId, body.kitchenId], [account.userId, account.kitchenId]);
    });
  }

  test('refuses a wrong password', async () => {
    const { email } = await registerAccount(server);
    const response = await signInWithPassword(server, { email, password: 'wrong' });
    assertError(response, 401, 'invalid_credentials');
  });

  test('refuses a password that only starts with the 72 stored bytes', async () => {
    const { email, password } = await registerAccount(server, { password: 'a'.repeat(72) });
    const response = await signInWithPassword(server, { email, password: `${password}b` });
    assertError(response, 401, 'invalid_credentials');
  });

  test('refuses an unknown email', async () => {
    const credentials = { email: createUniqueEmail(), password: TEST_PASSWORD };
    assertError(await signInWithPassword(server, credentials), 401, 'invalid_credentials');
  });

  test('refuses an account that has no password', async () => {
    const credentials = { email: createUniqueEmail(), password: TEST_PASSWORD };
    await signInWithLink(server, credentials);
    assertError(await signInWithPassword(server, credentials), 401, 'invalid_credentials');
  });
});
