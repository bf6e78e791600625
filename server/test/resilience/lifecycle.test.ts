import {sql} from 'kysely';
import {
  createTestApi,
  createTestCredit,
  createTestUser,
  waitUntil,
} from '../../../dev/testing';
import {createTestList} from '../../src/modules/lists/testing/listFactories';
import {requestTestPayout} from '../../src/modules/payouts/testing/requestTestPayout';
import {connectUser} from './testing/connectUser';
import {setUpCluster} from './testing/setUpCluster';
import {startListPoll} from './testing/startListPoll';
import {waitForBlockedQuery, withUserLock} from './testing/userLock';

const cluster = setUpCluster();

test('missing and weak settings stop start-up and are named without their values', async () => {
  const error = await cluster
    .startProcess({HMAC_SECRET: 'weak-secret-value', SMTP_URL: undefined})
    .catch(rejection => rejection);
  expect(error.message).toMatch(
    /code 1: Invalid configuration\. HMAC_SECRET: .+; SMTP_URL: must be set$/,
  );
  expect(error.message).not.toContain('weak-secret-value');
});

test('responses carry security headers and a logged request id, and only the metrics port has metrics', async () => {
  const {url, metricsUrl, outputLines} = await cluster.startProcess();
  for (const [path, status] of [
    ['/health', 200],
    ['/ready', 200],
    ['/rewards', 401],
    ['/metrics', 404],
  ]) {
    const response = await fetch(url + path);
    expect(response.status).toBe(status);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-security-policy': expect.stringContaining("default-src 'self'"),
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
    });
    expect(response.headers.has('x-powered-by')).toBe(false);
    const logLine = await waitUntil(() =>
      outputLines.find(line =>
        line.includes(`"requestId":"${response.headers.get('x-request-id')}"`),
      ),
    );
    expect(JSON.parse(logLine)).toMatchObject({method: 'GET', status});
  }

  const metrics = await (await fetch(`${metricsUrl}/metrics`)).text();
  expect(metrics).toContain(
    'cartpenny_http_request_duration_seconds_count{method="GET",route="/rewards",status="401"} 1',
  );
  expect(metrics).toMatch(/^cartpenny_payouts_needing_staff 0$/m);
  expect(metrics).not.toMatch(/^cartpenny_\w+ Nan$/im);
});

test('a statement that outlasts STATEMENT_TIMEOUT_MS gives a 503 and changes nothing', async () => {
  const apiProcess = await cluster.startProcess({
    PROCESS_ROLE: 'api',
    STATEMENT_TIMEOUT_MS: '300',
  });
  const user = await createTestUser(cluster.server);
  await createTestCredit(cluster.server, user, 500);
  await expect(
    withUserLock(cluster.server, user, () =>
      requestTestPayout(connectUser(user, apiProcess), 500),
    ),
  ).rejects.toMatchObject({status: 503, code: 'database_unavailable'});
  expect((await user.api.rewards.getBalance()).availableCents).toBe(500);
});

test('SIGTERM answers long polls, finishes requests in progress and exits with 0', async () => {
  const {server} = cluster;
  const serverProcess = await cluster.startProcess();
  const user = await createTestUser(server);
  await createTestCredit(server, user, 500);
  const listId = await createTestList(user);
  const poll = await startListPoll(server, serverProcess, user, listId);

  const {payoutResponse} = await withUserLock(
    cluster.server,
    user,
    async () => {
      const response = requestTestPayout(connectUser(user, serverProcess), 500);
      await waitForBlockedQuery(server);
      void serverProcess.stop('SIGTERM');
      // The poll's timeout exceeds the grace period, after which both requests would be cut.
      expect((await poll.response).list.revision).toBe(poll.revision);
      return {payoutResponse: response};
    },
  );

  expect((await payoutResponse).status).toBe('requested');
  expect(await serverProcess.exitCode).toBe(0);
});

test('create-staff makes the first admin, who signs in with an e-mailed code', async () => {
  const {server} = cluster;
  const email = 'first.admin@example.com';
  expect(await cluster.runCommand('create-staff', email, 'admin')).toEqual({
    exitCode: 0,
    output: `Roles of ${email}: admin`,
  });
  const {auth} = createTestApi(server);
  await auth.requestCode({body: {email}});
  const {user} = await auth.verifyCode({
    body: {email, code: server.mailbox.getLatestCode(email)},
  });
  expect(user.staffRoles).toEqual(['admin']);
});

test('revoke-staff fails for a mistyped address', async () => {
  expect(
    await cluster.runCommand('revoke-staff', 'typo@example.com', 'admin'),
  ).toEqual({
    exitCode: 1,
    output: expect.stringContaining(
      'No account has the address typo@example.com',
    ),
  });
});

test('verify-ledger exits with 1 and names a payout that disagrees with its debit', async () => {
  const {server} = cluster;
  const user = await createTestUser(server);
  await createTestCredit(server, user, 900);
  const {id} = await requestTestPayout(user, 500);
  expect((await cluster.runCommand('verify-ledger')).exitCode).toBe(0);

  await sql`update payouts set amount_cents = 501 where id = ${id}`.execute(
    server.database,
  );
  expect(await cluster.runCommand('verify-ledger')).toEqual({
    exitCode: 1,
    output: expect.stringMatching(`FAILED .+ ${id}`),
  });
});
