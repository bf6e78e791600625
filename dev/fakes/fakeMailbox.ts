import {simpleParser} from 'mailparser';
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {SMTPServer} from 'smtp-server';
import type {MailMessage} from '../../server/src/integrations/mailer';

export interface FakeMailbox {
  smtpUrl: string;
  /** While false, the server refuses connections. */
  isAvailable: boolean;
  /** Lists the messages sent to `address`, or all messages, newest first. */
  listMessages(address?: string): MailMessage[];
  getLatestCode(address: string): string;
  stop(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port that keeps messages in memory. */
export async function startFakeMailbox(): Promise<FakeMailbox> {
  const messages: MailMessage[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    greetingDelay: 0,
    onConnect: (_session, callback) =>
      callback(
        mailbox.isAvailable ? null : new Error('mailbox is unavailable'),
      ),
    onData(stream, session, callback) {
      simpleParser(stream).then(({subject = '', text = ''}) => {
        messages.unshift(
          ...session.envelope.rcptTo.map(({address}) => ({
            to: address,
            subject,
            text,
          })),
        );
        callback();
      }, callback);
    },
  });
  // A client process that is killed resets its connection, which is not the mailbox's failure.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const mailbox: FakeMailbox = {
    smtpUrl: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    isAvailable: true,
    listMessages: address =>
      messages.filter(
        ({to}) => !address || to === address.trim().toLowerCase(),
      ),
    getLatestCode(address) {
      const code = mailbox
        .listMessages(address)[0]
        ?.text.match(/\b\d{6}\b/)?.[0];
      if (!code) {
        throw new Error(
          `the latest message to ${address} is missing or has no code`,
        );
      }
      return code;
    },
    stop: () => new Promise(resolve => server.close(() => resolve())),
  };
  return mailbox;
}
