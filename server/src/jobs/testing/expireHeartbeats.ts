import {sql} from 'kysely';
import type {Database} from '../../database/schema';

/** Makes every worker pool appear dead until its next heartbeat. */
export async function expireHeartbeats(database: Database): Promise<void> {
  await sql`update worker_heartbeats set heartbeat_at = 'epoch'`.execute(
    database,
  );
}
