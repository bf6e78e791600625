import {createTestUser} from '../../../../../dev/testing';
import type {AccessFixtures} from '../../../http/testing/accessFixture';
import {createTestList} from './listFactories';

const createOwnList: AccessFixtures[string] = async (_server, owner) => ({
  params: {listId: await createTestList(owner)},
});

export const accessFixtures: AccessFixtures = {
  getChanges: createOwnList,
  createInvite: createOwnList,
  listInvites: createOwnList,
  async revokeInvite(_server, owner) {
    const params = {listId: await createTestList(owner)};
    await owner.api.lists.createInvite({params});
    const {invites} = await owner.api.lists.listInvites({params});
    return {params: {...params, inviteId: invites[0]!.id}};
  },
  updateMembership: async (server, owner) => ({
    ...(await createOwnList(server, owner)),
    body: {isMuted: true},
  }),
  announceTrip: async (server, owner) => ({
    ...(await createOwnList(server, owner)),
    body: {},
  }),
  async removeMember(server, owner) {
    const member = await createTestUser(server);
    const listId = await createTestList(owner, {members: [member]});
    return {params: {listId, userId: member.id}};
  },
};
