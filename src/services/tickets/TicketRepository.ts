import type {Ticket} from '@cartpenny/domain';
import {GUEST_USER_ID} from '../accountServices';
import {queryByValues, replaceRows} from '../database/bulkStatements';
import type {SqlExecutor} from '../database/Database';

const TABLE_NAMES = ['tickets', 'ticket_drafts'];

export interface LocalTicket extends Ticket {
  /** A guest's credential for this ticket. */
  token: string | null;
  /** A screenshot that is waiting for upload. */
  screenshotPath: string | null;
  /** Why the server refused the screenshot. */
  screenshotErrorCode: string | null;
  /** The id of the last message, if support wrote it and no device has shown it. */
  unreadReplyId: string | null;
  /** The id of the last message, if this device has shown it and the server does not know. */
  unreportedReplyId: string | null;
}

/** The unsent content of a new ticket or of a reply. */
export interface TicketDraft {
  /** The idempotency id. A reply's changes with its text; a new ticket's never does, so an edit cannot open a second one. */
  id: string;
  /** The content of the first attempt to send a new ticket. It proves the sender, since `generateId` yields no secret. */
  editKey: string | null;
  contactEmail: string | null;
  message: string;
  screenshotPath: string | null;
}

type LocalColumns = {
  token: string | null;
  screenshot_path: string | null;
  screenshot_error_code: string | null;
  read_reply_id: string | null;
};

function convertRow(row: LocalColumns & {ticket_json: string}): LocalTicket {
  const ticket: Ticket = JSON.parse(row.ticket_json);
  const lastMessage = ticket.messages.at(-1);
  const replyId =
    lastMessage?.author === 'support' && lastMessage.id !== ticket.readReplyId
      ? lastMessage.id
      : null;
  const isShown = replyId === row.read_reply_id;
  return {
    ...ticket,
    token: row.token,
    screenshotPath: row.screenshot_path,
    screenshotErrorCode: row.screenshot_error_code,
    unreadReplyId: isShown ? null : replyId,
    unreportedReplyId: isShown ? replyId : null,
  };
}

export class TicketRepository {
  constructor(
    private readonly executor: SqlExecutor,
    private readonly userId: string,
  ) {}

  /** Lists the tickets, most recently updated first. */
  async listTickets(): Promise<LocalTicket[]> {
    const rows = await this.executor.query<Parameters<typeof convertRow>[0]>(
      'SELECT * FROM tickets WHERE user_id = ?',
      [this.userId],
    );
    return rows
      .map(convertRow)
      .sort(
        (left, right) =>
          Date.parse(right.updatedAt) - Date.parse(left.updatedAt),
      );
  }

  /** Saves the server's copy of a ticket, unless a later revision is saved. */
  async saveTicket(ticket: Ticket): Promise<void> {
    const {id, revision} = ticket;
    const values = [JSON.stringify(ticket), revision, this.userId, id];
    await this.executor.query(
      'INSERT OR IGNORE INTO tickets (ticket_json, revision, user_id, id) VALUES (?, ?, ?, ?)',
      values,
    );
    await this.executor.query(
      'UPDATE tickets SET ticket_json = ?, revision = ? WHERE user_id = ? AND id = ? AND revision <= ?',
      [...values, revision],
    );
  }

  async updateTicket(
    ticketId: string,
    changes: Partial<LocalColumns>,
  ): Promise<void> {
    const assignments = Object.keys(changes).map(column => `${column} = ?`);
    await this.executor.query(
      `UPDATE tickets SET ${assignments.join(', ')} WHERE user_id = ? AND id = ?`,
      [...Object.values(changes), this.userId, ticketId],
    );
  }

  async deleteTickets(ticketIds: string[]): Promise<void> {
    await queryByValues(
      this.executor,
      'DELETE FROM tickets WHERE user_id = ? AND id IN',
      [this.userId],
      ticketIds,
    );
  }

  listDrafts(): Promise<(TicketDraft & {key: string})[]> {
    return this.executor.query(
      'SELECT key, id, edit_key AS editKey, message, contact_email AS contactEmail, screenshot_path AS screenshotPath FROM ticket_drafts WHERE user_id = ?',
      [this.userId],
    );
  }

  saveDraft(key: string, draft: TicketDraft): Promise<void> {
    return replaceRows(this.executor, 'ticket_drafts', [
      {
        user_id: this.userId,
        key,
        id: draft.id,
        edit_key: draft.editKey,
        contact_email: draft.contactEmail,
        message: draft.message,
        screenshot_path: draft.screenshotPath,
      },
    ]);
  }

  async deleteDraft(key: string): Promise<void> {
    await this.executor.query(
      'DELETE FROM ticket_drafts WHERE user_id = ? AND key = ?',
      [this.userId, key],
    );
  }

  async listScreenshotPaths(): Promise<string[]> {
    const records = [
      ...(await this.listTickets()),
      ...(await this.listDrafts()),
    ];
    return records.flatMap(({screenshotPath}) => screenshotPath ?? []);
  }

  /** Gives the guest's tickets and drafts to this account. */
  async importGuestRows(
    newPathByOldPath: Map<string, string | null>,
  ): Promise<void> {
    for (const tableName of TABLE_NAMES) {
      await this.executor.query(
        `UPDATE OR REPLACE ${tableName} SET user_id = ? WHERE user_id = ?`,
        [this.userId, GUEST_USER_ID],
      );
      for (const [oldPath, newPath] of newPathByOldPath) {
        await this.executor.query(
          `UPDATE ${tableName} SET screenshot_path = ? WHERE screenshot_path = ?`,
          [newPath, oldPath],
        );
      }
    }
  }
}
