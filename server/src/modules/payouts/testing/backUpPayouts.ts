import {sql} from 'kysely';
import type {Database} from '../../../database/schema';

/** Copies the payouts and the ledger. The returned function puts the copy back, as a restore would. */
export async function backUpPayouts(
  database: Database,
): Promise<() => Promise<unknown>> {
  await sql`
    create table backup_payouts as table payouts;
    create table backup_entries as table reward_entries`.execute(database);
  return () =>
    sql`
      delete from reward_entries;
      delete from payouts;
      insert into payouts table backup_payouts;
      insert into reward_entries overriding system value table backup_entries;
      drop table backup_payouts, backup_entries;
      select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`.execute(
      database,
    );
}
