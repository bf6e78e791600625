import {sql} from 'kysely';
import {startTestServer, type TestServer} from '../../../dev/testing';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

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
