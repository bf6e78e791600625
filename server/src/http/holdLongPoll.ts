import type {ServerContext} from '../context';
import {getSessionTopic} from '../database/changeFeed';
import type {SessionUser} from '../modules/auth';
import type {ConcurrencyLimit} from '../security/ConcurrencyLimiter';

/** The app holds up to three. Those that it abandoned on a weak signal count until they time out. */
export const SESSION_POLL_LIMIT: ConcurrencyLimit = {
  name: 'open polls per session',
  maxCount: 20,
};
const USER_POLL_LIMIT: ConcurrencyLimit = {
  name: 'open polls per user',
  maxCount: 100,
};

interface LongPoll {
  user: SessionUser;
  runHandler(hooks: {onIdle(): void}): Promise<unknown>;
  /** Rejects if the request's session has ended. */
  authorize(): Promise<unknown>;
  /** Makes the handler stop waiting. */
  abort(): void;
}

/** A request is a long poll if its query or body has a positive `timeoutSeconds`. */
export function isLongPoll(input: unknown): boolean {
  return Object(input).timeoutSeconds > 0;
}

/** Runs a waiting handler within the poll limits. A session that ends meanwhile receives its 401 in place of the result. */
export function holdLongPoll(
  {changeFeed, concurrencyLimiter}: ServerContext,
  {user, runHandler, authorize, abort}: LongPoll,
): Promise<unknown> {
  return concurrencyLimiter.runWithinLimits(
    [
      [SESSION_POLL_LIMIT, user.tokenHash],
      [USER_POLL_LIMIT, user.id],
    ],
    async () => {
      const unsubscribe = changeFeed.subscribe(getSessionTopic(user.id), () =>
        authorize().catch(abort),
      );
      let isIdle = false;
      try {
        return await runHandler({onIdle: () => (isIdle = true)});
      } finally {
        unsubscribe();
        if (!isIdle) {
          await authorize();
        }
      }
    },
  );
}
