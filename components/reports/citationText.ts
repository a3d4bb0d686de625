import { translate } from '@/locales';
import type { ReportView } from '@/services/reflections/reportViews';
import type { Citation } from '@/services/reflections/schemas';
import { formatDate } from '@/utils/formatDate';

export function describeCitationDate(
  { pages }: ReportView,
  { pageId }: Citation,
  dateFormat: 'weekday' | 'dayMonth',
): string {
  const page = pages.find(({ id }) => id === pageId);
  // During a pull, a report arrives before its pages.
  return page ? formatDate(page.entryDate, dateFormat) : translate('mirror.openPage');
}
