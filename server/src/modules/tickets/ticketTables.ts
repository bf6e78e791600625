import type {TicketMessage, TicketStatus} from '@cartpenny/domain';
import type {Generated} from 'kysely';
import type {InstantColumn} from '../../database/columns';

export interface TicketTables {
  tickets: {
    id: string;
    userId: string | null;
    /** Set exactly while the ticket belongs to a guest. */
    tokenHash: string | null;
    editKeyHash: string | null;
    contactEmail: string;
    status: TicketStatus;
    attachmentKey: string | null;
    receiptId: string | null;
    payoutId: string | null;
    appDescription: string | null;
    readReplyId: string | null;
    revision: Generated<number>;
    createdAt: InstantColumn;
    updatedAt: InstantColumn;
  };
  ticketMessages: {
    ticketId: string;
    /** The client's id. The opening message has the ticket's id. */
    id: string;
    sequenceNumber: Generated<number>;
    author: TicketMessage['author'];
    text: string;
    /** `normalizeSearchText(text)`. */
    searchText: string;
    createdAt: InstantColumn;
  };
}
