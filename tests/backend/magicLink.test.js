import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import request from 'supertest';
import {
  createUniqueEmail,
  registerAccount,
  startTestServer,
  TEST_MAIL_FROM,
} from '../support/testServer.js';
import {
  assertError,
  createApiClient,
  postJson,
  redeemLink,
  requestSignInMail,
  setUpKitchen,
  signInWithLink,
} from './support/apiClient.js';

const server = await startTestServer();
after(server.stop);

function requestNewOwnerMail(fields) {
  return requestSignInMail(server, { email: createUniqueEmail(), ...fields });
}

function openLink({ link }) {
  return request(server.url).get(link.pathname + link.search);
}

describe('POST /auth/magic-link', () => {
  test('sends from the configured address', async () => {
    assert.equal((await requestNewOwnerMail()).from, TEST_MAIL_FROM);
  });

  test('writes in English to an email without an account', async () => {
    assert.equal((await requestNewOwnerMail()).subject, 'Sign in to Apronlog');
  });

  for (const [description, language, expectedSubject] of [
    ["the kitchen's language", undefined, 'Apronlog’a giriş yapın'],
    ["the requested language, whatever the kitchen's", 'en', 'Sign in to Apronlog'],
  ]) {
    test(`writes in ${description}`, async () => {
      const { account } = await setUpKitchen(server, { locale: 'tr' });
      const mail = await requestSignInMail(server, { email: account.email, language });
      assert.equal(mail.subject, expectedSubject);
    });
  }

  test('reports a mail that the SMTP server rejects', async () => {
    const email = createUniqueEmail();
    server.mailServer.rejectMailTo(email);
    assertError(await postJson(server, '/auth/magic-link', { email }), 503, 'mail_unavailable');
  });
});

describe('GET /links/sign-in', () => {
  test('links to the app', async () => {
    const mail = await requestNewOwnerMail();
    assert.ok(
      (await openLink(mail)).text.includes(`href="apronlog://sign-in?token=${mail.token}"`),
    );
  });

  test('does not redeem the link', async () => {
    const mail = await requestNewOwnerMail();
    await openLink(mail).expect(200);
    assert.equal((await redeemLink(server, mail)).status, 200);
  });

  test("uses the mail's language", async () => {
    const page = await openLink(await requestNewOwnerMail({ language: 'tr' }));
    assert.match(page.text, /Apronlog’u aç/);
  });

  test('shows the email as text', async () => {
    const page = await openLink(await requestNewOwnerMail({ email: 'fish&amp@example.test' }));
    assert.match(page.text, /fish&#38;amp@example\.test/);
  });

  for (const query of ['', 'token=unknown', 'token=a&token=b', 'token=a&language=__proto__']) {
    test(`explains that the link with the query "${query}" does not work`, async () => {
      const page = await request(server.url).get(`/links/sign-in?${query}`).expect(410);
      assert.match(page.text, /This link no longer works/);
    });
  }
});

describe('POST /auth/magic-link/verify', () => {
  test('creates the account of a new email', async () => {
    const session = await signInWithLink(server, { email: createUniqueEmail() });
    assert.equal(await createApiClient(server, session).getPlan(), 'trial');
  });

  test('signs in to an existing kitchen', async () => {
    const account = await registerAccount(server);
    assert.equal((await signInWithLink(server, account)).kitchenId, account.kitchenId);
  });

  test('refuses a used link', async () => {
    const mail = await requestNewOwnerMail();
    await redeemLink(server, mail).expect(200);
    assertError(await redeemLink(server, mail), 401, 'invalid_link');
  });

  test('lets one of three simultaneous requests redeem a link', async () => {
    const mail = await requestNewOwnerMail();
    const responses = await Promise.all(Array.from({ length: 3 }, () => redeemLink(server, mail)));
    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 401, 401]);
  });

  for (const [age, expectedStatus] of [
    ['14 minutes', 200],
    ['15 minutes', 401],
  ]) {
    test(`answers ${expectedStatus} for a link that is ${age} old`, async () => {
      const mail = await requestNewOwnerMail();
      await server.pool.query(
        'UPDATE magic_links SET expires_at = expires_at - $2::interval WHERE email = $1',
        [mail.to, age],
      );
      assert.equal((await redeemLink(server, mail)).status, expectedStatus);
    });
  }

  test('refuses the token of a confirmation link', async () => {
    const { email } = await registerAccount(server);
    const mail = await server.mailServer.waitForMail(email, 'confirm-email');
    assertError(await redeemLink(server, mail), 401, 'invalid_link');
  });
});
