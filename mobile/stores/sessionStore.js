import { jwtDecode } from 'jwt-decode';
import { createStore } from 'zustand/vanilla';
import { ApiError } from '../api/ApiError.js';
import { postLogout, postRefreshToken } from '../api/authApi.js';

const SESSION_KEY = 'session';
const REFRESH_MARGIN_MS = 60_000;

/**
 * Holds the owner's `session`: `{ accessToken, refreshToken, userId, kitchenId }`, or null.
 * `isSessionRevoked` is true when the server, not the owner, ended the last session.
 */
export function createSessionStore({ httpClient, secureStore, getNow }) {
  const store = createStore(() => ({ session: null, isSessionRevoked: false }));
  const { getState, setState } = store;
  let runningRefresh = null;

  async function saveSession(session) {
    await secureStore.setItem(SESSION_KEY, JSON.stringify(session));
    setState({ session, isSessionRevoked: false });
  }

  async function clearSession({ isSessionRevoked }) {
    await secureStore.removeItem(SESSION_KEY);
    setState({ session: null, isSessionRevoked });
  }

  function isCurrentRefreshToken(refreshToken) {
    return getState().session?.refreshToken === refreshToken;
  }

  // The refresh token is not rotated, so the new access token is needed in memory only.
  async function requestAccessToken({ refreshToken }) {
    try {
      const { accessToken } = await postRefreshToken(httpClient, refreshToken);
      if (isCurrentRefreshToken(refreshToken))
        setState({ session: { ...getState().session, accessToken } });
    } catch (error) {
      if (error.status === 401 && isCurrentRefreshToken(refreshToken)) {
        await clearSession({ isSessionRevoked: true });
      }
      throw error;
    } finally {
      runningRefresh = null;
    }
  }

  function isExpiring({ accessToken }) {
    return jwtDecode(accessToken).exp * 1000 - Date.parse(getNow()) < REFRESH_MARGIN_MS;
  }

  /** Returns an HTTP client that authenticates as `kitchenId` and never as another account. */
  function createKitchenClient(kitchenId) {
    function getSession() {
      const { session } = getState();
      if (session?.kitchenId === kitchenId) return session;
      throw new ApiError('signed_out', `no session exists for kitchenId ${kitchenId}`);
    }

    function refreshSession() {
      runningRefresh ??= requestAccessToken(getSession());
      return runningRefresh;
    }

    function sendWithToken(config) {
      const headers = { ...config.headers, Authorization: `Bearer ${getSession().accessToken}` };
      return httpClient.sendRequest({ ...config, headers });
    }

    async function sendRequest(config) {
      if (isExpiring(getSession())) await refreshSession();
      try {
        return await sendWithToken(config);
      } catch (error) {
        if (error.status !== 401) throw error;
        await refreshSession();
        return sendWithToken(config);
      }
    }

    return { sendRequest };
  }

  return {
    ...store,
    saveSession,
    createKitchenClient,

    async loadSession() {
      setState({ session: JSON.parse(await secureStore.getItem(SESSION_KEY)) });
    },

    async endSession() {
      const { refreshToken } = getState().session;
      await clearSession({ isSessionRevoked: false });
      // Signing out must work offline. The device has deleted the only copy of the refresh token,
      // so one that the server could not revoke expires unused.
      await Promise.allSettled([postLogout(httpClient, refreshToken)]);
    },
  };
}
