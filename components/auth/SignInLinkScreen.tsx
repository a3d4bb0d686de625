import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useSession } from '@/hooks/useSession';
import { translate } from '@/locales';
import { signInWithToken } from '@/services/auth/signIn';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { describeError } from '../ui/errorText';
import { Screen } from '../ui/Screen';

export function SignInLinkScreen(): ReactNode {
  const session = useSession();
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const { mutate: signIn, error } = useMutation({
    mutationFn: (linkToken: string) => signInWithToken(session, linkToken),
  });
  useEffect(() => signIn(token), [signIn, token]);

  return (
    <Screen>
      {error ? (
        <EmptyState
          icon="link-outline"
          title={translate('auth.link.failedTitle')}
          message={describeError(error)}
        >
          <Button
            label={translate('auth.link.requestNew')}
            onPress={() => router.replace('/welcome')}
          />
        </EmptyState>
      ) : (
        <EmptyState icon="mail-open-outline" title={translate('auth.link.signingIn')} />
      )}
    </Screen>
  );
}
