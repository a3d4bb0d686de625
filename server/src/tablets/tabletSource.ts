import type { AdapterContext } from './cloudAdapter.js';
import { listNotebooks } from './listNotebooks.js';
import { pullPages } from './pullPages.js';
import { createRemarkableAdapter } from './remarkable/adapter.js';
import type {
  ConnectRequest,
  ConnectResult,
  ListRequest,
  ListResult,
  PullRequest,
  PullResult,
  TabletKind,
} from './schemas.js';
import { createSupernoteAdapter } from './supernote/adapter.js';

/** Only reads, and keeps nothing: all state travels in the credentials and cursors. */
export interface TabletSource {
  connectAccount(request: ConnectRequest): Promise<ConnectResult>;
  list(request: ListRequest): Promise<ListResult>;
  pull(request: PullRequest, timezone: string): Promise<PullResult>;
}

const ADAPTER_FACTORIES = {
  remarkable: createRemarkableAdapter,
  supernote: createSupernoteAdapter,
};

export function createTabletSource(kind: TabletKind, context: AdapterContext): TabletSource {
  const { connectAccount, openSession } = ADAPTER_FACTORIES[kind](context);
  return {
    connectAccount,
    list: ({ credentials, cursor }) => listNotebooks(openSession(credentials), cursor),
    pull: (request, timezone) =>
      pullPages(openSession(request.credentials), { ...request, kind, timezone }),
  };
}
