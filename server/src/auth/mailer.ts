import { createTransport } from 'nodemailer';
import type { Config } from '../config.js';
import { ApiError } from '../http/errors.js';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves when the SMTP server has accepted `mail`. */
  sendMail(mail: Mail): Promise<void>;
}

export function createMailer(config: Config): Mailer {
  const transport = createTransport(config.SMTP_URL, { from: config.MAIL_FROM });
  return {
    async sendMail(mail) {
      await transport.sendMail(mail).catch(() => {
        throw new ApiError('mail_unavailable', 'The SMTP server did not accept the mail');
      });
    },
  };
}
