import {createTestCredit, createTestUser} from '../../../dev/testing';
import {
  createAddEdit,
  createTestList,
  sendEdits,
} from '../../src/modules/lists/testing/listFactories';
import {PAYOUT_LOG_MESSAGE} from '../../src/modules/payouts/processingService';
import {requestTestPayout} from '../../src/modules/payouts/testing/requestTestPayout';
import {connectUser} from './testing/connectUser';
import {setUpCluster} from './testing/setUpCluster';
import {startListPoll} from './testing/startListPoll';
import {waitForSentPayout} from './testing/waitForSentPayout';

/** The number of codes that one client can request for one address. */
const CODE_REQUEST_LIMIT = 10;

const cluster = setUpCluster();
let emailCount = 0;

/** Uses up the first client's limit, and returns whether the second is then refused. A client is [process, X-Forwarded-For]. */
async function isLimitShared(firstClient, secondClient) {
  const email = `limited${++emailCount}@example.com`;
  const requestCode = ([{url}, forwardedFor]) =>
    fetch(`${url}/auth/code`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(forwardedFor && {'X-Forwarded-For': forwardedFor}),
      },
      body: JSON.stringify({email}),
    });
  const responses = await Promise.all(
    Array.from({length: CODE_REQUEST_LIMIT}, () => requestCode(firstClient)),
  );
  expect(responses.filter(({ok}) => !ok)).toEqual([]);
  return (await requestCode(secondClient)).status === 429;
}

test('two API processes and two workers share polls, rate limits and jobs', async () => {
  const {server} = cluster;
  const [firstApi, secondApi, ...workers] = await Promise.all(
    ['api', 'api', 'worker', 'worker'].map(role =>
      cluster.startProcess({PROCESS_ROLE: role}),
    ),
  );
  const user = await createTestUser(server);
  const listId = await createTestList(user);
  const poll = await startListPoll(server, secondApi, user, listId);
  await sendEdits(connectUser(user, firstApi), listId, [createAddEdit('Milk')]);
  // A poll that reaches its timeout returns its first, empty result.
  expect(JSON.stringify((await poll.response).items)).toContain('"Milk"');

  expect(await isLimitShared([firstApi], [secondApi])).toBe(true);

  await createTestCredit(server, user, 10_000);
  const payouts = await Promise.all(
    Array.from({length: 20}, (_value, index) =>
      requestTestPayout(
        connectUser(user, [firstApi, secondApi][index % 2]),
        500,
      ),
    ),
  );
  for (const payout of payouts) {
    await waitForSentPayout(user, payout);
  }
  expect(await Promise.all(workers.map(({stop}) => stop()))).toEqual([0, 0]);
  expect(
    workers
      .flatMap(({outputLines}) => outputLines)
      .filter(line => line.includes(PAYOUT_LOG_MESSAGE)),
  ).toHaveLength(20);
  expect(server.payPal.sumPaidCents(user.email)).toBe(10_000);
});

test('X-Forwarded-For is ignored unless its sender is in TRUSTED_PROXIES', async () => {
  const api = await cluster.startProcess({TRUSTED_PROXIES: '10.0.0.0/8'});
  expect(await isLimitShared([api, '192.0.2.1'], [api, '192.0.2.2'])).toBe(
    true,
  );
});

test('behind a proxy on loopback, a client is an IPv4 address or an IPv6 /64', async () => {
  const api = await cluster.startProcess();
  for (const [firstHeader, secondHeader, isShared] of [
    ['192.0.2.1', '192.0.2.2', false],
    ['198.51.100.1, 192.0.2.1', '198.51.100.2, 192.0.2.1', true],
    ['192.0.2.1:50001', '192.0.2.1:50002', true],
    ['192.0.2.1:50001', '192.0.2.2:50001', false],
    ['192.0.2.1', '::ffff:192.0.2.1', true],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
    ['2001:db8:0:1::1', '2001:DB8:0:1:ffff:ffff:ffff:ffff', true],
    ['2001:db8:0:1::1', '[2001:db8:0:1::2]:50001', true],
    ['2001:db8:0:1::1', '2001:db8:0:2::1', false],
    ['not-an-address', 'another-value', true],
  ]) {
    expect([
      firstHeader,
      secondHeader,
      await isLimitShared([api, firstHeader], [api, secondHeader]),
    ]).toEqual([firstHeader, secondHeader, isShared]);
  }
});
