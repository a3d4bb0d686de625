import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useReminderState, useReminderUpdate } from '@/hooks/useReminder';
import { useDependencies } from '@/hooks/useSession';
import { translate } from '@/locales';
import type { ReminderState } from '@/services/reminder/reminder';
import { formatTimeOfDay } from '@/utils/formatDate';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { ErrorNotice, Notice } from '../ui/Notice';
import { ReminderTimeSheet } from './ReminderTimeSheet';
import { SwitchRow } from './SwitchRow';

export function ReminderRows(): ReactNode {
  const { notifications } = useDependencies();
  const { data: reminder, error: readError } = useReminderState();
  const update = useReminderUpdate();
  const settingsLaunch = useMutation({ mutationFn: () => notifications.openSystemSettings() });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isOn = reminder !== undefined && reminder.isEnabled && !reminder.isBlocked;

  return (
    <>
      <SwitchRow
        icon="notifications-outline"
        title={translate('settings.reminder.title')}
        subtitle={reminder ? describeReminder(reminder) : translate('common.loading')}
        isOn={isOn}
        onChange={(isEnabled) => update.mutate({ isEnabled })}
      />
      {isOn && (
        <ListRow
          icon="alarm-outline"
          title={translate('settings.reminder.changeTime')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {reminder?.isEnabled && reminder.isBlocked && (
        <Notice
          icon="notifications-off-outline"
          message={translate('settings.reminder.blockedExplanation')}
        >
          <Button
            label={translate('settings.reminder.openSystemSettings')}
            variant="outline"
            isCompact
            onPress={settingsLaunch.mutate}
          />
          <Button
            label={translate('common.cancel')}
            variant="plain"
            isCompact
            onPress={() => update.mutate({ isEnabled: false })}
          />
        </Notice>
      )}
      <ErrorNotice error={readError ?? update.error ?? settingsLaunch.error} />
      {isSheetOpen && reminder && (
        <ReminderTimeSheet initialTime={reminder} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function describeReminder({ isBlocked, isEnabled, hour, minute }: ReminderState): string {
  if (isBlocked) return translate('settings.reminder.blocked');
  if (!isEnabled) return translate('settings.reminder.off');
  return translate('settings.reminder.daily', { time: formatTimeOfDay(hour, minute, 'time') });
}
