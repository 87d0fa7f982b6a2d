import * as accountRepository from '../repositories/accountRepository.js';
import * as magicLinkRepository from '../repositories/magicLinkRepository.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { getNewTrialEnd } from './planService.js';
import { runInKitchenTransaction, startSession } from './sessionService.js';

/** Creates a user and a kitchen on trial. Returns undefined when `email` is taken. */
export function createAccount(database, { email, passwordHash }) {
  const trialEndsAt = getNewTrialEnd();
  return accountRepository.insertAccount(database, { email, passwordHash, trialEndsAt });
}

/**
 * Returns whether the email is now confirmed. The link proves access to the mailbox, and `password`
 * proves that the same person registered. Without it, one click by the mailbox's owner would make a
 * stranger's password permanent.
 */
export async function confirmEmail(pool, account, password) {
  if (account.isEmailConfirmed) return true;
  if (!(await verifyPassword(password, account.passwordHash))) return false;
  await accountRepository.markEmailConfirmed(pool, account.userId);
  return true;
}

/** Revokes every sign-in link and session, `session` included, and returns a new login body. */
export async function changePassword({ pool, jwtKey }, session, password) {
  const { userId } = session;
  const passwordHash = await hashPassword(password);
  return runInKitchenTransaction(pool, session, async (client) => {
    await magicLinkRepository.deleteUserSignInLinks(client, userId);
    const tokenVersion = await accountRepository.replaceCredentials(client, userId, passwordHash);
    return startSession(client, jwtKey, { ...session, tokenVersion });
  });
}

export async function deleteAccount(pool, session) {
  await runInKitchenTransaction(pool, session, async (client) => {
    await magicLinkRepository.deleteUserLinks(client, session.userId);
    await accountRepository.deleteAccount(client, session.userId);
  });
}
