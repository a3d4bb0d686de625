import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSession, useSignedInUser } from '@/hooks/useSession';
import { translate } from '@/locales';
import { deleteAccount } from '@/services/account/deleteAccount';
import { formatIsoDate } from '@/utils/dates';
import { formatDate } from '@/utils/formatDate';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Header } from '../ui/Header';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

const OPTIONS = [
  { name: 'otherPhone', icon: 'phone-portrait-outline' },
  { name: 'paper', icon: 'book-outline' },
  { name: 'startOver', icon: 'leaf-outline' },
] as const;

export function LostPhraseScreen(): ReactNode {
  const session = useSession();
  const user = useSignedInUser();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: (isRetry: boolean) => deleteAccount(session, { isRetry }),
  });
  const isUnconfirmed = deletion.data === 'unconfirmed';
  if (!user) return null;

  const date = formatDate(formatIsoDate(new Date(user.createdAt)), 'dayMonthYear');
  return (
    <Screen
      header={
        <Header
          title={translate('keys.lostPhrase.title')}
          onBack={() => router.dismissTo('/key-restore')}
        />
      }
    >
      <Text color="textSecondary">{translate('keys.lostPhrase.message')}</Text>
      {OPTIONS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={translate(`keys.lostPhrase.${name}Title`)}
          subtitle={translate(`keys.lostPhrase.${name}Message`, { date })}
        />
      ))}
      <Button
        label={translate('keys.lostPhrase.startOver')}
        variant="danger"
        onPress={() => setIsConfirming(true)}
        style={styles.startOver}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title={translate('keys.lostPhrase.confirmTitle')}
        message={translate('keys.lostPhrase.confirmMessage', { email: user.email })}
        confirmLabel={translate('keys.lostPhrase.confirm')}
        isPending={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate(isUnconfirmed)}
        onClose={() => setIsConfirming(deletion.isPending)}
      >
        {isUnconfirmed && <Notice tone="danger" message={translate('errors.network_error')} />}
      </ConfirmSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  startOver: { marginTop: 'auto' },
});
