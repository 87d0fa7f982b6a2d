import { countMinutesBetween } from '@apronlog/domain';
import { createStore } from 'zustand/vanilla';
import { postMagicLinkRequest, postMagicLinkToken } from '../api/authApi.js';
import { createJsonStorage } from '../persistence/jsonStorage.js';

const STORAGE_KEY = 'signInLinks';
const SIGN_IN_URL_PATTERN = /\/sign-in\/?\?(?:[^#]*&)?token=([\w-]+)/;
// Longer than a link's lifetime, so that a late link is reported as expired by its own screen.
const REQUEST_LIFETIME_MINUTES = 60;
const MAX_HANDLED_LINK_COUNT = 10;
// Enough to recognize a token, and too little to redeem one.
const TOKEN_PREFIX_LENGTH = 8;

function getTokenPrefix(token) {
  return token.slice(0, TOKEN_PREFIX_LENGTH);
}

/** Holds the `token` of an opened sign-in link until a `SignInLinkHandler` takes it. */
export function createSignInLinkStore({ storage, httpClient, sessionStore, getNow }) {
  const json = createJsonStorage(storage, 'device/');
  const store = createStore(() => ({ token: null }));
  // Persisted, because the system may end the app while its user is in the mail app.
  let history = { request: null, handledPrefixes: [] };

  sessionStore.subscribe(({ session }, previousState) => {
    if (previousState.session && !session) store.setState({ token: null });
  });

  function updateHistory(changes) {
    history = { ...history, ...changes };
    return json.writeValue(STORAGE_KEY, history);
  }

  function markLinkHandled(token) {
    const prefixes = [...history.handledPrefixes, getTokenPrefix(token)];
    return updateHistory({ handledPrefixes: prefixes.slice(-MAX_HANDLED_LINK_COUNT) });
  }

  function queueUrl(url, { skipsHandledLink }) {
    const token = url?.match(SIGN_IN_URL_PATTERN)?.[1];
    if (!token) return;
    if (skipsHandledLink && history.handledPrefixes.includes(getTokenPrefix(token))) return;
    store.setState({ token });
  }

  return {
    ...store,
    markLinkHandled,

    /** After a reload, `initialUrl` is still the URL that first launched the app. */
    async loadLinks(initialUrl) {
      history = (await json.readValue(STORAGE_KEY)) ?? history;
      queueUrl(initialUrl, { skipsHandledLink: true });
    },

    /** Someone who is signed out and opens a used link must be told why it fails. */
    receiveUrl(url) {
      queueUrl(url, { skipsHandledLink: Boolean(sessionStore.getState().session) });
    },

    clearToken() {
      store.setState({ token: null });
    },

    /** Returns the `purpose` of the link that this device is waiting for, or null. */
    getRequestedPurpose() {
      const { request } = history;
      if (!request) return null;
      const ageMinutes = countMinutesBetween(request.requestedAt, getNow());
      return ageMinutes < REQUEST_LIFETIME_MINUTES ? request.purpose : null;
    },

    /** `purpose` is the name of the route that will redeem the link. */
    async requestLink({ email, language, purpose }) {
      // Saved first: a request that times out may still send its mail.
      await updateHistory({ request: { purpose, requestedAt: getNow() } });
      await postMagicLinkRequest(httpClient, { email, language });
    },

    /** Returns the session of the link's account, without signing the device in. */
    async redeemLink(token) {
      const session = await postMagicLinkToken(httpClient, token).catch(async (error) => {
        if (error.code === 'invalid_link') await markLinkHandled(token);
        throw error;
      });
      await markLinkHandled(token);
      await updateHistory({ request: null });
      return session;
    },
  };
}
