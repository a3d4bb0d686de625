import type { ReactNode } from 'react';
import { translate } from '@/locales';
import type { IsoDate } from '@/utils/dates';
import { formatDate } from '@/utils/formatDate';
import { openDay } from '../mirror/openDay';
import { ListRow } from '../ui/ListRow';

/** Accounts for writing that the figures do not include yet, and opens its first day. */
export function AwaitedDaysRow({ dates }: { dates: IsoDate[] }): ReactNode {
  const [firstDate] = dates;
  if (firstDate === undefined) return null;
  return (
    <ListRow
      icon="hourglass-outline"
      title={translate('reports.awaitedDays.title', {
        count: dates.length,
        date: formatDate(firstDate, 'weekdayDay'),
      })}
      subtitle={translate('reports.awaitedDays.message')}
      onPress={() => openDay(firstDate)}
    />
  );
}
