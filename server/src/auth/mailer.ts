import { createTransport } from 'nodemailer';
import type { Config } from '../config.js';
import { ApiError } from '../http/errors.js';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves when the SMTP server has accepted `mail`. */
  sendMail(mail: Mail): Promise<void>;
}

export function createMailer(config: Config): Mailer {
  const transport = createTransport(
    {
      url: config.SMTP_URL,
      connectionTimeout: config.SMTP_TIMEOUT_MS,
      greetingTimeout: config.SMTP_TIMEOUT_MS,
      socketTimeout: config.SMTP_TIMEOUT_MS,
    },
    // RFC 3834: the header stops out-of-office replies, which could quote the link.
    { from: config.MAIL_FROM, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  return {
    async sendMail(mail) {
      await transport.sendMail(mail).catch(() => {
        throw new ApiError('mail_unavailable', 'The SMTP server did not accept the mail');
      });
    },
  };
}
