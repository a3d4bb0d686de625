import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listenOnPort } from '../../src/http/listen.js';
import { LOOPBACK_HOST } from '../loopbackServer.js';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The token of the sign-in link in `text`. */
  token: string | undefined;
  /** The sign-in code in `text`, without its space. */
  code: string | undefined;
}

export interface Inbox {
  smtpUrl: string;
  /** Newest first. */
  mails: ReceivedMail[];
  stop: () => Promise<void>;
}

/** Starts an SMTP server on loopback that keeps every mail in memory. */
export async function startInbox(): Promise<Inbox> {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback): void {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const to = session.envelope.rcptTo[0]?.address ?? '';
        const token = /#token=([\w-]+)/.exec(text)?.[1];
        const code = /^[A-Z\d]{4} [A-Z\d]{4}$/m.exec(text)?.[0].replace(' ', '');
        mails.unshift({ to, subject, text, html: html || '', token, code });
        callback();
      }, callback);
    },
  });
  // A client that disconnects during a mail emits `error`, which would end the process.
  smtpServer.on('error', () => undefined);
  const port = await listenOnPort(smtpServer.server, 0, LOOPBACK_HOST);
  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${port}`,
    mails,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
