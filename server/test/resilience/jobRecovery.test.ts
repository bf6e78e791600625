import {sql} from 'kysely';
import {createTestUser, waitUntil} from '../../../dev/testing';
import {startDatabaseProxy} from '../../../dev/testing/processes';
import {expireHeartbeats} from '../../src/jobs/testing/expireHeartbeats';
import {runPeriodicJob} from '../../src/jobs/testing/runPeriodicJob';
import {
  createTestTicket,
  sendTestReply,
} from '../../src/modules/tickets/testing/ticketFactories';
import {setUpCluster} from './testing/setUpCluster';
import {waitForBlockedQuery} from './testing/userLock';

const cluster = setUpCluster();
let ticket;

beforeEach(async () => {
  const agent = await createTestUser(cluster.server, {role: 'support'});
  ticket = await createTestTicket(agent.api);
  await sendTestReply(agent, ticket.id);
});

const waitForPoolCount = expectedCount =>
  waitUntil(async () => {
    const {rows} = await sql`select from worker_heartbeats`.execute(
      cluster.server.database,
    );
    return rows.length >= expectedCount;
  });

async function expectReplyAfterHeartbeatTimeout() {
  const {context, database, mailbox, runJobs} = cluster.server;
  const countRecoveredReplies = async () => {
    await runPeriodicJob(context, 'unlock_abandoned_jobs');
    await runJobs();
    return mailbox.listMessages(ticket.contactEmail).length;
  };
  expect(await countRecoveredReplies()).toBe(0);
  await expireHeartbeats(database);
  expect(await countRecoveredReplies()).toBe(1);
}

test('a job whose worker is killed runs again', async () => {
  const {server} = cluster;
  await server.database.transaction().execute(async transaction => {
    await sql`lock table ticket_messages`.execute(transaction);
    const worker = await cluster.startProcess({PROCESS_ROLE: 'worker'});
    await Promise.all([waitForBlockedQuery(server), waitForPoolCount(1)]);
    await worker.stop('SIGKILL');
  });
  await expectReplyAfterHeartbeatTimeout();
});

test('a worker that loses the reply to a poll replaces its pool, so that the locked job runs', async () => {
  const proxy = await startDatabaseProxy(
    cluster.server.environment.DATABASE_URL,
  );
  proxy.lostReplyText = ticket.id;
  try {
    const worker = await cluster.startProcess({
      PROCESS_ROLE: 'worker',
      DATABASE_URL: proxy.databaseUrl,
    });
    await waitForPoolCount(2);
    expect(await worker.stop()).toBe(0);
  } finally {
    await proxy.stop();
  }
  await expectReplyAfterHeartbeatTimeout();
});
