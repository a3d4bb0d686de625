import { memo, type ReactNode } from 'react';
import { useJournalMonth } from '@/hooks/useJournalDays';
import { translate } from '@/locales';
import { getMonth, type IsoDate } from '@/utils/dates';
import { formatDate } from '@/utils/formatDate';
import { openDay } from '../mirror/openDay';
import { ThumbnailRow } from '../page/ThumbnailRow';
import { Paragraph } from '../ui/Paragraph';
import { ListSkeleton } from '../ui/ScreenList';
import { Text } from '../ui/Text';
import { describeDay } from './describeDay';

/** Rows share the query of their month, so only the months near the screen are decrypted. */
export const DayRow = memo(function DayRow({ date }: { date: IsoDate }): ReactNode {
  const day = useJournalMonth(getMonth(date)).data?.[date];
  if (!day) return <ListSkeleton rowCount={1} />;

  const quote = day.mirror?.reflection[0]?.citations[0]?.quote;
  return (
    <ThumbnailRow
      page={day.firstPage}
      title={formatDate(date, 'weekdayDay')}
      detail={describeDay(day)}
      onPress={() => openDay(date)}
    >
      {quote !== undefined && (
        <Paragraph
          variant="quote"
          color="textSecondary"
          numberOfLines={1}
          text={translate('common.quoted', { quote })}
        />
      )}
      {!day.mirror && (
        <Text variant="bodySmall" color="textTertiary">
          {translate('journal.noMirror')}
        </Text>
      )}
    </ThumbnailRow>
  );
});
