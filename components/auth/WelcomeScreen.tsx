import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useSession, useSessionState } from '@/hooks/useSession';
import { translate } from '@/locales';
import { requestSignInLink } from '@/services/auth/signInRequest';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';
import { describeFieldError } from './describeFieldError';
import { WelcomeIllustration } from './WelcomeIllustration';

export function WelcomeScreen(): ReactNode {
  const state = useSessionState();
  if (state.status !== 'signedOut') return null;

  return (
    <Screen footer={<EmailForm initialEmail={state.lastEmail ?? ''} />}>
      <View style={styles.hero}>
        <WelcomeIllustration />
        <Text variant="display" color="accent" role="heading" isCentered>
          {translate('common.appName')}
        </Text>
        <Text variant="quote" color="textSecondary" isCentered>
          {translate('auth.welcome.tagline')}
        </Text>
      </View>
      {state.hasSessionExpired && <Notice message={translate('auth.welcome.sessionExpired')} />}
    </Screen>
  );
}

function EmailForm({ initialEmail }: { initialEmail: string }): ReactNode {
  const session = useSession();
  const hasLargeText = useHasLargeText();
  const [email, setEmail] = useState(initialEmail);
  const linkRequest = useMutation({ mutationFn: () => requestSignInLink(session, email) });

  function changeEmail(text: string): void {
    setEmail(text);
    if (linkRequest.isError) linkRequest.reset();
  }

  function submitEmail(): void {
    if (!linkRequest.isPending) linkRequest.mutate();
  }

  return (
    <>
      <TextField
        label={translate('auth.welcome.emailLabel')}
        placeholder={translate('auth.welcome.emailPlaceholder')}
        value={email}
        onChangeText={changeEmail}
        onSubmitEditing={submitEmail}
        errorMessage={describeFieldError(linkRequest.error, 'auth.welcome.emailInvalid')}
        inputMode="email"
        enterKeyHint="send"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
      />
      <Button
        label={translate('auth.welcome.submit')}
        isLoading={linkRequest.isPending}
        onPress={submitEmail}
        style={styles.submit}
      />
      <Touchable
        role="link"
        onPress={() => router.push('/privacy')}
        style={!hasLargeText && styles.footnote}
      >
        <Text variant="caption" color="textTertiary" isCentered>
          {translate('auth.welcome.footnote')}{' '}
          <Text variant="caption" color="accent">
            {translate('auth.welcome.howItWorks')}
          </Text>
        </Text>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', gap: 6 },
  submit: { marginTop: spacing.xs },
  footnote: { maxWidth: 272, alignSelf: 'center' },
});
