import { verifyAccess } from '../billing/access';
import { enqueueJob } from '../jobs/jobQueue';
import { updateSettings } from '../settings/settings';
import { TABLET_KINDS } from '../sources/sourceRecord';
import { enqueuePull } from '../sync/pull';
import type { Journal } from './types';

/** Brings the journal up to date at launch, on return to the foreground and on reconnection. */
export async function refreshJournal(journal: Journal): Promise<void> {
  const timezone = journal.dependencies.locale.getTimezone();
  if (timezone !== journal.settings.getState().timezone)
    await updateSettings(journal, { timezone });
  await journal.runTransaction(async (transaction) => {
    await enqueuePull(transaction);
    // For every tablet, since the pull can bring one that was connected on another phone.
    for (const kind of TABLET_KINDS) await enqueueJob(transaction, 'syncSource', kind);
  });
  await verifyAccess(journal);
}
