import {range} from 'es-toolkit';
import {createTestUser} from '../../../../dev/testing';
import {startTestCluster} from '../../../../dev/testing/processes';
import {listAdmins} from '../auth';

let cluster, server, admin;

beforeAll(async () => {
  cluster = await startTestCluster();
  ({server} = cluster);
}, 120_000);
beforeEach(async () => {
  await server.database.updateTable('users').set({staffRoles: []}).execute();
  admin = await createTestUser(server, {role: 'admin'});
});
afterAll(() => cluster.stop());

const revokeAdminRole = (caller, {email}) =>
  caller.api.staff.revokeRole({body: {email, role: 'admin'}});

test('a granted role works from the first sign-in and ends with its revocation, each audited once', async () => {
  const body = {email: ' New.Agent@Example.com', role: 'support'};
  await Promise.all([
    admin.api.staff.grantRole({body}),
    admin.api.staff.grantRole({body}),
  ]);
  expect((await admin.api.staff.listMembers()).members).toMatchObject([
    {
      email: 'new.agent@example.com',
      staffRoles: ['support'],
      lastContactAt: null,
    },
    {email: admin.email, lastContactAt: expect.any(String)},
  ]);
  const agent = await createTestUser(server, {email: 'new.agent@example.com'});
  await agent.api.shoppers.searchShoppers({query: {}});

  await admin.api.staff.revokeRole({body});
  await admin.api.staff.revokeRole({body});
  await expect(
    agent.api.shoppers.searchShoppers({query: {}}),
  ).rejects.toMatchObject({status: 403});
  expect(
    (await admin.api.audit.searchEntries({query: {search: agent.id}})).entries,
  ).toMatchObject(
    ['staff.revoke', 'staff.grant'].map(action => ({
      action,
      staffUserId: admin.id,
      details: {role: 'support'},
    })),
  );
});

test('the last admin keeps the role through the API, the command and account deletion', async () => {
  await expect(revokeAdminRole(admin, admin)).rejects.toMatchObject({
    code: 'last_admin',
  });
  await expect(admin.api.accounts.deleteAccount()).rejects.toMatchObject({
    code: 'last_admin',
  });
  expect(
    await cluster.runCommand('revoke-staff', admin.email, 'admin'),
  ).toMatchObject({
    exitCode: 1,
    output: expect.stringContaining('is the only admin'),
  });
  expect(await listAdmins(server.database)).toMatchObject([{id: admin.id}]);

  await createTestUser(server, {role: 'admin'});
  expect(await revokeAdminRole(admin, admin)).toEqual({staffRoles: []});
});

test.each(range(5))(
  'concurrent revocations and deletions leave exactly one admin (round %i)',
  async roundIndex => {
    const admins = [
      admin,
      ...(await Promise.all(
        range(3).map(() => createTestUser(server, {role: 'admin'})),
      )),
    ];
    const results = await Promise.allSettled(
      admins.map((member, index) =>
        index < roundIndex
          ? member.api.accounts.deleteAccount()
          : revokeAdminRole(member, member),
      ),
    );
    expect(results.flatMap(({reason}) => reason?.code ?? [])).toEqual([
      'last_admin',
    ]);
    expect(await listAdmins(server.database)).toHaveLength(1);
  },
);
