import { createAccountRoutes } from './accountRoutes.js';
import { kitchenRoutes } from './kitchenRoutes.js';
import { createErrorResponse } from './responses.js';

function createNetworkError(code) {
  return Object.assign(new Error(`request failed with code ${code}`), { code });
}

/**
 * An in-memory API for screen tests, reached by handing `httpAdapter` to the app. Set `faults` to
 * delay (`delayMs`), fail (`isOffline`) or refuse (`getResponse(routeName, body)`, whose result
 * replaces the route's own).
 */
export function createMemoryServer() {
  const { routes: accountRoutes, sessionsByAccessToken, ...accounts } = createAccountRoutes();
  const routes = { ...accountRoutes, ...kitchenRoutes };
  const faults = { delayMs: 0, isOffline: false, getResponse: null };

  function routeRequest({ method, url, params, headers, data }) {
    const routeName = `${method.toUpperCase()} ${url.replace(/^\/files\/.+/, '/files/:fileKey')}`;
    const body = typeof data === 'string' ? JSON.parse(data) : data;
    const faultResponse = faults.getResponse?.(routeName, body);
    if (faultResponse) return faultResponse;

    const session = sessionsByAccessToken.get(headers.Authorization?.replace('Bearer ', ''));
    if (!session && !url.startsWith('/auth/')) return createErrorResponse(401, 'invalid_token');
    return routes[routeName]({ ...session, url, params, body });
  }

  async function sendRequest(config) {
    const { delayMs, isOffline } = faults;
    if (isOffline) throw createNetworkError('ERR_NETWORK');
    if (delayMs > 0)
      await new Promise((resolve) => setTimeout(resolve, Math.min(delayMs, config.timeout)));
    if (delayMs >= config.timeout) throw createNetworkError('ETIMEDOUT');

    const { status, headers = {}, data } = await routeRequest(config);
    const isBinary = config.responseType === 'arraybuffer';
    const response = { status, headers, data: isBinary ? data : JSON.stringify(data) };
    if (status >= 400)
      throw Object.assign(new Error(`request failed with status ${status}`), { response });
    return response;
  }

  return { ...accounts, faults, httpAdapter: sendRequest };
}
