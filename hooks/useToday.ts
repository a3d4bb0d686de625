import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getEntryDate, type IsoDate } from '@/utils/dates';
import { useSettings } from './useJournal';
import { useDependencies } from './useSession';

const POLL_INTERVAL_MS = 15_000;

function subscribeToClock(listener: () => void): () => void {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Returns the current entry date, and renders again when the next day starts. */
export function useToday(): IsoDate {
  const { clock } = useDependencies();
  const { dayStartHour } = useSettings();
  return useSyncExternalStore(subscribeToClock, () =>
    getEntryDate(clock.getCurrentTime(), dayStartHour),
  );
}
