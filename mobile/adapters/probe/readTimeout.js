import { AppError } from '../../errors/AppError.js';

const READ_TIMEOUT_MS = 10_000;

export function startReadTimeout(operation, deviceId) {
  const timer = setTimeout(() => {
    const message = `deviceId ${deviceId} sent no value within ${READ_TIMEOUT_MS} ms`;
    operation.fail(new AppError('probe_timeout', message));
  }, READ_TIMEOUT_MS);
  operation.addCleanup(() => clearTimeout(timer));
}
