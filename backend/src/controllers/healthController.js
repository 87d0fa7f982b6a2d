import { pingDatabase } from '../database/pool.js';
import { UnavailableError } from '../errors/httpErrors.js';

export function createHealthController({ pool }) {
  return {
    async checkHealth(request, response) {
      try {
        await pingDatabase(pool);
      } catch (error) {
        throw new UnavailableError('database_unavailable', 'PostgreSQL did not answer', error);
      }
      response.json({ status: 'ok' });
    },
  };
}
