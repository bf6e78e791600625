import {ApiError} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import {recordDeparture} from './departureService';
import {createOwnerOnlyError} from './ListBatch';
import {publishRevision} from './listRepository';
import {lockListAsMember} from './lockListAsMember';
import {deleteMember} from './memberRepository';

export function removeMember(
  {database, clock}: ServerContext,
  userId: string,
  listId: string,
  memberId: string,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const {list, members} = await lockListAsMember(transaction, userId, listId);
    const {ownerId} = list;
    if (userId !== ownerId && userId !== memberId) {
      throw createOwnerOnlyError(listId);
    }
    if (memberId === ownerId) {
      throw new ApiError(
        422,
        'list_owner_cannot_leave',
        `userId ${memberId} owns list ${listId} and cannot be removed`,
      );
    }
    const member = members.find(candidate => candidate.userId === memberId);
    if (member) {
      await deleteMember(transaction, listId, memberId);
      const revision = (await publishRevision(transaction, listId))!;
      await recordDeparture(
        transaction,
        {...list, revision},
        member,
        userId === memberId ? 'left' : 'removed',
        clock.now(),
      );
    }
  });
}
