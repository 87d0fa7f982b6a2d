export function isSessionResponse({ data }) {
  return Boolean(data?.accessToken && data.refreshToken && data.kitchenId);
}

function requestSession(client, url, data) {
  return client.sendRequest({ method: 'POST', url, data, isExpectedResponse: isSessionResponse });
}

export function postRegistration(client, { email, password, language }) {
  return requestSession(client, '/auth/register', { email, password, language });
}

export function postLogin(client, { email, password }) {
  return requestSession(client, '/auth/login', { email, password });
}

export function postMagicLinkToken(client, token) {
  return requestSession(client, '/auth/magic-link/verify', { token });
}

export function postRefreshToken(client, refreshToken) {
  return requestSession(client, '/auth/refresh', { refreshToken });
}

export function postMagicLinkRequest(client, { email, language }) {
  return client.sendRequest({
    method: 'POST',
    url: '/auth/magic-link',
    data: { email, language },
    isExpectedResponse: ({ status }) => status === 202,
  });
}

export function postLogout(client, refreshToken) {
  return client.sendRequest({
    method: 'POST',
    url: '/auth/logout',
    data: { refreshToken },
    isExpectedResponse: ({ status }) => status === 204,
  });
}
