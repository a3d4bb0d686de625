import { useState, type ReactNode } from 'react';
import { useSettings } from '@/hooks/useJournal';
import { useJournalMutation } from '@/hooks/useJournalQuery';
import { translate } from '@/locales';
import { updateSettings } from '@/services/settings/settings';
import { formatTimeOfDay } from '@/utils/formatDate';
import { ListRow } from '../ui/ListRow';
import { ErrorNotice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { HOURS, NumberGrid } from './NumberGrid';

export function DayStartRow(): ReactNode {
  const { dayStartHour } = useSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const update = useJournalMutation(updateSettings);
  const title = translate('settings.dayStart.title');

  function closeSheet(): void {
    update.reset();
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        icon="time-outline"
        title={title}
        subtitle={formatTimeOfDay(dayStartHour, 0, 'wholeHour')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={title} onClose={closeSheet}>
        <Text color="textSecondary">{translate('settings.dayStart.explanation')}</Text>
        <NumberGrid
          label={title}
          values={HOURS}
          selectedValue={dayStartHour}
          columnCount={4}
          formatValue={(hour) => formatTimeOfDay(hour, 0, 'wholeHour')}
          onSelect={(hour) => update.mutate({ dayStartHour: hour }, { onSuccess: closeSheet })}
        />
        <ErrorNotice error={update.error} />
        <Text variant="caption" color="textTertiary" isCentered>
          {translate('settings.dayStart.existingPages')}
        </Text>
      </Sheet>
    </>
  );
}
