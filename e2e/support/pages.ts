import { randomUUID } from 'node:crypto';
import { addProcessedPage } from '@/test/pages';

/** Launches the app on Page Detail of a page that the stand-in model reads as `text`. */
export async function launchOnPage(app, text, { reply = {}, prepareJournal = undefined } = {}) {
  const id = randomUUID();
  return app.launchSignedIn({
    path: `/page/${id}`,
    async prepareJournal(phone) {
      await addProcessedPage(phone, text, { id }, reply);
      await prepareJournal?.(phone, id);
    },
  });
}
