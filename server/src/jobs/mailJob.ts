import {sql} from 'kysely';
import {hash} from 'node:crypto';
import type {ServerContext} from '../context';
import type {Database} from '../database/schema';
import type {MailMessage} from '../integrations/mailer';
import {defineJob, type JobHandler} from './job';

interface MailJob<Payload> {
  /** Does nothing more if an equal payload is waiting or was mailed. */
  enqueue(transaction: Database, payload: Payload): Promise<void>;
  handler: JobHandler;
}

/**
 * Declares an e-mail that is sent once for each distinct payload of ids and codes. `composeMail` runs in the worker,
 * and returns null if the recipient or the subject no longer exists. A crash between the SMTP server's acceptance and
 * its record repeats the message with the same Message-ID, by which mailboxes drop duplicates.
 */
export function defineMailJob<Payload extends object>(
  name: string,
  composeMail: (
    context: ServerContext,
    payload: Payload,
  ) => Promise<MailMessage | null>,
): MailJob<Payload> {
  const job = defineJob<Payload>(name);
  const getMessageId = (payload: Payload): string =>
    hash('sha256', name + JSON.stringify(payload, Object.keys(payload).sort()));
  return {
    enqueue: (transaction, payload) =>
      job.enqueue(transaction, payload, {key: getMessageId(payload)}),
    handler: job.createHandler(async (context, payload) => {
      const {database, mailer, clock} = context;
      const messageId = getMessageId(payload);
      const {rows} = await sql`
        select 1 from sent_mails where message_id = ${messageId}`.execute(
        database,
      );
      const message =
        rows.length === 0 && (await composeMail(context, payload));
      if (message) {
        await mailer.sendMail(message, messageId);
        await sql`
          insert into sent_mails values (${messageId}, ${clock.now()}) on conflict do nothing`.execute(
          database,
        );
      }
    }),
  };
}
