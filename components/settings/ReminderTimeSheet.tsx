import { useState, type ReactNode } from 'react';
import { useReminderUpdate } from '@/hooks/useReminder';
import { translate } from '@/locales';
import { getRegionalFormat } from '@/locales/regionalFormat';
import type { TimeOfDay } from '@/services/reminder/notifications';
import { formatTimeOfDay } from '@/utils/formatDate';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { HOURS, NumberGrid } from './NumberGrid';

const MINUTES = [0, 15, 30, 45];

interface Props {
  initialTime: TimeOfDay;
  onClose: () => void;
}

export function ReminderTimeSheet({ initialTime, onClose }: Props): ReactNode {
  const [hour, setHour] = useState(initialTime.hour);
  const [minute, setMinute] = useState(initialTime.minute);
  const update = useReminderUpdate();

  return (
    <Sheet isOpen title={translate('settings.reminder.time')} onClose={onClose}>
      <Text variant="label">{translate('settings.reminder.hour')}</Text>
      <NumberGrid
        label={translate('settings.reminder.hour')}
        values={HOURS}
        selectedValue={hour}
        columnCount={getRegionalFormat().uses24HourClock ? 6 : 4}
        formatValue={(value) => formatTimeOfDay(value, 0, 'hour')}
        onSelect={setHour}
      />
      <Text variant="label">{translate('settings.reminder.minute')}</Text>
      <NumberGrid
        label={translate('settings.reminder.minute')}
        values={MINUTES}
        selectedValue={minute}
        columnCount={MINUTES.length}
        formatValue={(value) => formatTimeOfDay(hour, value, 'hourMinute')}
        onSelect={setMinute}
      />
      <Text variant="caption" color="textTertiary" isCentered>
        {translate('settings.reminder.privacyNote')}
      </Text>
      <ErrorNotice error={update.error} />
      <Button
        label={translate('common.save')}
        isLoading={update.isPending}
        onPress={() => update.mutate({ hour, minute }, { onSuccess: onClose })}
      />
    </Sheet>
  );
}
