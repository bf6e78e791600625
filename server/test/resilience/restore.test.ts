import {sql} from 'kysely';
import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {createTestCredit, createTestUser} from '../../../dev/testing';
import {runPeriodicJob} from '../../src/jobs/testing/runPeriodicJob';
import {requestTestPayout} from '../../src/modules/payouts/testing/requestTestPayout';
import {expectValidLedger} from '../../src/modules/ledger/testing/expectValidLedger';
import {setUpCluster} from './testing/setUpCluster';
import {waitForSentPayout} from './testing/waitForSentPayout';

const cluster = setUpCluster();

async function reconcileWithLog(logText) {
  const {MEDIA_DIRECTORY} = cluster.server.environment;
  const logPath = path.join(MEDIA_DIRECTORY, 'worker.log');
  await writeFile(logPath, logText);
  return cluster.runCommand('reconcile-payouts', logPath);
}

test('after a restore, reconcile-payouts keeps money that was paid since the backup out of the balance', async () => {
  const {server} = cluster;
  const {database, payPal} = server;
  const user = await createTestUser(server);
  const admin = await createTestUser(server, {role: 'admin'});
  await createTestCredit(server, user, 2000);
  const queuedPayout = await requestTestPayout(user, 500);
  await sql`
    create table backup_payouts as table payouts;
    create table backup_entries as table reward_entries`.execute(database);

  const laterPayout = await requestTestPayout(user, 700);
  const worker = await cluster.startProcess({PROCESS_ROLE: 'worker'});
  await waitForSentPayout(user, queuedPayout);
  await waitForSentPayout(user, laterPayout);
  await worker.stop();
  await sql`
    delete from reward_entries;
    delete from payouts;
    insert into payouts table backup_payouts;
    insert into reward_entries overriding system value table backup_entries`.execute(
    database,
  );

  const prefixedLines = worker.outputLines.map(line => `worker-1 | ${line}`);
  expect((await reconcileWithLog(prefixedLines.join('\r\n'))).output).toBe(
    'Payouts recreated: 1. Payouts to settle in the back office: 2.',
  );
  expect((await reconcileWithLog(worker.outputLines.join('\n'))).output).toBe(
    'Payouts recreated: 0. Payouts to settle in the back office: 2.',
  );
  // The backup shows no attempt, so a refused resend would restore money that PayPal has paid.
  payPal.outcome = 'refuse';
  await runPeriodicJob(server.context, 'resume_overdue_payouts');
  await server.runJobs();
  for (const {id} of [queuedPayout, laterPayout]) {
    await admin.api.payouts.settlePayout({
      params: {payoutId: id},
      body: {status: 'sent', reference: 'CASE-1234'},
    });
  }
  expect(payPal.sumPaidCents()).toBe(1200);
  expect((await user.api.rewards.getBalance()).availableCents).toBe(800);
  await expectValidLedger(server);
});

test.each([
  ['\n{"payoutId":"0","msg":"sending payout"}', 'Line 2 of'],
  ['{"msg":"server started"}', 'has no "sending payout" line'],
])('reconcile-payouts refuses the log %j', async (logText, message) => {
  expect(await reconcileWithLog(logText)).toEqual({
    exitCode: 1,
    output: expect.stringContaining(message),
  });
});
