import {
  ApiError,
  createListLimitError,
  createListNotFoundError,
  DAY_MS,
  INVITE_LIFETIME_DAYS,
  MAX_LIST_COUNT,
  MAX_LIST_MEMBER_COUNT,
  type Invite,
  type InvitePreview,
  type ListChanges,
} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/schema';
import {generateToken, hashToken} from '../../security/secrets';
import {lockUser} from '../auth';
import {getListChanges} from './changeService';
import {
  findInvite,
  insertInvite,
  markInviteUsed,
  type StoredInvite,
} from './inviteRepository';
import {createOwnerOnlyError} from './ListBatch';
import {
  countUserLists,
  deleteMember,
  insertMember,
  listMemberIds,
  lockList,
  publishRevision,
} from './listRepository';

async function lockListAsMember(
  transaction: Database,
  userId: string,
  listId: string,
): Promise<{ownerId: string; memberIds: string[]}> {
  const list = await lockList(transaction, listId);
  const memberIds = await listMemberIds(transaction, listId);
  if (!list || !memberIds.includes(userId)) {
    throw createListNotFoundError(listId);
  }
  return {ownerId: list.ownerId, memberIds};
}

function getInviteStatus(
  {usedAt, expiresAt}: StoredInvite,
  now: Date,
): 'valid' | 'used' | 'expired' {
  if (usedAt) {
    return 'used';
  }
  return Date.parse(expiresAt) <= now.getTime() ? 'expired' : 'valid';
}

function createInviteError(status: 'used' | 'expired' | 'invalid'): ApiError {
  return new ApiError(
    status === 'invalid' ? 404 : 410,
    `invite_${status}`,
    `token must name a valid invite, but its status is ${status}`,
  );
}

export async function createInvite(
  {database, clock, config}: ServerContext,
  userId: string,
  listId: string,
): Promise<Invite> {
  const token = generateToken();
  const expiresAt = new Date(
    clock.now().getTime() + INVITE_LIFETIME_DAYS * DAY_MS,
  ).toISOString();
  await database.transaction().execute(async transaction => {
    const {memberIds} = await lockListAsMember(transaction, userId, listId);
    if (memberIds.length >= MAX_LIST_MEMBER_COUNT) {
      throw createListLimitError('member_limit');
    }
    await insertInvite(transaction, {
      tokenHash: hashToken(token),
      listId,
      createdBy: userId,
      expiresAt,
    });
  });
  return {token, url: `${config.PUBLIC_URL}/invites/${token}`, expiresAt};
}

export async function previewInvite(
  {database, clock}: ServerContext,
  token: string,
): Promise<Exclude<InvitePreview, {status: 'member'}> & {listId?: string}> {
  const invite = await findInvite(database, hashToken(token));
  return invite
    ? {...invite, status: getInviteStatus(invite, clock.now())}
    : {status: 'invalid'};
}

export async function previewInviteAsUser(
  context: ServerContext,
  userId: string,
  token: string,
): Promise<InvitePreview> {
  const preview = await previewInvite(context, token);
  const {listId} = preview;
  return listId &&
    (await listMemberIds(context.database, listId)).includes(userId)
    ? {status: 'member', listId}
    : preview;
}

/** A member's request succeeds without using the invite, so that a lost response can be retried. */
export function joinList(
  {database, clock}: ServerContext,
  userId: string,
  token: string,
): Promise<ListChanges> {
  const tokenHash = hashToken(token);
  return database.transaction().execute(async transaction => {
    await lockUser(transaction, userId);
    const listId = (await findInvite(transaction, tokenHash))?.listId;
    // The invite is read again under the list's lock, because another user can use it meanwhile.
    const invite =
      listId &&
      (await lockList(transaction, listId)) &&
      (await findInvite(transaction, tokenHash));
    if (!listId || !invite) {
      throw createInviteError('invalid');
    }
    const memberIds = await listMemberIds(transaction, listId);
    if (!memberIds.includes(userId)) {
      const now = clock.now();
      const status = getInviteStatus(invite, now);
      if (status !== 'valid') {
        throw createInviteError(status);
      }
      if (memberIds.length >= MAX_LIST_MEMBER_COUNT) {
        throw createListLimitError('member_limit');
      }
      if ((await countUserLists(transaction, userId)) >= MAX_LIST_COUNT) {
        throw createListLimitError('list_limit');
      }
      await markInviteUsed(transaction, tokenHash, userId, now);
      await insertMember(transaction, listId, userId, 'editor', now);
      await publishRevision(transaction, listId);
    }
    return getListChanges(transaction, userId, listId, 0);
  });
}

export function removeMember(
  {database}: ServerContext,
  userId: string,
  listId: string,
  memberId: string,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const {ownerId} = await lockListAsMember(transaction, userId, listId);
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
    await deleteMember(transaction, listId, memberId);
    await publishRevision(transaction, listId);
  });
}
