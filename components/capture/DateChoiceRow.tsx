import { useState, type ReactNode } from 'react';
import { MAX_PAGES_PER_ENTRY_DATE } from '@/constants/limits';
import { useToday } from '@/hooks/useToday';
import { translate } from '@/locales';
import type { DateChoice } from '@/services/imports/saveDraft';
import { shiftDate, type IsoDate } from '@/utils/dates';
import { formatDateWithOptionalYear } from '@/utils/formatDate';
import { DatePicker } from '../calendar/DatePicker';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

interface Props {
  dateChoice: DateChoice;
  pageCount: number;
  onChange: (dateChoice: DateChoice) => void;
}

export function DateChoiceRow({ dateChoice, pageCount, onChange }: Props): ReactNode {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const { entryDate, usesWrittenDates } = dateChoice;
  const isOverLimit = !usesWrittenDates && pageCount > MAX_PAGES_PER_ENTRY_DATE;
  const detail = usesWrittenDates
    ? translate('capture.date.writtenDatesDetail')
    : formatDateWithOptionalYear(entryDate, 'weekdayDayMonth', today);

  function selectChoice(selectedChoice: DateChoice): void {
    setIsOpen(false);
    onChange(selectedChoice);
  }

  return (
    <>
      <ListRow
        icon="calendar-outline"
        title={getChoiceTitle(dateChoice, today)}
        subtitle={
          isOverLimit
            ? translate('capture.date.overLimit', { count: MAX_PAGES_PER_ENTRY_DATE })
            : detail
        }
        subtitleColor={isOverLimit ? 'accent' : 'textSecondary'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={translate('capture.date.title')}
        onClose={() => setIsOpen(false)}
      >
        <ChoiceRow
          role="checkbox"
          title={translate('capture.date.useWrittenDates')}
          subtitle={translate('capture.date.writtenDatesHint')}
          isSelected={usesWrittenDates}
          onPress={() => selectChoice({ entryDate: today, usesWrittenDates: !usesWrittenDates })}
        />
        <DatePicker
          selectedDate={usesWrittenDates ? null : entryDate}
          onSelect={(date) => selectChoice({ entryDate: date, usesWrittenDates: false })}
        />
      </Sheet>
    </>
  );
}

function getChoiceTitle({ entryDate, usesWrittenDates }: DateChoice, today: IsoDate): string {
  if (usesWrittenDates) return translate('capture.date.writtenDates');
  if (entryDate === today) return translate('capture.date.today');
  const isYesterday = entryDate === shiftDate(today, -1);
  return translate(isYesterday ? 'capture.date.yesterday' : 'capture.date.earlier');
}
