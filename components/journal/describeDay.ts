import { translate } from '@/locales';
import type { JournalDay } from '@/services/pages/journalDays';

/** Returns, for example, "Calm · 2 pages". */
export function describeDay({ mirror, pageCount }: JournalDay): string {
  const pages = translate('common.pageCount', { count: pageCount });
  if (!mirror) return pages;
  return translate('journal.moodAndPages', {
    mood: translate(`mirror.moods.${mirror.moodLabel}`),
    pages,
  });
}
