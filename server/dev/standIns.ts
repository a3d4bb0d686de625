import { startInbox, type Inbox } from './mail/inbox.js';
import { startModelServer, type ModelServer } from './model/modelServer.js';

export interface StandIns {
  inbox: Inbox;
  model: ModelServer;
  /** The server settings that point the production clients at the stand-ins. */
  settings: Record<string, string>;
  stop: () => Promise<void>;
}

export async function startStandIns(): Promise<StandIns> {
  const inbox = await startInbox();
  const model = await startModelServer();
  return {
    inbox,
    model,
    settings: { SMTP_URL: inbox.smtpUrl, MODEL_BASE_URL: model.url, MODEL_NAME: 'stand-in' },
    async stop() {
      await Promise.all([inbox.stop(), model.stop()]);
    },
  };
}
