import {randomUUID} from 'node:crypto';
import {
  createTestCredit,
  createTestUser,
  waitUntil,
} from '../../../dev/testing';
import {startDatabaseProxy} from '../../../dev/testing/processes';
import {runPeriodicJob} from '../../src/jobs/testing/runPeriodicJob';
import {
  createAddEdit,
  createTestList,
  sendEdits,
} from '../../src/modules/lists/testing/listFactories';
import {requestTestPayout} from '../../src/modules/payouts/testing/requestTestPayout';
import {connectUser} from './testing/connectUser';
import {setUpCluster} from './testing/setUpCluster';
import {startListPoll} from './testing/startListPoll';
import {waitForBlockedQuery, withUserLock} from './testing/userLock';
import {waitForSentPayout} from './testing/waitForSentPayout';

const cluster = setUpCluster();
let proxy;
let user;

beforeEach(async () => {
  proxy = await startDatabaseProxy(cluster.server.environment.DATABASE_URL);
  user = await createTestUser(cluster.server);
  await createTestCredit(cluster.server, user, 1200);
});
afterEach(() => proxy.stop());

function startOutage() {
  proxy.behavior = 'refusing';
  proxy.resetConnections();
}

test('a process that loses the database during a job reports it, then resumes jobs and polls', async () => {
  const {server} = cluster;
  const listId = await createTestList(user);
  const payout = await requestTestPayout(user, 500);
  const serverProcess = await withUserLock(server, user, async () => {
    const startedProcess = await cluster.startProcess({
      DATABASE_URL: proxy.databaseUrl,
    });
    // The first poll opens the LISTEN connection that the outage cuts.
    await connectUser(user, startedProcess).api.notifications.readFeed({
      query: {timeoutSeconds: 0.01},
    });
    await waitForBlockedQuery(server);
    startOutage();
    return startedProcess;
  });
  const {url, metricsUrl, outputLines} = serverProcess;
  await waitUntil(() =>
    outputLines.some(line => line.includes('restarting the job runner failed')),
  );
  expect((await fetch(`${url}/health`)).status).toBe(200);
  expect((await fetch(`${url}/ready`)).status).toBe(503);
  expect((await fetch(`${metricsUrl}/metrics`)).status).toBe(200);
  await expect(
    connectUser(user, serverProcess).api.rewards.getBalance(),
  ).rejects.toMatchObject({status: 503, code: 'database_unavailable'});

  proxy.behavior = 'normal';
  const poll = await startListPoll(server, serverProcess, user, listId);
  await sendEdits(user, listId, [createAddEdit('Milk')]);
  expect((await poll.response).items).toHaveLength(1);
  await waitForSentPayout(user, await requestTestPayout(user, 600));
  // The interrupted job stays locked, so its payout waits for the recovery job of the next minute.
  await runPeriodicJob(server.context, 'resume_overdue_payouts');
  await waitForSentPayout(user, payout);
  expect(server.payPal.sumPaidCents(user.email)).toBe(1100);
  expect(await serverProcess.stop()).toBe(0);
});

test.each(['lose_request', 'lose_reply'])(
  'a cash-out whose COMMIT meets %s gives a 503, and its retry debits once',
  async commitFault => {
    const apiProcess = await cluster.startProcess({
      PROCESS_ROLE: 'api',
      DATABASE_URL: proxy.databaseUrl,
    });
    const idempotencyKey = randomUUID();
    const sendRequest = () =>
      requestTestPayout(connectUser(user, apiProcess), 500, {idempotencyKey});
    const getAvailableCents = async () =>
      (await user.api.rewards.getBalance()).availableCents;

    proxy.commitFaults = [commitFault];
    await expect(sendRequest()).rejects.toMatchObject({status: 503});
    expect(await getAvailableCents()).toBe(
      commitFault === 'lose_reply' ? 700 : 1200,
    );
    await sendRequest();
    expect(await getAvailableCents()).toBe(700);
  },
);

test('an unreachable database stops start-up and names DATABASE_URL', async () => {
  startOutage();
  await expect(
    cluster.startProcess({DATABASE_URL: proxy.databaseUrl}),
  ).rejects.toThrow(/code 1: No PostgreSQL server answered .+ DATABASE_URL/);
});
