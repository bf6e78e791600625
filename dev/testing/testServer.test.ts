import pg from 'pg';
import {startTestServer} from './testServer';

test('a failure after connecting closes the pool and drops the database', async () => {
  let context;
  await expect(
    startTestServer({
      async prepare(preparedContext) {
        context = preparedContext;
        throw new Error('prepare failed');
      },
    }),
  ).rejects.toThrow('prepare failed');

  const {DATABASE_URL, PUBLIC_URL} = context.config;
  expect(context.pool.ended).toBe(true);
  await expect(fetch(PUBLIC_URL)).rejects.toThrow('fetch failed');
  await expect(new pg.Client(DATABASE_URL).connect()).rejects.toThrow(
    'does not exist',
  );
});
