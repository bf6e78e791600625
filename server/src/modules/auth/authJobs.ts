import type {JobHandler} from '../../jobs/job';
import {deleteIdleSessions} from './sessionRepository';
import {SESSION_IDLE_TIMEOUT_MS} from './sessionService';
import {deleteExpiredCodes} from './signInCodeRepository';

export const authJobHandlers: JobHandler[] = [
  {
    name: 'delete_expired_credentials',
    schedule: '7 * * * *',
    async run({database, clock, rateLimiter}) {
      const now = clock.now();
      await deleteExpiredCodes(database, now);
      await deleteIdleSessions(
        database,
        new Date(now.getTime() - SESSION_IDLE_TIMEOUT_MS),
      );
      await rateLimiter.deleteExpiredCounters();
    },
  },
];
