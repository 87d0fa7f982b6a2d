import { createRecordSet, getKitchen, KITCHEN_DEFAULTS, MINUTES_PER_DAY } from '@apronlog/domain';
import { UnavailableError } from '../errors/httpErrors.js';
import * as accountRepository from '../repositories/accountRepository.js';
import * as magicLinkRepository from '../repositories/magicLinkRepository.js';
import * as writeRepository from '../repositories/writeRepository.js';
import { renderConfirmationMail, renderSignInMail } from '../views/linkMails.js';
import { createRandomToken, hashToken } from './tokens.js';

// The mails in `locales/` state these lifetimes.
const LIFETIME_MINUTES = { 'sign-in': 15, 'confirm-email': 7 * MINUTES_PER_DAY };

/** Stores a link for `purpose`, 'sign-in' or 'confirm-email', and returns its token. */
export async function createLink(database, purpose, email) {
  const token = createRandomToken();
  await magicLinkRepository.insertLink(database, {
    tokenHash: hashToken(token),
    purpose,
    email,
    lifetimeMinutes: LIFETIME_MINUTES[purpose],
  });
  return token;
}

export function findLinkEmail(database, purpose, token) {
  return magicLinkRepository.findLinkEmail(database, purpose, hashToken(token));
}

function isUnconfirmed(account) {
  return account?.isEmailConfirmed === false;
}

/** Returns `{ email, revokesPassword }`, or null when `token` is not a valid sign-in link. */
export async function findSignInLink(pool, token) {
  const email = await findLinkEmail(pool, 'sign-in', token);
  if (!email) return null;
  const account = await accountRepository.findAccount(pool, email);
  return { email, revokesPassword: isUnconfirmed(account) };
}

export function consumeSignInLink(client, token) {
  return magicLinkRepository.consumeLink(client, 'sign-in', hashToken(token));
}

export async function findConfirmationAccount(pool, token) {
  const email = await findLinkEmail(pool, 'confirm-email', token);
  return email && accountRepository.findAccount(pool, email);
}

async function getAccountLanguage(pool, account) {
  if (!account) return KITCHEN_DEFAULTS.locale;
  const recordIds = [account.kitchenId];
  const writes = await writeRepository.findRelatedWrites(pool, account.kitchenId, { recordIds });
  return getKitchen(createRecordSet(writes)).locale;
}

export async function sendSignInLink({ pool, mailer, publicUrl }, { email, language }) {
  const account = await accountRepository.findAccount(pool, email);
  const mail = renderSignInMail({
    publicUrl,
    token: await createLink(pool, 'sign-in', email),
    language: language ?? (await getAccountLanguage(pool, account)),
    revokesPassword: isUnconfirmed(account),
  });
  try {
    await mailer.sendMail({ to: email, ...mail });
  } catch (error) {
    throw new UnavailableError('mail_unavailable', 'the SMTP server did not take the mail', error);
  }
}

/** Returns before the mail is sent, so that the SMTP server cannot delay or fail a registration. */
export function sendConfirmationLink(
  { mailer, logger, publicUrl },
  { email, token, language = KITCHEN_DEFAULTS.locale },
) {
  mailer
    .sendMail({ to: email, ...renderConfirmationMail({ publicUrl, token, language }) })
    .catch((error) => logger.error({ err: error }, 'confirmation mail failed'));
}
