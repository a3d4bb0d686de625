import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '@/hooks/useJournal';
import { useJournalQuery } from '@/hooks/useJournalQuery';
import { useSignedInUser } from '@/hooks/useSession';
import { translate } from '@/locales';
import { countPages } from '@/services/pages/pageRows';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { Introduction } from '../ui/Introduction';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { StoreSubscriptionNotice } from './StoreSubscriptionNotice';

export function DeleteAccountScreen(): ReactNode {
  const email = useSignedInUser()?.email;
  const isOnline = useIsOnline();
  const pageCount = useJournalQuery(['totalPageCount'], countPages).data ?? 0;
  const [isConfirming, setIsConfirming] = useState(false);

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
      <DeleteAccountSheet
        isOpen={isConfirming}
        title={translate('account.deletion.confirmTitle')}
        message={translate('account.deletion.confirmMessage', { count: pageCount })}
        confirmLabel={translate('account.deletion.confirm')}
        cancelLabel={translate('account.deletion.keep')}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
