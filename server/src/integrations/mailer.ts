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

  constructor(smtpUrl: string, senderAddress: string) {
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

  async sendMail(message: MailMessage): Promise<void> {
    try {
      await this.transport.sendMail(message);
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
