import { useState, type ReactNode } from 'react';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import { useJournalMutation } from '@/hooks/useJournalQuery';
import { translate } from '@/locales';
import { changeEntryDate } from '@/services/pages/pageActions';
import type { IsoDate } from '@/utils/dates';
import { DatePicker } from '../calendar/DatePicker';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import type { PageButtonProps } from './pageButtonProps';

interface Props extends PageButtonProps {
  label: string;
  entryDate: IsoDate;
}

export function ChangeDateButton({ pageId, entryDate, ...buttonProps }: Props): ReactNode {
  const runIfEntitled = useEntitlementGuard();
  const [isOpen, setIsOpen] = useState(false);
  const dateChange = useJournalMutation((journal, date: IsoDate) =>
    changeEntryDate(journal, pageId, date),
  );

  function closeSheet(): void {
    setIsOpen(false);
    dateChange.reset();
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
        <DatePicker
          selectedDate={entryDate}
          onSelect={(date) => dateChange.mutate(date, { onSuccess: closeSheet })}
        />
      </Sheet>
    </>
  );
}
