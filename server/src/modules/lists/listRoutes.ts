import {HOUR_MS} from '@cartpenny/domain';
import type {RouteHandlers} from '../../http/routeHandler';
import {consumeOperationQuota} from '../../security/operationQuota';
import type {RateLimit} from '../../security/rateLimiter';
import {getListChanges, pollListChanges} from './changeService';
import {listDepartures} from './memberRepository';
import {
  createInvite,
  joinList,
  listInvites,
  previewInvite,
  previewInviteAsUser,
  revokeInvite,
} from './inviteService';
import {announceTrip, setListMuted} from './listNotifications';
import {listHeaders} from './listRepository';
import {applyListOperations} from './listService';
import {removeMember} from './memberService';

const INVITE_LIMIT: RateLimit = {
  name: 'list-invite',
  maxCount: 100,
  windowMs: HOUR_MS,
};

export const listHandlers: RouteHandlers<'lists'> = {
  listLists: async (context, {user}) => ({
    lists: await listHeaders(context.database, user.id),
    departures: await listDepartures(context.database, user),
    serverTime: context.clock.now().toISOString(),
  }),

  async applyOperations(context, {user, body}) {
    await consumeOperationQuota(
      context.rateLimiter,
      'list',
      user.id,
      body.operations.length,
    );
    return {
      ...(await applyListOperations(context, user.id, body)),
      serverTime: context.clock.now().toISOString(),
    };
  },

  previewInvite: (context, {user, params: {token}}) =>
    user
      ? previewInviteAsUser(context, user.id, token)
      : previewInvite(context, token),

  joinList: (context, {user, body}) => joinList(context, user.id, body.token),

  async getChanges(context, {user, params, query, createAbortSignal, onIdle}) {
    const changes = await (query.timeoutSeconds > 0
      ? pollListChanges(context, user.id, params.listId, query, {
          signal: createAbortSignal(),
          onIdle,
        })
      : getListChanges(context.database, user.id, params.listId, query.since));
    return {serverTime: context.clock.now().toISOString(), ...changes};
  },

  async createInvite(context, {user, params}) {
    await context.rateLimiter.consumeQuota(INVITE_LIMIT, user.id);
    return createInvite(context, user.id, params.listId);
  },

  listInvites: async (context, {user, params}) => ({
    invites: await listInvites(context, user.id, params.listId),
  }),

  async revokeInvite(context, {user, params}) {
    await revokeInvite(context, user.id, params.listId, params.inviteId);
    return {};
  },

  async updateMembership(context, {user, params, body}) {
    await setListMuted(context, user.id, params.listId, body.isMuted);
    return {};
  },

  async announceTrip(context, {user, params, body}) {
    await announceTrip(context, user.id, params.listId, body.retailerId);
    return {};
  },

  async removeMember(context, {user, params}) {
    await removeMember(context, user.id, params.listId, params.userId);
    return {};
  },
};
