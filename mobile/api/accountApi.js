import { isSessionResponse } from './authApi.js';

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
