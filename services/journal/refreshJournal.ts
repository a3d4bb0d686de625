import { verifyAccess } from '../billing/access';
import { updateSettings } from '../settings/settings';
import { enqueuePull } from '../sync/pull';
import type { Journal } from './types';

/** Brings the journal up to date at launch, on return to the foreground and on reconnection. */
export async function refreshJournal(journal: Journal): Promise<void> {
  const timezone = journal.dependencies.locale.getTimezone();
  if (timezone !== journal.settings.getState().timezone)
    await updateSettings(journal, { timezone });
  await journal.runTransaction(enqueuePull);
  await verifyAccess(journal);
}
