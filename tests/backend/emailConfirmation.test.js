import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import request from 'supertest';
import { createUniqueEmail, registerAccount, startTestServer } from '../support/testServer.js';
import {
  assertError,
  createApiClient,
  createPdf,
  refreshSession,
  requestSignInMail,
  signInWithLink,
  signInWithPassword,
  submitConfirmation,
} from './support/apiClient.js';

const REVOCATION_WARNING = /removes the current password/;

const server = await startTestServer();
after(server.stop);

async function openConfirmationPage({ email }) {
  const { link } = await server.mailServer.waitForMail(email, 'confirm-email');
  return (await fetch(link)).text();
}

async function registerConfirmedAccount() {
  const account = await registerAccount(server);
  await submitConfirmation(server, account);
  return account;
}

describe('/links/confirm-email', () => {
  test('shows a form in the language of the registration', async () => {
    const html = await openConfirmationPage(await registerAccount(server, { language: 'tr' }));
    assert.match(html, /<form method="post">.*E-postamı doğrula/s);
  });

  test('does not confirm on GET', async () => {
    const account = await registerAccount(server);
    await openConfirmationPage(account);
    assert.match((await requestSignInMail(server, account)).text, REVOCATION_WARNING);
  });

  test("confirms with the account's password", async () => {
    const page = await submitConfirmation(server, await registerAccount(server));
    assert.match(page.text, /Email confirmed/);
  });

  test('shows the form again after a wrong password', async () => {
    const { email } = await registerAccount(server);
    const page = await submitConfirmation(server, { email, password: 'wrong' });
    assert.match(page.text, /<form.*That password is not right/s);
  });

  test('does not confirm an account that someone else registered', async () => {
    const { email } = await registerAccount(server);
    await submitConfirmation(server, { email });
    assert.match((await requestSignInMail(server, { email })).text, REVOCATION_WARNING);
  });

  test('reports an email that a sign-in link has confirmed', async () => {
    const account = await registerAccount(server);
    await signInWithLink(server, account);
    assert.match(await openConfirmationPage(account), /Email confirmed/);
  });

  test('explains an unknown token', async () => {
    const page = await request(server.url).post('/links/confirm-email').send('token=a').expect(410);
    assert.match(page.text, /This link no longer works/);
  });
});

describe('a sign-in link for a never-confirmed account', async () => {
  const account = await registerAccount(server);
  const api = createApiClient(server, account);
  const ownerSession = await signInWithLink(server, account);

  test('revokes the password', async () => {
    assertError(await signInWithPassword(server, account), 401, 'invalid_credentials');
  });

  for (const [action, sendRequest] of [
    ['refreshing', () => refreshSession(server, account)],
    ['pulling', () => api.pullPage()],
    ['pushing', () => api.pushBatch([])],
    ['uploading', () => api.uploadFile(createPdf())],
    ['downloading', () => api.downloadFile('0'.repeat(64))],
    ['purchasing', () => api.purchasePlan('lite')],
    ['setting a password', () => api.changePassword('another password')],
    ['deleting the account', () => api.deleteAccount()],
  ]) {
    test(`stops the earlier session from ${action}`, async () => {
      assertError(await sendRequest(), 401, 'invalid_token');
    });
  }

  test('starts a session that can be refreshed', async () => {
    assert.equal((await refreshSession(server, ownerSession)).status, 200);
  });
});

test('the page of a sign-in link that predates the registration has the warning', async () => {
  const email = createUniqueEmail();
  const { link } = await requestSignInMail(server, { email });
  await registerAccount(server, { email });
  assert.match(await (await fetch(link)).text(), REVOCATION_WARNING);
});

describe('a sign-in link for a confirmed account', () => {
  test('opens a page without the warning', async () => {
    const { link } = await requestSignInMail(server, await registerConfirmedAccount());
    assert.doesNotMatch(await (await fetch(link)).text(), REVOCATION_WARNING);
  });

  test('comes without the warning', async () => {
    const mail = await requestSignInMail(server, await registerConfirmedAccount());
    assert.doesNotMatch(mail.text, REVOCATION_WARNING);
  });

  for (const [credential, sendRequest] of [
    ['password', signInWithPassword],
    ['refresh token', refreshSession],
  ]) {
    test(`keeps the ${credential}`, async () => {
      const account = await registerConfirmedAccount();
      await signInWithLink(server, account);
      assert.equal((await sendRequest(server, account)).status, 200);
    });
  }
});
