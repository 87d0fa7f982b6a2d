import { randomUUID } from 'node:crypto';
import { addMinutes, MINUTES_PER_DAY, normalizeEmail, TRIAL_DAY_COUNT } from '@apronlog/domain';
import { createErrorResponse } from './responses.js';

const ACCESS_TOKEN_LIFETIME_SECONDS = 900;
const RECENT_SIGN_IN_MS = 900_000;

/** The accounts of the in-memory server, and the routes that create and end their sessions. */
export function createAccountRoutes() {
  const accountsByEmail = new Map();
  const sessionsByRefreshToken = new Map();
  const sessionsByAccessToken = new Map();
  const magicLinks = [];

  /** Creates an account. `fields` may set its `userId`, `kitchenId`, `writes` and `entitlement`. */
  function addAccount({ email, ...fields }) {
    const trialEndsAt = addMinutes(new Date().toISOString(), TRIAL_DAY_COUNT * MINUTES_PER_DAY);
    const account = {
      email: normalizeEmail(email),
      userId: randomUUID(),
      kitchenId: randomUUID(),
      entitlement: { plan: 'trial', trialEndsAt },
      writes: [],
      files: new Map(),
      ...fields,
    };
    accountsByEmail.set(account.email, account);
    return account;
  }

  function issueTokens(session) {
    const claims = { exp: Math.floor(Date.now() / 1000) + ACCESS_TOKEN_LIFETIME_SECONDS };
    const accessToken = `header.${btoa(JSON.stringify(claims))}.${randomUUID()}`;
    sessionsByAccessToken.set(accessToken, session);
    const { userId, kitchenId } = session.account;
    return { accessToken, refreshToken: session.refreshToken, userId, kitchenId };
  }

  function createSession(account) {
    const session = { account, refreshToken: randomUUID(), signedInAtMs: Date.now() };
    sessionsByRefreshToken.set(session.refreshToken, session);
    return issueTokens(session);
  }

  function revokeSessions() {
    sessionsByRefreshToken.clear();
    sessionsByAccessToken.clear();
  }

  function requireRecentSignIn(handleRequest) {
    return (request) =>
      Date.now() - request.signedInAtMs > RECENT_SIGN_IN_MS
        ? createErrorResponse(403, 'recent_sign_in_required')
        : handleRequest(request);
  }

  const routes = {
    'POST /auth/register'({ body: { email, password } }) {
      if (accountsByEmail.has(normalizeEmail(email)))
        return createErrorResponse(409, 'email_taken');
      return { status: 201, data: createSession(addAccount({ email, password })) };
    },
    'POST /auth/login'({ body: { email, password } }) {
      const account = accountsByEmail.get(normalizeEmail(email));
      if (account?.password !== password) return createErrorResponse(401, 'invalid_credentials');
      return { status: 200, data: createSession(account) };
    },
    'POST /auth/magic-link'({ body: { email, language } }) {
      magicLinks.push({
        email: normalizeEmail(email),
        language,
        token: randomUUID(),
        isUsed: false,
      });
      return { status: 202 };
    },
    'POST /auth/magic-link/verify'({ body }) {
      const link = magicLinks.find(({ token, isUsed }) => token === body.token && !isUsed);
      if (!link) return createErrorResponse(401, 'invalid_link');
      link.isUsed = true;
      return {
        status: 200,
        data: createSession(accountsByEmail.get(link.email) ?? addAccount({ email: link.email })),
      };
    },
    'POST /auth/refresh'({ body }) {
      const session = sessionsByRefreshToken.get(body.refreshToken);
      return session
        ? { status: 200, data: issueTokens(session) }
        : createErrorResponse(401, 'invalid_token');
    },
    'POST /auth/logout'({ body }) {
      sessionsByRefreshToken.delete(body.refreshToken);
      return { status: 204 };
    },
    'PUT /account/password': requireRecentSignIn(({ account, body }) => {
      account.password = body.password;
      revokeSessions();
      return { status: 200, data: createSession(account) };
    }),
    'DELETE /account': requireRecentSignIn(({ account }) => {
      accountsByEmail.delete(account.email);
      revokeSessions();
      return { status: 204 };
    }),
  };

  return {
    routes,
    accountsByEmail,
    sessionsByAccessToken,
    sessionsByRefreshToken,
    magicLinks,
    addAccount,
    createSession,
    revokeSessions,
  };
}
