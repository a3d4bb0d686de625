import type { StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/client';
import type { Access } from '../billing/access';
import type { Billing } from '../billing/billing';
import type { JournalKeys } from '../crypto/keys';
import type { Database } from '../database/openDatabase';
import type { Dependencies } from '../dependencies';
import type { JobRunner } from '../jobs/jobRunner';
import type { Settings } from '../settings/settings';

/** Read access to a journal's database. Both `Journal` and `Transaction` provide it. */
export interface Store {
  database: Pick<Database, 'select' | 'selectDistinct'>;
  keys: JournalKeys;
}

/** Write access, inside `Journal.runTransaction`. */
export interface Transaction extends Store {
  database: Database;
}

/** One account's open journal: the first argument of most service functions. */
export interface Journal extends Store {
  dependencies: Dependencies;
  api: ApiClient;
  billing: Billing;
  access: StoreApi<Access>;
  settings: StoreApi<Settings>;
  /** Increases after each commit. */
  commitCount: StoreApi<number>;
  jobRunner: JobRunner;
  /** Inside `run`, read and write through `transaction` only; using the journal would deadlock. */
  runTransaction<Result>(run: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** For writes that no screen and no job depends on: `commitCount` stays unchanged. */
  runSilentTransaction: Journal['runTransaction'];
  close(): Promise<void>;
}
