import { AxiosError, getAdapter } from 'axios';

import { sendXhrRequest } from '@/adapters/httpAdapter';
import { createHttpClient, REQUEST_TIMEOUT_MS } from '@/api/httpClient';

jest.mock('axios', () => ({ ...jest.requireActual('axios'), getAdapter: jest.fn() }));
jest.useFakeTimers();

test.each([
  [REQUEST_TIMEOUT_MS - 1, 'unreachable'],
  [REQUEST_TIMEOUT_MS, 'timeout'],
])('reports a network error after %d ms as %s', async (elapsedMs, expectedCode) => {
  getAdapter.mockReturnValue(async () => {
    jest.advanceTimersByTime(elapsedMs);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  });
  const client = createHttpClient({
    apiUrl: 'https://api.example.com',
    httpAdapter: sendXhrRequest,
  });

  const request = client.sendRequest({ url: '/sync' });

  await expect(request).rejects.toMatchObject({ code: expectedCode });
});
