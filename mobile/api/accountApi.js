import { isSessionResponse } from './authApi.js';

/** Returns a client for a session that the device has not adopted. It never refreshes. */
export function createTokenClient(httpClient, accessToken) {
  const headers = { Authorization: `Bearer ${accessToken}` };
  return { sendRequest: (config) => httpClient.sendRequest({ ...config, headers }) };
}

export function putPassword(client, password) {
  return client.sendRequest({
    method: 'PUT',
    url: '/account/password',
    data: { password },
    isExpectedResponse: isSessionResponse,
  });
}

export function deleteAccount(client) {
  return client.sendRequest({
    method: 'DELETE',
    url: '/account',
    isExpectedResponse: ({ status }) => status === 204,
  });
}
