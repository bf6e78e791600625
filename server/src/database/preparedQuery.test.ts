import {sql} from 'kysely';
import {startTestServer, type TestServer} from '../../../dev/testing';
import {prepareQuery, type Placeholders} from './preparedQuery';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const selectDifference = prepareQuery(
  ({left, right}: Placeholders<{left: number; right: number}>) =>
    sql<{
      signedDifference: number;
    }>`select ${left}::integer - ${right} + ${100} as signed_difference`,
);

test("a prepared query binds values by name and reuses one statement on the transaction's connection", () =>
  server.database.transaction().execute(async transaction => {
    expect(await selectDifference(transaction, {left: 5, right: 3})).toEqual([
      {signedDifference: 102},
    ]);
    expect(await selectDifference(transaction, {right: 5, left: 3})).toEqual([
      {signedDifference: 98},
    ]);
    const {rows} =
      await sql`select generic_plans + custom_plans as call_count from pg_prepared_statements
      where statement like '%signed_difference'`.execute(transaction);
    expect(rows).toEqual([{callCount: 2}]);
  }));

test.each(['UTC', 'Asia/Kolkata'])(
  'timestamps are ISO instants in server time zone %s',
  timeZone =>
    server.database.transaction().execute(async transaction => {
      await sql`select set_config('timezone', ${timeZone}, true)`.execute(
        transaction,
      );
      const instants = ['', '.5', '.05', '.123', '.999999', '.000001'].map(
        fraction => `2026-12-31T23:59:59${fraction}Z`,
      );
      const {rows} =
        await sql`select unnest(${instants}::timestamptz[]) as instant`.execute(
          transaction,
        );
      expect(rows).toEqual(
        instants.map(instant => ({instant: new Date(instant).toISOString()})),
      );
    }),
);
