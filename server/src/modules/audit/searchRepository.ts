import {
  addCalendarDays,
  idSchema,
  type AuditEntry,
  type AuditFilter,
} from '@cartpenny/domain';
import {compact} from 'es-toolkit';
import {sql, type RawBuilder} from 'kysely';
import {selectDayStart} from '../../database/dayStart';
import type {Database} from '../../database/schema';

const UUID_PATTERN = '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$';

/** Resolves `search` to ids first, so that the planner can choose an index from their statistics. */
async function createSearchCondition(
  database: Database,
  search: string,
): Promise<RawBuilder<boolean>> {
  const text = search.toLowerCase();
  const user = await database
    .selectFrom('users')
    .select('id')
    .where('email', '=', text)
    .executeTakeFirst();
  const userId = user?.id ?? idSchema.safeParse(text).data ?? null;
  const {rows} = await sql<{id: string}>`
    select id from receipts where user_id = ${userId}
    union all select id from payouts where user_id = ${userId}
    union all select id from tickets where user_id = ${userId}`.execute(
    database,
  );
  const subjectIds = [userId ?? text, ...rows.map(({id}) => id)];
  return sql`(subject_id = any(${subjectIds}) or staff_user_id = ${userId})`;
}

/** Returns the query of the matching entries, newest first, after the entry with id `cursor`. */
export async function createEntryQuery(
  database: Database,
  {
    search,
    staffUserId,
    action,
    startDate,
    endDate,
    cursor,
  }: AuditFilter & {cursor?: number},
  timeZone: string,
  limit: number | null,
): Promise<RawBuilder<AuditEntry>> {
  const conditions = compact([
    sql`true`,
    search && (await createSearchCondition(database, search)),
    staffUserId && sql`staff_user_id = ${staffUserId}`,
    action && sql`action = ${action}`,
    startDate && sql`created_at >= ${selectDayStart(startDate, timeZone)}`,
    endDate &&
      sql`created_at < ${selectDayStart(addCalendarDays(endDate, 1), timeZone)}`,
    cursor &&
      sql`(created_at, id) < (select created_at, id from audit_entries where id = ${cursor})`,
  ]);
  return sql`
    select *,
      (select email from users where users.id = staff_user_id) as staff_email,
      (select email from users
        where users.id = case when subject_id ~ ${UUID_PATTERN} then subject_id::uuid end) as subject_email
    from audit_entries where ${sql.join(conditions, sql` and `)}
    order by created_at desc, id desc limit ${limit}`;
}

/** Steps through the index from one action to the next, instead of reading every entry. */
export async function listActions(database: Database): Promise<string[]> {
  const {rows} = await sql<{action: string}>`
    with recursive actions as (
      select min(action) as action from audit_entries
      union all
      select (select min(action) from audit_entries where action > actions.action) from actions where action is not null
    )
    select action from actions where action is not null`.execute(database);
  return rows.map(({action}) => action);
}
