import axios from 'axios';
import { ApiError } from './ApiError.js';

export const REQUEST_TIMEOUT_MS = 10_000;

// The axios error is not kept as the cause: its config holds tokens and passwords.
function convertToApiError({ code, message, response }) {
  if (!response) return new ApiError(code === 'ETIMEDOUT' ? 'timeout' : 'unreachable', message);
  const { status, data } = response;
  return new ApiError(data?.error?.code ?? 'server_error', data?.error?.message ?? message, status);
}

export function createHttpClient({ apiUrl, httpAdapter }) {
  const instance = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  /**
   * Sends an axios `config` and returns the response body. A captive portal answers any request
   * with 200, so `isExpectedResponse(response)` must recognize the API's own answer.
   */
  async function sendRequest({ isExpectedResponse, ...config }) {
    const response = await instance.request(config).catch((error) => {
      throw convertToApiError(error);
    });
    if (!isExpectedResponse(response)) {
      throw new ApiError('unreachable', `${config.url} returned a response that is not the API's`);
    }
    return response.data;
  }

  return { sendRequest };
}
