import {DAY_MS, type StaffRole} from '@cartpenny/domain';
import type {ServerContext} from '../../../server/src/context';
import type {StoredUser} from '../../../server/src/modules/auth';

export interface HistoryContext extends ServerContext {
  staff: Record<StaffRole, StoredUser>;
}

/** Returns a context whose clock stands `ageDays` earlier, so that the server's own services write the past. */
export function createPastContext<Context extends ServerContext>(
  context: Context,
  ageDays: number,
): Context {
  const instant = new Date(context.clock.now().getTime() - ageDays * DAY_MS);
  return {...context, clock: {now: () => instant}};
}
