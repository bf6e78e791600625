import {DAY_MS} from '@cartpenny/domain';
import {createTestApi, createTestUser} from '../../../../dev/testing';
import {connectUser} from '../../../test/resilience/testing/connectUser';
import {setUpCluster} from '../../../test/resilience/testing/setUpCluster';
import {startListPoll} from '../../../test/resilience/testing/startListPoll';
import {runPeriodicJob} from '../../jobs/testing/runPeriodicJob';
import {
  createAddEdit,
  createTestList,
  sendEdits,
} from '../lists/testing/listFactories';
import {
  createTestTicket,
  sendTestReply,
} from '../tickets/testing/ticketFactories';

const cluster = setUpCluster();

const expectEndReason = (request, reason) =>
  expect(request).rejects.toMatchObject({
    status: 401,
    code: 'unauthenticated',
    details: {reason},
  });

test('an unknown token counts as expired', async () => {
  await expectEndReason(
    createTestApi(cluster.server, 'unknown').auth.getCurrentUser(),
    'expired',
  );
});

test('a session that expired a year ago still learns of a revocation and then of a deletion', async () => {
  const {server} = cluster;
  const oldDevice = await createTestUser(server);
  await server.advanceClock(460 * DAY_MS);
  await expectEndReason(oldDevice.api.auth.getCurrentUser(), 'expired');
  await runPeriodicJob(server.context, 'delete_expired_credentials');
  const signIn = () => createTestUser(server, {email: oldDevice.email});

  await (await signIn()).api.auth.signOut();
  await (await createTestUser(server)).api.auth.signOutEverywhere();
  await expectEndReason(oldDevice.api.auth.getCurrentUser(), 'expired');
  await (await signIn()).api.auth.signOutEverywhere();
  await expectEndReason(oldDevice.api.auth.getCurrentUser(), 'revoked');

  const newDevice = await signIn();
  await newDevice.api.accounts.deleteAccount();
  await signIn();
  for (const {api} of [oldDevice, newDevice]) {
    await expectEndReason(api.auth.getCurrentUser(), 'deleted');
  }
});

test('polls held by another process deliver nothing after a revocation', async () => {
  const {server} = cluster;
  const apiProcess = await cluster.startProcess({PROCESS_ROLE: 'api'});
  const user = await createTestUser(server);
  const agent = await createTestUser(server, {role: 'support'});
  const listId = await createTestList(user, {members: [agent]});
  const ticket = await createTestTicket(user.api);
  const feedRefusal = expectEndReason(
    connectUser(user, apiProcess).api.notifications.readFeed({
      query: {timeoutSeconds: 20},
    }),
    'revoked',
  );
  const {response} = await startListPoll(server, apiProcess, user, listId);
  const listRefusal = expectEndReason(response, 'revoked');

  await user.api.auth.signOutEverywhere();
  await sendEdits(agent, listId, [createAddEdit('Milk')]);
  await sendTestReply(agent, ticket.id);
  await Promise.all([feedRefusal, listRefusal]);
});
