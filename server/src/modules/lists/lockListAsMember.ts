import {createListNotFoundError} from '@cartpenny/domain';
import type {Database} from '../../database/schema';
import {lockList, type StoredList} from './listRepository';
import {listMembers, type StoredMember} from './memberRepository';

/** Rejects unless `userId` is a member, who is returned as `member`. */
export async function lockListAsMember(
  transaction: Database,
  userId: string,
  listId: string,
): Promise<{list: StoredList; members: StoredMember[]; member: StoredMember}> {
  const list = await lockList(transaction, listId);
  const members = await listMembers(transaction, listId);
  const member = members.find(candidate => candidate.userId === userId);
  if (!list || !member) {
    throw createListNotFoundError(listId);
  }
  return {list, members, member};
}
