import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {createTestCredit, createTestUser} from '../../../dev/testing';
import {runPeriodicJob} from '../../src/jobs/testing/runPeriodicJob';
import {backUpPayouts} from '../../src/modules/payouts/testing/backUpPayouts';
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
  const restoreBackup = await backUpPayouts(database);

  const worker = await cluster.startProcess({PROCESS_ROLE: 'worker'});
  await waitForSentPayout(user, queuedPayout);
  const laterPayout = await requestTestPayout(user, 700);
  await waitForSentPayout(user, laterPayout);
  await worker.stop();
  await restoreBackup();

  const prefixedLines = worker.outputLines.map(line => `worker-1 | ${line}`);
  expect((await reconcileWithLog(prefixedLines.join('\r\n'))).output).toBe(
    'Payouts recreated: 1. Payouts to settle in the back office: 1.',
  );
  expect((await reconcileWithLog(worker.outputLines.join('\n'))).output).toBe(
    'Payouts recreated: 0. Payouts to settle in the back office: 1.',
  );
  await runPeriodicJob(server.context, 'resume_overdue_payouts');
  await server.runJobs();
  await waitForSentPayout(user, queuedPayout);
  await admin.api.payouts.settlePayout({
    params: {payoutId: laterPayout.id},
    body: {status: 'sent', reference: 'CASE-1234'},
  });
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

test('check-services passes against the fakes', async () => {
  const {mailbox, payPal} = cluster.server;
  const batchCount = payPal.batches.length;
  const {exitCode, output} = await cluster.runCommand(
    'check-services',
    '--to=operator@example.com',
    '--receiver=sandbox@example.com',
  );
  expect(output.split('\n')).toEqual(
    Array(7).fill(expect.stringMatching(/^ok /)),
  );
  expect(exitCode).toBe(0);
  expect(output).toContain('Nutella');
  expect(mailbox.listMessages('operator@example.com')).toHaveLength(1);
  expect(payPal.batches.slice(batchCount)).toMatchObject([
    {itemStatus: 'RETURNED'},
    {itemStatus: 'SUCCESS'},
  ]);
});

test('check-services reports each failing service and exits with 1', async () => {
  const {mailbox, payPal} = cluster.server;
  mailbox.isAvailable = false;
  payPal.outcome = 'refuse';
  const {exitCode, output} = await cluster.runCommand('check-services');
  expect(output.split('\n')).toEqual([
    expect.stringMatching(/^FAILED +send an e-mail/),
    expect.stringMatching(/^ok +read a product/),
    expect.stringMatching(/^FAILED +send a payout.+INSUFFICIENT_FUNDS/),
  ]);
  expect(exitCode).toBe(1);
});
