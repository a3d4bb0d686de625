import { useEffect, type ReactNode } from 'react';
import { useJournalMutation, useJournalQuery } from '@/hooks/useJournalQuery';
import { useSession } from '@/hooks/useSession';
import { translate } from '@/locales';
import { finishRestore, readRestoreProgress } from '@/services/auth/keyRestore';
import { refreshJournal } from '@/services/journal/refreshJournal';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { describeErrorCode } from '../ui/errorText';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { PulseView } from '../ui/Skeleton';
import { Text } from '../ui/Text';

/** Shows a running count, because the change feed does not report its length. */
export function RestoringScreen(): ReactNode {
  const session = useSession();
  const progress = useJournalQuery(['restoreProgress'], readRestoreProgress);
  const retry = useJournalMutation(refreshJournal);
  const { pageCount = 0, isComplete, errorCode } = progress.data ?? {};

  useEffect(() => {
    if (isComplete) finishRestore(session);
  }, [isComplete, session]);

  return (
    <Screen
      footer={
        <>
          {errorCode && (
            <Button
              label={translate('common.tryAgain')}
              isLoading={retry.isPending}
              onPress={retry.mutate}
            />
          )}
          <Button
            label={translate('keys.restoring.skip')}
            variant="plain"
            onPress={() => finishRestore(session)}
          />
        </>
      }
    >
      <EmptyState
        icon="cloud-download-outline"
        title={translate('keys.restoring.title')}
        message={translate('keys.restoring.message')}
      >
        {errorCode ? (
          <Notice tone="danger" message={describeErrorCode(errorCode)} />
        ) : (
          <PulseView role="status" aria-live="polite">
            <Text variant="question" color="accent" isCentered>
              {translate('keys.restoring.pageCount', { count: pageCount })}
            </Text>
          </PulseView>
        )}
      </EmptyState>
    </Screen>
  );
}
