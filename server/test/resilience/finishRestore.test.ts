import {createTestUser} from '../../../dev/testing';
import {readGeneration} from '../../src/database/generation';
import {setUpCluster} from './testing/setUpCluster';

const cluster = setUpCluster();

test('finish-restore starts a generation, expires every session and keeps the roles of the named staff only', async () => {
  const {server} = cluster;
  const admin = await createTestUser(server, {role: 'admin'});
  const formerAgent = await createTestUser(server, {role: 'support'});
  const shopper = await createTestUser(server);

  expect(
    await cluster.runCommand(
      'finish-restore',
      '--staff',
      admin.email.toUpperCase(),
    ),
  ).toEqual({
    exitCode: 0,
    output: expect.stringContaining(
      `Revoked support from ${formerAgent.email}`,
    ),
  });
  expect(await readGeneration(server.database)).toBeGreaterThan(0);
  for (const [{api, email}, expectedRoles] of [
    [admin, ['admin']],
    [formerAgent, []],
    [shopper, []],
  ]) {
    await expect(api.auth.getCurrentUser()).rejects.toMatchObject({
      code: 'unauthenticated',
    });
    expect((await createTestUser(server, {email})).staffRoles).toEqual(
      expectedRoles,
    );
  }
});
