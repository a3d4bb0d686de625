import type { ReactNode } from 'react';
import { useToday } from '@/hooks/useToday';
import { translate } from '@/locales';
import { getYear, type IsoDate } from '@/utils/dates';
import { formatWrittenDay } from '@/utils/formatDate';
import { convertWrittenDate, type WrittenDate } from '@/utils/writtenDate';
import { YearPicker } from '../calendar/YearPicker';
import { Text } from '../ui/Text';

interface Props {
  writtenDate: WrittenDate;
  onSelect: (date: IsoDate) => void;
}

/** Completes a written date that has no year. */
export function WrittenYearPicker({ writtenDate, onSelect }: Props): ReactNode {
  const today = useToday();

  function selectYear(year: number): void {
    const date = convertWrittenDate(writtenDate, year, today);
    if (date) onSelect(date);
  }

  return (
    <>
      <Text color="textSecondary">
        {translate('page.yearSheetMessage', { date: formatWrittenDay(writtenDate) })}
      </Text>
      <YearPicker
        latestYear={getYear(today)}
        isYearDisabled={(year) => convertWrittenDate(writtenDate, year, today) === null}
        onSelect={selectYear}
      />
    </>
  );
}
