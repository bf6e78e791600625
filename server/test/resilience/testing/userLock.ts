import {sql} from 'kysely';
import {waitUntil, type TestServer} from '../../../../dev/testing';
import {lockUser} from '../../../src/modules/auth/userRepository';

/** Blocks the user's cash-outs and payout jobs until `action` ends. */
export function withUserLock<Result>(
  {database}: TestServer,
  user: {id: string},
  action: () => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async transaction => {
    await lockUser(transaction, user.id);
    return action();
  });
}

export async function waitForBlockedQuery({database}: TestServer) {
  await waitUntil(async () => {
    const {rows} = await sql`
      select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`.execute(
      database,
    );
    return rows.length > 0;
  });
}
