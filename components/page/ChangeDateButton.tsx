import { useState, type ReactNode } from 'react';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import { useJournalMutation } from '@/hooks/useJournalQuery';
import { translate } from '@/locales';
import { changeEntryDate } from '@/services/pages/pageActions';
import type { IsoDate } from '@/utils/dates';
import type { WrittenDate } from '@/utils/writtenDate';
import { DatePicker } from '../calendar/DatePicker';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import type { PageButtonProps } from './pageButtonProps';
import { WrittenYearPicker } from './WrittenYearPicker';

interface Props extends PageButtonProps {
  label: string;
  /** Null for an undated page. */
  entryDate: IsoDate | null;
  /** When set, only the year is chosen. */
  yearlessDate?: WrittenDate | null;
}

export function ChangeDateButton({
  pageId,
  entryDate,
  yearlessDate,
  ...buttonProps
}: Props): ReactNode {
  const runIfEntitled = useEntitlementGuard();
  const [isOpen, setIsOpen] = useState(false);
  const dateChange = useJournalMutation((journal, date: IsoDate) =>
    changeEntryDate(journal, pageId, date),
  );

  function closeSheet(): void {
    setIsOpen(false);
    dateChange.reset();
  }

  function selectDate(date: IsoDate): void {
    dateChange.mutate(date, { onSuccess: closeSheet });
  }

  return (
    <>
      <Button
        icon="calendar-outline"
        isCompact
        onPress={() => runIfEntitled(() => setIsOpen(true))}
        {...buttonProps}
      />
      <Sheet isOpen={isOpen} title={translate('page.dateSheetTitle')} onClose={closeSheet}>
        <ErrorNotice error={dateChange.error} />
        {yearlessDate ? (
          <WrittenYearPicker writtenDate={yearlessDate} onSelect={selectDate} />
        ) : (
          <DatePicker selectedDate={entryDate} onSelect={selectDate} />
        )}
      </Sheet>
    </>
  );
}
