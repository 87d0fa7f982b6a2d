import * as syncService from '../services/syncService.js';

export function createSyncController({ pool }) {
  return {
    async pushWrites(request, response) {
      const { session, input } = response.locals;
      const results = await syncService.pushWrites(pool, session, input.writes);
      response.json({ results });
    },

    async pullWrites(request, response) {
      const { session, input } = response.locals;
      response.json(await syncService.pullWrites(pool, session, input.since));
    },
  };
}
