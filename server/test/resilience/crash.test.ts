import {FAULTS} from '../../../bench/crash/faults';
import {runCrashScenario} from '../../../bench/crash/runCrashScenario';
import {setUpCluster} from './testing/setUpCluster';

const cluster = setUpCluster();

test('money stays exact while processes are killed, connections are cut and PayPal loses replies', async () => {
  const report = await runCrashScenario(cluster, {
    seed: 1,
    roundCount: Object.keys(FAULTS).length,
    isAccelerated: true,
  });
  expect(report.discrepancies).toEqual([]);
  expect(report.ledgerPaidCents).toBe(report.providerPaidCents);
  expect(report.providerPaidCents).toBeGreaterThan(0);
  expect(report.automaticApprovalCount).toBeGreaterThan(0);
  expect(report.reversalCount).toBeGreaterThan(0);
  expect(report.holdCount).toBeGreaterThan(0);
  expect(report.commitFaultCount).toBeGreaterThan(0);
}, 240_000);
