import {explainConnectionError} from '../../server/src/database/connection';
import {startHttpServer} from '../../server/src/http/startHttpServer';
import {createDatabaseIfMissing} from './databaseSetup';

test('a missing server gets one line that names its address', async () => {
  const closedServer = await startHttpServer(() => {});
  await closedServer.stop();
  const {host} = new URL(closedServer.url);
  await expect(
    createDatabaseIfMissing(`postgres://${host}/cartpenny_dev`),
  ).rejects.toThrow(
    `No PostgreSQL server answered at ${host} (ECONNREFUSED): start it, or set DATABASE_URL in .env.`,
  );
});

test.each([
  [
    {code: '28000', message: 'role "dana" does not exist'},
    'createuser --createdb dana',
  ],
  [
    {code: '28P01', message: 'authentication failed'},
    'valid password for role "dana"',
  ],
  [
    {
      message:
        'SASL: SCRAM-SERVER-FIRST-MESSAGE: client password must be a string',
    },
    'valid password for role "dana"',
  ],
  [{code: '3D000', message: 'database "shop" does not exist'}, 'createdb shop'],
])('%j is explained without the password', (error, expectedAdvice) => {
  const {message} = explainConnectionError(
    error,
    'postgres://dana:s3cret@localhost/shop',
  );
  expect(message).toContain(expectedAdvice);
  expect(message).not.toMatch(/s3cret|\n/);
});
