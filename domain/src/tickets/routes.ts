import {z} from 'zod';
import type {RouteGroup} from '../api';
import {emptyResponseSchema, idSchema} from '../common';
import {
  MAX_TICKET_CLAIM_COUNT,
  newTicketSchema,
  staffReplySchema,
  staffTicketSchema,
  ticketReplySchema,
  ticketSchema,
  ticketSearchSchema,
  ticketStatusChangeSchema,
  ticketStatusSchema,
  ticketSummarySchema,
} from './ticket';

const ticketParamsSchema = z.object({ticketId: idSchema});

export const ticketRoutes = {
  createTicket: {
    summary:
      "Open a ticket; a guest receives the ticket's token, and a repeated request returns the same ticket",
    method: 'POST',
    path: '/tickets',
    access: 'public',
    body: newTicketSchema,
    response: z.object({ticket: ticketSchema, token: z.string().nullable()}),
  },
  listTickets: {
    summary: "List the user's most recently updated tickets",
    method: 'GET',
    path: '/tickets',
    access: 'user',
    response: z.object({tickets: z.array(ticketSchema)}),
  },
  claimTickets: {
    summary: "Move a guest's tickets to the account and revoke their tokens",
    method: 'POST',
    path: '/tickets/claims',
    access: 'user',
    body: z.object({
      tokens: z.array(z.string().max(100)).min(1).max(MAX_TICKET_CLAIM_COUNT),
    }),
    response: emptyResponseSchema,
  },
  getTicket: {
    summary: 'Get a ticket and its conversation',
    method: 'GET',
    path: '/tickets/:ticketId',
    access: 'ticket',
    params: ticketParamsSchema,
    response: ticketSchema,
  },
  addMessage: {
    summary: 'Add a message, once per id, and reopen the ticket',
    method: 'POST',
    path: '/tickets/:ticketId/messages',
    access: 'ticket',
    params: ticketParamsSchema,
    body: ticketReplySchema,
    response: ticketSchema,
  },
  markReplyRead: {
    summary: 'Record that the shopper has read a reply',
    method: 'PUT',
    path: '/tickets/:ticketId/read-reply',
    access: 'ticket',
    params: ticketParamsSchema,
    body: z.object({replyId: idSchema}),
    response: ticketSchema,
  },
  attachScreenshot: {
    summary: 'Attach an uploaded image',
    method: 'PUT',
    path: '/tickets/:ticketId/attachment',
    access: 'ticket',
    params: ticketParamsSchema,
    body: z.object({key: idSchema}),
    response: ticketSchema,
  },
  searchTickets: {
    summary: 'List one page of the inbox',
    method: 'GET',
    path: '/staff/tickets',
    access: 'staff',
    query: ticketSearchSchema,
    response: z.object({
      tickets: z.array(ticketSummarySchema),
      /** Counts the tickets that match `search`, whatever `status` is. */
      countByStatus: z.record(ticketStatusSchema, z.int()),
    }),
  },
  getStaffTicket: {
    summary: 'Get a ticket with its account and linked payout',
    method: 'GET',
    path: '/staff/tickets/:ticketId',
    access: 'staff',
    params: ticketParamsSchema,
    response: staffTicketSchema,
  },
  replyToTicket: {
    summary: 'Answer in the app and by e-mail, once per id',
    method: 'POST',
    path: '/staff/tickets/:ticketId/replies',
    access: 'support',
    params: ticketParamsSchema,
    body: staffReplySchema,
    response: emptyResponseSchema,
  },
  setTicketStatus: {
    summary: 'Close or reopen a ticket',
    method: 'PUT',
    path: '/staff/tickets/:ticketId/status',
    access: 'support',
    params: ticketParamsSchema,
    body: ticketStatusChangeSchema,
    response: emptyResponseSchema,
  },
} satisfies RouteGroup;
