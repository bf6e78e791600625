import {sql, type Expression} from 'kysely';
import {
  createTestUser,
  startTestServer,
  type TestServer,
} from '../../../dev/testing';
import {
  createAddEdit,
  createTestList,
  sendEdits,
} from '../modules/lists/testing/listFactories';
import {prepareQuery} from './prepareQuery';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const selectDifference = prepareQuery(
  (database, left: Expression<number>, right: Expression<number>) =>
    database.selectNoFrom(
      sql`${100}::integer - ${right} + ${left}`.as('signedDifference'),
    ),
);

test("a prepared query binds each call's values and reuses one statement of the connection", () =>
  server.database.transaction().execute(async transaction => {
    expect(await selectDifference(transaction, 5, 3)).toEqual([
      {signedDifference: 102},
    ]);
    expect(await selectDifference(transaction, 3, 5)).toEqual([
      {signedDifference: 98},
    ]);
    const {rows} = await sql`
      select generic_plans + custom_plans as call_count from pg_prepared_statements
      where statement like '%signed_difference%'`.execute(transaction);
    expect(rows).toEqual([{callCount: 2}]);
  }));

test("a running process still syncs lists after a newer one's migration adds columns", async () => {
  const owner = await createTestUser(server);
  const member = await createTestUser(server);
  const listId = await createTestList(owner, {members: [member]});
  async function addItem(text: string) {
    await sendEdits(member, listId, [createAddEdit(text)]);
    const {items} = await owner.api.lists.getChanges({
      params: {listId},
      query: {},
    });
    return items.map(item => item.text);
  }

  expect(await addItem('Milk')).toEqual(['Milk']);
  const {rows} = await sql<{name: string}>`
    select tablename as name from pg_tables where schemaname = 'public'`.execute(
    server.database,
  );
  for (const {name} of rows) {
    await sql`alter table ${sql.table(name)} add new_column text`.execute(
      server.database,
    );
  }
  expect(await addItem('Eggs')).toEqual(['Milk', 'Eggs']);
});
