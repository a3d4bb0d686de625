import { startInbox, type Inbox } from './mail/inbox.js';
import { startModelServer, type ModelServer } from './model/modelServer.js';
import { startTabletClouds, type TabletClouds } from './tablets/tabletClouds.js';

export interface StandIns {
  inbox: Inbox;
  model: ModelServer;
  tablets: TabletClouds;
  /** The server settings that point the production clients at the stand-ins. */
  settings: Record<string, string>;
  stop: () => Promise<void>;
}

export async function startStandIns(): Promise<StandIns> {
  const inbox = await startInbox();
  const model = await startModelServer();
  const tablets = await startTabletClouds(model.state.knownPages);
  return {
    inbox,
    model,
    tablets,
    settings: {
      SMTP_URL: inbox.smtpUrl,
      MODEL_BASE_URL: model.url,
      MODEL_NAME: 'stand-in',
      ...tablets.settings,
    },
    async stop() {
      await Promise.all([inbox.stop(), model.stop(), tablets.stop()]);
    },
  };
}
