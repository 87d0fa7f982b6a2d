import cron from 'node-cron';
import { deleteExpiredLinks } from '../repositories/magicLinkRepository.js';
import { deleteExpiredRefreshTokens } from '../repositories/refreshTokenRepository.js';

const HOURLY_SCHEDULE = '17 * * * *';

/** Returns the started node-cron task. Several processes can run it at the same time. */
export function scheduleTokenCleanup({ pool, logger }) {
  async function deleteExpiredTokens() {
    const refreshTokenCount = await deleteExpiredRefreshTokens(pool);
    const linkCount = await deleteExpiredLinks(pool);
    logger.info({ refreshTokenCount, linkCount }, 'deleted expired tokens');
  }
  return cron.schedule(HOURLY_SCHEDULE, deleteExpiredTokens, { logger, noOverlap: true });
}
