import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccountDeletion } from '@/hooks/useAccountDeletion';
import { useIsOnline } from '@/hooks/useJournal';
import { useJournalQuery } from '@/hooks/useJournalQuery';
import { useSessionState } from '@/hooks/useSession';
import { translate } from '@/locales';
import { countPages } from '@/services/pages/pageRows';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Header } from '../ui/Header';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { Introduction } from '../ui/Introduction';
import { StoreSubscriptionNotice } from './StoreSubscriptionNotice';

export function DeleteAccountScreen(): ReactNode {
  const state = useSessionState();
  const isOnline = useIsOnline();
  const pageCount = useJournalQuery(['totalPageCount'], countPages).data ?? 0;
  const [isConfirming, setIsConfirming] = useState(false);
  const { isPending, isUnconfirmed, error, startDeletion } = useAccountDeletion(isConfirming);
  const email = 'account' in state ? state.account.user.email : '';

  return (
    <Screen
      header={<Header title={translate('account.deletion.title')} />}
      footer={
        <>
          {!isOnline && (
            <Text variant="bodySmall" color="textSecondary" isCentered>
              {translate('account.deletion.offline')}
            </Text>
          )}
          <Button
            label={translate('account.deletion.start')}
            variant="danger"
            isDisabled={!isOnline}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <Introduction
        title={translate('account.deletion.headline')}
        message={translate('account.deletion.introduction', { email })}
      />
      <ListRow
        icon="download-outline"
        title={translate('account.deletion.exportTitle')}
        subtitle={translate('account.deletion.exportDetail')}
        onPress={() => router.push('/export')}
      />
      <StoreSubscriptionNotice />
      <ConfirmSheet
        isOpen={isConfirming}
        title={translate('account.deletion.confirmTitle')}
        message={translate('account.deletion.confirmMessage', { count: pageCount })}
        confirmLabel={translate(isUnconfirmed ? 'common.tryAgain' : 'account.deletion.confirm')}
        cancelLabel={translate(isUnconfirmed ? 'account.deletion.later' : 'account.deletion.keep')}
        isDestructive
        isPending={isPending}
        error={error}
        onConfirm={startDeletion}
        // A request that was sent cannot be taken back, so the sheet stays until it ends.
        onClose={() => setIsConfirming(isPending)}
      >
        {isUnconfirmed && (
          <Notice
            tone="danger"
            title={translate('account.deletion.unconfirmedTitle')}
            message={translate('account.deletion.unconfirmedMessage')}
          />
        )}
      </ConfirmSheet>
    </Screen>
  );
}
