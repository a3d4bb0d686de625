import { useMutation, useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppPhase } from '@/hooks/useAppPhase';
import { useSession } from '@/hooks/useSession';
import { translate } from '@/locales';
import { openSignInLink, signInWithToken } from '@/services/auth/signIn';
import { getErrorCode } from '@/services/errors';
import { getInitialRoute, leavePublicRoute } from '../shell/initialRoute';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { describeError } from '../ui/errorText';
import { Screen } from '../ui/Screen';
import { PulseView } from '../ui/Skeleton';
import { ExpiredLinkView } from './ExpiredLinkView';
import { LinkConfirmationView } from './LinkConfirmationView';

export function SignInLinkScreen(): ReactNode {
  const token = String(useLocalSearchParams().token);
  return <SignInLink key={token} token={token} />;
}

function SignInLink({ token }: { token: string }): ReactNode {
  const session = useSession();
  const phase = useAppPhase();
  const link = useQuery({
    queryKey: ['signInLink', token],
    queryFn: () => openSignInLink(session, token),
    gcTime: 0,
  });
  const signIn = useMutation({ mutationFn: () => signInWithToken(session, token) });
  const closeLink = (): void => leavePublicRoute(phase);

  if (signIn.isSuccess || link.data?.status === 'signedIn')
    return <Redirect href={getInitialRoute(phase)} />;
  if (getErrorCode(link.error ?? signIn.error) === 'link_expired') {
    return <ExpiredLinkView onClose={closeLink} />;
  }
  if (link.isError) {
    return (
      <Screen
        footer={
          <>
            <Button label={translate('common.tryAgain')} onPress={() => void link.refetch()} />
            <Button label={translate('common.cancel')} variant="plain" onPress={closeLink} />
          </>
        }
      >
        <EmptyState
          icon="cloud-offline-outline"
          title={translate('auth.link.failedTitle')}
          message={describeError(link.error)}
        />
      </Screen>
    );
  }
  if (link.isPending) {
    return (
      <Screen>
        <PulseView aria-busy style={styles.progress}>
          <EmptyState icon="mail-open-outline" title={translate('auth.link.signingIn')} />
        </PulseView>
      </Screen>
    );
  }
  if (link.data.status === 'currentAccount') {
    return (
      <Screen footer={<Button label={translate('common.continue')} onPress={closeLink} />}>
        <EmptyState
          icon="checkmark-outline"
          title={translate('auth.link.currentAccount.title')}
          message={translate('auth.link.currentAccount.message', { email: link.data.email })}
        />
      </Screen>
    );
  }
  return (
    <LinkConfirmationView
      reason={link.data.status}
      email={link.data.email}
      isPending={signIn.isPending}
      error={signIn.error}
      onConfirm={signIn.mutate}
      onClose={closeLink}
    />
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1 },
});
