import {sql} from 'kysely';
import {
  createTestApi,
  waitUntil,
  type TestServer,
  type TestUser,
} from '../../../../dev/testing';
import type {ServerProcess} from '../../../../dev/testing/processes';
import {CHANNEL_NAME} from '../../../src/database/changeFeed';

/** Starts a long poll on `apiProcess`, and resolves once a process listens for changes. */
export async function startListPoll(
  {database}: TestServer,
  apiProcess: ServerProcess,
  user: TestUser,
  listId: string,
) {
  const params = {listId};
  const {
    list: {revision},
  } = await user.api.lists.getChanges({params, query: {}});
  const response = createTestApi(apiProcess, user.token).lists.getChanges({
    params,
    query: {since: revision, timeoutSeconds: 25},
  });
  await waitUntil(async () => {
    const {rows} = await sql`
      select from pg_stat_activity
      where datname = current_database() and query = ${`listen ${CHANNEL_NAME}`} and state = 'idle'`.execute(
      database,
    );
    return rows.length > 0;
  });
  return {revision, response};
}
