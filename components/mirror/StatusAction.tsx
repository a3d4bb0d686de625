import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useJournalMutation } from '@/hooks/useJournalQuery';
import { translate, type TranslationKey } from '@/locales';
import type { DayStatus } from '@/services/reflections/dayState';
import type { Period } from '@/services/reflections/periods';
import { retryReflection } from '@/services/reflections/reflectionState';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/Notice';

/** An action without a `path` retries the reflection. */
const ACTION_BY_STATUS: Partial<Record<DayStatus, { label: TranslationKey; path?: string }>> = {
  failed: { label: 'common.tryAgain' },
  retrying: { label: 'common.tryAgain' },
  readOnly: { label: 'mirror.seePlans', path: '/paywall' },
  awaitingDeadline: { label: 'mirror.reviewPages', path: '/pending' },
  pagesDelayed: { label: 'mirror.reviewPages', path: '/pending' },
  pagesFailed: { label: 'mirror.reviewPages', path: '/pending' },
};

export function hasStatusAction(status: DayStatus): boolean {
  return status in ACTION_BY_STATUS;
}

interface Props {
  status: DayStatus;
  period: Period;
}

/** The button that unblocks a mirror or report, if the user can do so. */
export function StatusAction({ status, period }: Props): ReactNode {
  const retry = useJournalMutation(retryReflection);
  const action = ACTION_BY_STATUS[status];
  if (!action) return null;
  return (
    <>
      <Button
        label={translate(action.label)}
        variant="outline"
        isCompact
        onPress={() => (action.path ? router.push(action.path) : retry.mutate(period))}
        style={styles.button}
      />
      <ErrorNotice error={retry.error} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
});
