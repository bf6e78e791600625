import type {RouteHandlers} from '../../http/routeHandler';
import {countTicketsByStatus, listTicketSummaries} from './inboxRepository';
import {getStaffTicket, replyToTicket, setTicketStatus} from './inboxService';
import {createTicket} from './ticketCreationService';
import {listUserTickets} from './ticketRepository';
import {
  addShopperMessage,
  attachScreenshot,
  claimTickets,
  getOwnTicket,
  markReplyRead,
} from './ticketService';

export const ticketHandlers: RouteHandlers<'tickets'> = {
  createTicket: (context, {body, ...creator}) =>
    createTicket(context, creator, body),

  listTickets: async ({database}, {user}) => ({
    tickets: await listUserTickets(database, user.id),
  }),

  async claimTickets(context, {user, body}) {
    await claimTickets(context, user.id, body.tokens);
    return {};
  },

  getTicket: ({database}, {params, ...caller}) =>
    getOwnTicket(database, caller, params.ticketId),

  addMessage: (context, {params, body, ...caller}) =>
    addShopperMessage(context, caller, params.ticketId, body),

  markReplyRead: (context, {params, body, ...caller}) =>
    markReplyRead(context, caller, params.ticketId, body.replyId),

  attachScreenshot: (context, {params, body, ...caller}) =>
    attachScreenshot(context, caller, params.ticketId, body.key),

  async searchTickets({database}, {query}) {
    const [tickets, countByStatus] = await Promise.all([
      listTicketSummaries(database, query),
      countTicketsByStatus(database, query.search),
    ]);
    return {tickets, countByStatus};
  },

  getStaffTicket: (context, {params}) =>
    getStaffTicket(context, params.ticketId),

  async replyToTicket(context, {user, params, body}) {
    await replyToTicket(context, user.id, params.ticketId, body);
    return {};
  },

  async setTicketStatus(context, {user, params, body}) {
    await setTicketStatus(context, user.id, params.ticketId, body);
    return {};
  },
};
