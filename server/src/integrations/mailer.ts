import {ApiError} from '@cartpenny/domain';
import {createTransport, type Transporter} from 'nodemailer';
import {isLoopbackUrl} from '../config';

const SMTP_TIMEOUT_MS = 10_000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

/** Sends plain-text e-mail, so that users' text is never interpreted as markup. */
export class Mailer {
  private readonly transport: Transporter;
  private readonly senderDomain: string;

  constructor(smtpUrl: string, senderAddress: string) {
    this.senderDomain = senderAddress.split('@').at(-1)!;
    this.transport = createTransport(
      {
        url: smtpUrl,
        // Sign-in codes must not cross a network in clear text.
        requireTLS: !isLoopbackUrl(smtpUrl),
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      {from: {name: 'Cartpenny', address: senderAddress}},
    );
  }

  /** `messageId` is the local part of the Message-ID header, which is random by default. */
  async sendMail(message: MailMessage, messageId?: string): Promise<void> {
    try {
      await this.transport.sendMail({
        ...message,
        messageId: messageId && `<${messageId}@${this.senderDomain}>`,
      });
    } catch (error) {
      // The SMTP reply can quote the recipient, so only the error code is reported.
      throw new ApiError(
        503,
        'mail_unavailable',
        `SMTP delivery failed with ${(error as NodeJS.ErrnoException).code}`,
      );
    }
  }
}
