import {
  ApiError,
  createReplyNotification,
  formatTicketReference,
  type StaffReply,
  type StaffTicket,
  type Ticket,
  type TicketStatusChange,
} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import type {MailMessage} from '../../integrations/mailer';
import {defineMailJob} from '../../jobs/mailJob';
import {recordAuditEntry} from '../audit';
import {createNotification} from '../notifications';
import {findPayouts} from '../payouts';
import {findTicketAccount} from './inboxRepository';
import {findTicket, getTicket, updateTicket} from './ticketRepository';
import {appendMessage, withLockedTicket} from './ticketService';

interface ReplyReference {
  ticketId: string;
  messageId: string;
}

export const mailReplyJob = defineMailJob(
  'mail_ticket_reply',
  composeReplyMail,
);

export async function getStaffTicket(
  {database}: ServerContext,
  ticketId: string,
): Promise<StaffTicket> {
  const ticket = await getTicket(database, ticketId);
  const {userId, payoutId} = ticket;
  const [account, [payout = null]] = await Promise.all([
    userId ? findTicketAccount(database, userId) : null,
    findPayouts(database, payoutId ? [payoutId] : []),
  ]);
  return {...ticket, account, payout};
}

/** Answering or closing takes a ticket out of the open queue, which must not bury a message that the agent has not seen. */
function assertRevisionSeen(
  {id, revision}: Ticket,
  seenRevision: number = revision,
): void {
  if (seenRevision !== revision) {
    throw new ApiError(
      409,
      'ticket_changed',
      `ticket ${id} is at revision ${revision}, received seenRevision ${seenRevision}`,
    );
  }
}

export function replyToTicket(
  {database, clock}: ServerContext,
  staffUserId: string,
  ticketId: string,
  {id: messageId, message, seenRevision}: StaffReply,
): Promise<void> {
  return withLockedTicket(database, ticketId, async (transaction, ticket) => {
    const now = clock.now();
    const isAppended = await appendMessage(transaction, ticket, {
      id: messageId,
      author: 'support',
      text: message,
      createdAt: now.toISOString(),
    });
    if (!isAppended) {
      return;
    }
    assertRevisionSeen(ticket, seenRevision);
    await mailReplyJob.enqueue(transaction, {ticketId, messageId});
    if (ticket.userId) {
      await createNotification(transaction, {
        userId: ticket.userId,
        ...createReplyNotification(ticketId),
        deliverAt: now,
      });
    }
    await recordAuditEntry(transaction, {
      staffUserId,
      action: 'ticket.reply',
      subjectId: ticketId,
      details: {messageId},
      createdAt: now,
    });
  });
}

export function setTicketStatus(
  {database, clock}: ServerContext,
  staffUserId: string,
  ticketId: string,
  {status, seenRevision}: TicketStatusChange,
): Promise<void> {
  return withLockedTicket(database, ticketId, async (transaction, ticket) => {
    if (ticket.status === status) {
      return;
    }
    assertRevisionSeen(ticket, seenRevision);
    const now = clock.now();
    await updateTicket(transaction, ticketId, {status, updatedAt: now});
    await recordAuditEntry(transaction, {
      staffUserId,
      action: status === 'closed' ? 'ticket.close' : 'ticket.reopen',
      subjectId: ticketId,
      createdAt: now,
    });
  });
}

/** The e-mail quotes nothing that the shopper wrote, so a ticket cannot relay text to a third party. */
async function composeReplyMail(
  {database}: ServerContext,
  {ticketId, messageId}: ReplyReference,
): Promise<MailMessage | null> {
  const ticket = await findTicket(database, ticketId);
  const reply = ticket?.messages.find(({id}) => id === messageId);
  if (!ticket || !reply) {
    return null;
  }
  return {
    to: ticket.contactEmail,
    subject: `Cartpenny support replied to ticket ${formatTicketReference(ticketId)}`,
    text:
      `${reply.text}\n\nCartpenny support\n\n` +
      "Replies to this e-mail don't reach your ticket. To answer, open Cartpenny and go to More, then Support. If you didn't contact us, you can ignore this e-mail.",
  };
}
