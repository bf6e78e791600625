import {createTestUser} from '../../../../../dev/testing';
import type {AccessFixtures} from '../../../http/testing/accessFixture';
import {createTestList} from './listFactories';

const createOwnList: AccessFixtures[string] = async (_server, owner) => ({
  params: {listId: await createTestList(owner)},
});

export const accessFixtures: AccessFixtures = {
  getChanges: createOwnList,
  createInvite: createOwnList,
  async removeMember(server, owner) {
    const member = await createTestUser(server);
    const listId = await createTestList(owner, {members: [member]});
    return {params: {listId, userId: member.id}};
  },
};
