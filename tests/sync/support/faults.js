// Interceptors for a device's `faults`.

export function dropRequest() {
  throw Object.assign(new Error('connection failed'), { code: 'ERR_NETWORK' });
}

export async function dropResponse(request, sendRequest) {
  await sendRequest();
  dropRequest();
}

export function timeOutRequest() {
  throw Object.assign(new Error('timeout exceeded'), { code: 'ETIMEDOUT' });
}

export function respondAsCaptivePortal() {
  return { status: 200, headers: { 'content-type': 'text/html' }, data: '<h1>Guest Wi-Fi</h1>' };
}

export function createStatusFault(status) {
  return () => {
    const data = JSON.stringify({ error: { code: `status_${status}`, message: 'injected' } });
    throw Object.assign(new Error(`status ${status}`), { response: { status, headers: {}, data } });
  };
}

/** Applies `fault` to one request to `route`, after `skipCount` of them have passed. */
export function injectRequestFault(device, route, fault, skipCount = 0) {
  let requestIndex = -1;
  device.faults.interceptRequest = (request, sendRequest) => {
    if (request.route !== route) return sendRequest();
    requestIndex += 1;
    return requestIndex === skipCount ? fault(request, sendRequest) : sendRequest();
  };
}

/** Fails a storage call. Bit `index % 8` of `keyMask` decides whether that key still changes. */
export async function failStorageCall({ method, args }, callStorage, keyMask = 0) {
  if (method === 'multiSet' || method === 'multiRemove') {
    await callStorage(args[0].filter((entry, index) => (keyMask >> (index % 8)) & 1));
  }
  throw new Error(`${method} failed`);
}

export function isStorageWrite({ method }) {
  return method === 'setItem' || method === 'multiSet';
}

/** Fails every storage write after the first `writeCount`. */
export function fillStorage(device, writeCount = 0) {
  let remainingCount = writeCount;
  device.faults.interceptStorageCall = (call, callStorage) => {
    if (!isStorageWrite(call)) return callStorage(...call.args);
    remainingCount -= 1;
    return remainingCount < 0 ? failStorageCall(call, callStorage) : callStorage(...call.args);
  };
}
