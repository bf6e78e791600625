import {afterAll, afterEach, beforeAll} from '@jest/globals';
import {
  startTestCluster,
  type TestCluster,
} from '../../../../dev/testing/processes';

/** Returns a cluster that is ready when the file's tests run. Each test's processes end with it. */
export function setUpCluster(): TestCluster {
  const cluster = {} as TestCluster;
  beforeAll(async () => {
    Object.assign(cluster, await startTestCluster());
  });
  afterEach(() => cluster.killProcesses());
  afterAll(() => cluster.stop());
  return cluster;
}
