import { runInTransaction } from '../database/pool.js';
import { AuthenticationError, StateConflictError } from '../errors/httpErrors.js';
import * as accountRepository from '../repositories/accountRepository.js';
import { createAccount } from './accountService.js';
import * as linkService from './linkService.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { startSession } from './sessionService.js';

export async function registerAccount(dependencies, { email, password, language }) {
  const { pool, jwtKey } = dependencies;
  const passwordHash = await hashPassword(password);
  const { loginBody, token } = await runInTransaction(pool, async (client) => {
    const account = await createAccount(client, { email, passwordHash });
    if (!account) throw new StateConflictError('email_taken', `email ${email} has an account`);
    return {
      loginBody: await startSession(client, jwtKey, account),
      token: await linkService.createLink(client, 'confirm-email', email),
    };
  });
  linkService.sendConfirmationLink(dependencies, { email, token, language });
  return loginBody;
}

export async function signInWithPassword({ pool, jwtKey }, { email, password }) {
  const account = await accountRepository.findAccount(pool, email);
  if (!(await verifyPassword(password, account?.passwordHash))) {
    throw new AuthenticationError('invalid_credentials', 'email and password match no account');
  }
  return startSession(pool, jwtKey, account);
}

function assertLinkValid(email) {
  if (!email) throw new AuthenticationError('invalid_link', 'token is unknown, used or expired');
}

/** Redeems a sign-in link, and creates the account if its email is new. */
export function signInWithLink({ pool, jwtKey }, token) {
  return runInTransaction(pool, async (client) => {
    const email = await linkService.findLinkEmail(client, 'sign-in', token);
    assertLinkValid(email);
    await createAccount(client, { email, passwordHash: null });
    // Account deletion also locks the kitchen before its links, so the two cannot deadlock.
    const account = await accountRepository.lockAccount(client, email);
    assertLinkValid(await linkService.consumeSignInLink(client, token));

    const wasUnconfirmed = await accountRepository.markEmailConfirmed(client, account.userId);
    if (!wasUnconfirmed) return startSession(client, jwtKey, account);

    // Someone else may have registered this address, and must not keep their access.
    const tokenVersion = await accountRepository.replaceCredentials(client, account.userId, null);
    return startSession(client, jwtKey, { ...account, tokenVersion });
  });
}
