import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useSession } from '@/hooks/useSession';
import { translate } from '@/locales';
import { requestSignInLink } from '@/services/auth/signIn';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { describeError } from '../ui/errorText';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

export function WelcomeScreen(): ReactNode {
  const session = useSession();
  const [email, setEmail] = useState('');
  const linkRequest = useMutation({ mutationFn: () => requestSignInLink(session, email) });

  if (linkRequest.isSuccess) {
    return (
      <Screen>
        <EmptyState
          icon="mail-outline"
          title={translate('auth.inbox.title')}
          message={translate('auth.inbox.message', { email })}
        >
          <Button
            label={translate('auth.inbox.changeAddress')}
            variant="plain"
            onPress={linkRequest.reset}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen>
      <View style={styles.hero}>
        <Text variant="display" color="accent" role="heading" isCentered>
          {translate('common.appName')}
        </Text>
        <Text variant="quote" color="textSecondary" isCentered>
          {translate('auth.welcome.tagline')}
        </Text>
      </View>
      <TextField
        label={translate('auth.welcome.emailLabel')}
        placeholder={translate('auth.welcome.emailPlaceholder')}
        value={email}
        onChangeText={setEmail}
        errorMessage={linkRequest.error && describeError(linkRequest.error)}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
      />
      <Button
        label={translate('auth.welcome.submit')}
        isLoading={linkRequest.isPending}
        onPress={linkRequest.mutate}
      />
      <Text variant="caption" color="textTertiary" isCentered>
        {translate('auth.welcome.footnote')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs },
});
