import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../api/client';
import type { User } from '../api/types';
import { readCachedAccess } from '../billing/access';
import type { JournalKeys } from '../crypto/keys';
import { openDatabase } from '../database/openDatabase';
import type { Dependencies } from '../dependencies';
import { JobRunner } from '../jobs/jobRunner';
import { readSettings } from '../settings/settings';
import { jobDefinitions } from './jobDefinitions';
import type { Journal } from './types';

function getDatabaseName(userId: string): string {
  return `${userId}.db`;
}

/** Opens the user's local database and starts its jobs. Does not wait for the network. */
export async function openJournal(
  dependencies: Dependencies,
  api: ApiClient,
  user: User,
  keys: JournalKeys,
): Promise<Journal> {
  const { database, runTransaction, close } = await openDatabase(
    dependencies.databases,
    getDatabaseName(user.id),
  );
  const settings = await readSettings({ database, keys }, user);
  const access = await readCachedAccess({ database, keys }, dependencies.clock);

  const journal: Journal = {
    dependencies,
    api,
    database,
    keys,
    billing: dependencies.createBilling(api),
    access: createStore(() => access),
    settings: createStore(() => settings),
    commitCount: createStore(() => 0),
    jobRunner: new JobRunner(() => journal, jobDefinitions),
    runSilentTransaction: (run) =>
      runTransaction((transaction) => run({ database: transaction, keys })),
    async runTransaction(run) {
      const result = await journal.runSilentTransaction(run);
      journal.commitCount.setState((count) => count + 1);
      return result;
    },
    async close() {
      await journal.jobRunner.stop();
      await close();
    },
  };
  journal.jobRunner.start();
  return journal;
}

/** Deletes the database and files of a journal that is not open. */
export async function deleteLocalJournal(
  dependencies: Dependencies,
  userId: string,
): Promise<void> {
  await dependencies.databases.deleteDatabase(getDatabaseName(userId));
  await dependencies.fileStore.deleteDirectory(userId);
}
