import { translate } from '@/locales';
import type { PageSummary } from '@/services/pages/pageViews';
import type { IsoDate } from '@/utils/dates';
import { formatDateWithOptionalYear } from '@/utils/formatDate';

/** The entry date of an undated page is provisional, so it is not shown. */
export function describePageDate(
  { entryDate, isUndated }: Pick<PageSummary, 'entryDate' | 'isUndated'>,
  dateFormat: 'weekdayDayMonth' | 'dayMonth',
  today: IsoDate,
): string {
  return isUndated
    ? translate('page.undated')
    : formatDateWithOptionalYear(entryDate, dateFormat, today);
}
