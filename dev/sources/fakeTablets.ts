import type { TabletKind } from '@/services/sources/sourceRecord';
import type { DevApi } from '../devApi';

interface TestLogins {
  remarkable: { code: string };
  supernote: { email: string; password: string; code: string };
}

export interface PageWrite {
  text?: string;
  notebookName?: string;
  /** The page to edit, from 1. Without it, a page is added. */
  pageNumber?: number;
  mode?: 'append' | 'replace' | 'corrupt';
  writtenAt?: Date;
}

export interface CloudBehavior {
  status?: number;
  retryAfterSeconds?: number;
  successCount?: number;
  notebookName?: string;
}

/** Controls the development server's fake tablet clouds. */
export class FakeTablets {
  constructor(private readonly devApi: DevApi) {}

  async getLogins(): Promise<TestLogins> {
    return (await this.devApi.sendRequest('GET', '/tablets/logins')).json();
  }

  /** Restores both accounts, with pages on the three days before `currentTime`. */
  async resetAccounts(currentTime?: Date): Promise<void> {
    await this.devApi.sendRequest('POST', '/tablets/reset', { currentTime });
  }

  async getCounts(
    kind: TabletKind,
  ): Promise<{ downloadCounts: Record<string, number>; sentCodeCount: number }> {
    return (await this.devApi.sendRequest('GET', `/tablets/${kind}`)).json();
  }

  async writePage(kind: TabletKind, pageWrite: PageWrite): Promise<void> {
    await this.devApi.sendRequest('POST', `/tablets/${kind}/pages`, pageWrite);
  }

  async revokeCredentials(kind: TabletKind): Promise<void> {
    await this.devApi.sendRequest('POST', `/tablets/${kind}/revoke`);
  }

  async expireSession(kind: TabletKind): Promise<void> {
    await this.devApi.sendRequest('POST', `/tablets/${kind}/expire-session`);
  }

  async setBehavior(kind: TabletKind, behavior: CloudBehavior): Promise<void> {
    await this.devApi.sendRequest('PUT', `/tablets/${kind}/behavior`, behavior);
  }
}
