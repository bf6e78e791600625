import {z} from 'zod';
import {operationResultSchema, type RouteGroup} from '../api';
import {emptyResponseSchema, idSchema, instantSchema} from '../common';
import {departureSchema} from './departure';
import {
  invitePreviewSchema,
  inviteSchema,
  inviteTokenSchema,
  openInviteSchema,
} from './invite';
import {listChangesSchema, listHeaderSchema} from './list';
import {listBatchSchema} from './operation';

const MAX_POLL_TIMEOUT_SECONDS = 25;

const listParamsSchema = z.object({listId: idSchema});

export const listRoutes = {
  listLists: {
    summary: "List the user's lists with their revisions and members",
    method: 'GET',
    path: '/lists',
    access: 'user',
    response: z.object({
      lists: z.array(listHeaderSchema),
      departures: z.array(departureSchema),
      serverTime: instantSchema,
    }),
  },
  applyOperations: {
    summary: 'Apply queued edits; repeating an operation changes nothing',
    method: 'POST',
    path: '/lists/operations',
    access: 'user',
    body: listBatchSchema,
    response: z.object({
      results: z.array(operationResultSchema),
      /** One entry for each list of the batch that the user can still read. */
      changes: z.array(listChangesSchema),
      /** The batch's lists whose row or membership a restore lost. `getChanges` reports it in its 404's `details.isLost`. */
      lostListIds: z.array(idSchema).optional(),
      serverTime: instantSchema,
    }),
  },
  previewInvite: {
    summary: 'Describe an invite without using it',
    method: 'GET',
    path: '/lists/invites/:token',
    access: 'public',
    params: z.object({token: inviteTokenSchema}),
    response: invitePreviewSchema,
  },
  joinList: {
    summary: 'Use an invite; a member of its list leaves it unused',
    method: 'POST',
    path: '/lists/join',
    access: 'user',
    body: z.object({token: inviteTokenSchema}),
    response: listChangesSchema,
  },
  getChanges: {
    summary:
      'Get the changes after revision `since`, waiting up to `timeoutSeconds` for one',
    method: 'GET',
    path: '/lists/:listId/changes',
    access: 'owner',
    params: listParamsSchema,
    query: z.object({
      since: z.coerce.number<number>().int().min(0).default(0),
      timeoutSeconds: z.coerce
        .number<number>()
        .min(0)
        .max(MAX_POLL_TIMEOUT_SECONDS)
        .default(0),
    }),
    response: listChangesSchema.extend({serverTime: instantSchema}),
  },
  createInvite: {
    summary: 'Create a single-use invite link',
    method: 'POST',
    path: '/lists/:listId/invites',
    access: 'owner',
    params: listParamsSchema,
    response: inviteSchema,
  },
  listInvites: {
    summary: "List the list's invites that can still be used",
    method: 'GET',
    path: '/lists/:listId/invites',
    access: 'owner',
    params: listParamsSchema,
    response: z.object({invites: z.array(openInviteSchema)}),
  },
  revokeInvite: {
    summary: "Revoke an invite as its creator or as the list's owner",
    method: 'DELETE',
    path: '/lists/:listId/invites/:inviteId',
    access: 'owner',
    params: listParamsSchema.extend({inviteId: idSchema}),
    response: emptyResponseSchema,
  },
  updateMembership: {
    summary: "Mute or unmute the list's notifications for the user",
    method: 'PATCH',
    path: '/lists/:listId/membership',
    access: 'owner',
    params: listParamsSchema,
    body: listHeaderSchema.pick({isMuted: true}),
    response: emptyResponseSchema,
  },
  announceTrip: {
    summary: 'Tell the other members that the user is going shopping',
    method: 'POST',
    path: '/lists/:listId/trips',
    access: 'owner',
    params: listParamsSchema,
    body: z.object({retailerId: idSchema.nullish()}),
    response: emptyResponseSchema,
  },
  removeMember: {
    summary: 'Remove a member as the owner, or leave the list as a member',
    method: 'DELETE',
    path: '/lists/:listId/members/:userId',
    access: 'owner',
    params: listParamsSchema.extend({userId: idSchema}),
    response: emptyResponseSchema,
  },
} satisfies RouteGroup;
