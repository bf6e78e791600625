import type {ApiClient, NewTicket} from '@cartpenny/domain';
import {randomUUID} from 'node:crypto';
import type {TestUser} from '../../../../../dev/testing';

export function createTicketBody(overrides: Partial<NewTicket> = {}) {
  const id = randomUUID();
  return {
    id,
    contactEmail: `contact-${id}@example.com`,
    message: 'My cash back has not arrived.',
    ...overrides,
  };
}

/** Returns the ticket, and the `request` fields that address it as its owner. */
export async function createTestTicket(
  api: ApiClient,
  overrides?: Partial<NewTicket>,
) {
  const {ticket, token} = await api.tickets.createTicket({
    body: createTicketBody(overrides),
  });
  return {
    ...ticket,
    request: {params: {ticketId: ticket.id}, ticketToken: token ?? undefined},
  };
}

export function sendTestReply(
  agent: TestUser,
  ticketId: string,
  message = 'We are looking into it.',
) {
  return agent.api.tickets.replyToTicket({
    params: {ticketId},
    body: {id: randomUUID(), message},
  });
}
