import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import {
  deleteReminder,
  readReminderState,
  rescheduleReminder,
  updateReminder,
  type Reminder,
  type ReminderState,
} from '@/services/reminder/reminder';
import { subscribeToAppState } from './subscribeToAppState';
import { useIsAccountAbsent } from './useIsAccountAbsent';
import { useJournal } from './useJournal';
import { useDependencies } from './useSession';

const REMINDER_QUERY_KEY = ['reminder'];

export function useReminderState(): UseQueryResult<ReminderState> {
  const dependencies = useDependencies();
  const query = useQuery({
    queryKey: REMINDER_QUERY_KEY,
    queryFn: () => readReminderState(dependencies),
    staleTime: 0,
  });
  const { refetch } = query;
  // The permission can change while the app is in the background.
  useEffect(() => subscribeToAppState('active', () => void refetch()), [refetch]);
  return query;
}

export function useReminderUpdate(): UseMutationResult<void, Error, Partial<Reminder>> {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes) => updateReminder(dependencies, changes),
    onSettled: () => queryClient.invalidateQueries({ queryKey: REMINDER_QUERY_KEY }),
  });
}

/** Keeps the notification scheduled, and deletes the reminder when the account leaves the phone. */
export function useReminderScheduling(): void {
  const dependencies = useDependencies();
  const isAccountAbsent = useIsAccountAbsent();
  useEffect(() => {
    const { reportError } = dependencies.crashReporter;
    if (isAccountAbsent) {
      deleteReminder(dependencies).catch(reportError);
      return undefined;
    }
    const startRescheduling = (): void => void rescheduleReminder(dependencies).catch(reportError);
    startRescheduling();
    return subscribeToAppState('active', startRescheduling);
  }, [dependencies, isAccountAbsent]);
}

/** Opens Add Page when the notification is pressed, unless the journal is read-only. */
export function useReminderNavigation(): void {
  const { access, dependencies } = useJournal();
  useEffect(
    () =>
      dependencies.notifications.subscribeToPresses(() => {
        if (access.getState().isEntitled) router.navigate('/add');
      }),
    [access, dependencies],
  );
}
