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
  type OpenInvite,
} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/schema';
import {generateToken, hashToken} from '../../security/secrets';
import {lockUser} from '../auth';
import {getListChanges} from './changeService';
import {
  deleteInvite,
  findInvite,
  insertInvite,
  listOpenInvites,
  markInviteUsed,
  type StoredInvite,
} from './inviteRepository';
import {createOwnerOnlyError} from './ListBatch';
import {lockList, publishRevision} from './listRepository';
import {lockListAsMember} from './lockListAsMember';
import {
  countUserLists,
  deleteDeparture,
  insertMember,
  isRemovedAfter,
  listMemberIds,
} from './memberRepository';

function getInviteStatus(
  {usedAt, expiresAt}: StoredInvite,
  now: Date,
): 'valid' | 'used' | 'expired' {
  if (usedAt) {
    return 'used';
  }
  return Date.parse(expiresAt) <= now.getTime() ? 'expired' : 'valid';
}

/** A removed member needs an invite that was created after the removal. */
async function getInviteStatusForUser(
  database: Database,
  invite: StoredInvite,
  userId: string,
  now: Date,
): Promise<'valid' | 'used' | 'expired' | 'invalid'> {
  const status = getInviteStatus(invite, now);
  return status === 'valid' && (await isRemovedAfter(database, userId, invite))
    ? 'invalid'
    : status;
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
    const {list, members} = await lockListAsMember(transaction, userId, listId);
    if (members.length >= MAX_LIST_MEMBER_COUNT) {
      throw createListLimitError('member_limit');
    }
    await insertInvite(transaction, {
      tokenHash: hashToken(token),
      listId,
      createdBy: userId,
      expiresAt,
      revision: list.revision,
    });
  });
  return {token, url: `${config.PUBLIC_URL}/invites/${token}`, expiresAt};
}

export async function previewInvite(
  {database, clock}: ServerContext,
  token: string,
): Promise<Exclude<InvitePreview, {status: 'member'}>> {
  const invite = await findInvite(database, hashToken(token));
  return invite
    ? {...invite, status: getInviteStatus(invite, clock.now())}
    : {status: 'invalid'};
}

export async function previewInviteAsUser(
  {database, clock}: ServerContext,
  userId: string,
  token: string,
): Promise<InvitePreview> {
  const invite = await findInvite(database, hashToken(token));
  if (!invite) {
    return {status: 'invalid'};
  }
  const memberIds = await listMemberIds(database, invite.listId);
  return {
    ...invite,
    status: memberIds.includes(userId)
      ? 'member'
      : await getInviteStatusForUser(database, invite, userId, clock.now()),
  };
}

export async function listInvites(
  {database, clock}: ServerContext,
  userId: string,
  listId: string,
): Promise<OpenInvite[]> {
  if (!(await listMemberIds(database, listId)).includes(userId)) {
    throw createListNotFoundError(listId);
  }
  return listOpenInvites(database, listId, clock.now());
}

/** An unknown `inviteId` succeeds, so that a lost response can be retried. */
export function revokeInvite(
  {database}: ServerContext,
  userId: string,
  listId: string,
  inviteId: string,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const {list} = await lockListAsMember(transaction, userId, listId);
    const invite = await deleteInvite(transaction, listId, inviteId);
    if (invite && userId !== list.ownerId && userId !== invite.createdBy) {
      throw createOwnerOnlyError(listId);
    }
    if (invite?.usedAt) {
      throw createInviteError('used');
    }
  });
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
      const status = await getInviteStatusForUser(
        transaction,
        invite,
        userId,
        now,
      );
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
      await deleteDeparture(transaction, listId, userId);
      await publishRevision(transaction, listId);
    }
    return getListChanges(transaction, userId, listId, 0);
  });
}
