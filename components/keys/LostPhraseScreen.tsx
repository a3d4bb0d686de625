import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSignedInUser } from '@/hooks/useSession';
import { translate } from '@/locales';
import { formatIsoDate } from '@/utils/dates';
import { formatDate } from '@/utils/formatDate';
import { DeleteAccountSheet } from '../account/DeleteAccountSheet';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

const OPTIONS = [
  { name: 'otherPhone', icon: 'phone-portrait-outline' },
  { name: 'paper', icon: 'book-outline' },
  { name: 'startOver', icon: 'leaf-outline' },
] as const;

export function LostPhraseScreen(): ReactNode {
  const user = useSignedInUser();
  const [isConfirming, setIsConfirming] = useState(false);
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
      <DeleteAccountSheet
        isOpen={isConfirming}
        title={translate('keys.lostPhrase.confirmTitle')}
        message={translate('keys.lostPhrase.confirmMessage', { email: user.email })}
        confirmLabel={translate('keys.lostPhrase.confirm')}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  startOver: { marginTop: 'auto' },
});
