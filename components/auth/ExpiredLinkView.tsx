import { useMutation } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession, useSessionState, useSignedInUser } from '@/hooks/useSession';
import { translate } from '@/locales';
import { getLastEmail, requestSignInLink } from '@/services/auth/signInRequest';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorNotice } from '../ui/Notice';
import { Screen } from '../ui/Screen';

/** The server does not name an expired link's address, so a new link goes to the last one typed. */
export function ExpiredLinkView({ onClose }: { onClose: () => void }): ReactNode {
  const session = useSession();
  const user = useSignedInUser();
  const lastEmail = getLastEmail(useSessionState());
  const resend = useMutation({
    mutationFn: (email: string) => requestSignInLink(session, email),
  });
  const signedOutVariant = lastEmail ? 'knownAddress' : 'unknownAddress';
  const variant = user ? 'signedIn' : signedOutVariant;

  if (resend.isSuccess) return <Redirect href="/check-inbox" />;
  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={resend.error} />
          {lastEmail !== undefined && (
            <Button
              label={translate('auth.link.expired.resend')}
              isLoading={resend.isPending}
              onPress={() => resend.mutate(lastEmail)}
            />
          )}
          <Button
            label={translate(`auth.link.expired.${variant}.close`)}
            variant={lastEmail ? 'plain' : 'primary'}
            onPress={onClose}
          />
        </>
      }
    >
      <EmptyState
        icon="hourglass-outline"
        title={translate('auth.link.expired.title')}
        message={translate(`auth.link.expired.${variant}.message`, {
          email: user?.email ?? lastEmail,
        })}
      />
    </Screen>
  );
}
