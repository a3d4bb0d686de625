import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useSession, useSessionState } from '@/hooks/useSession';
import { translate } from '@/locales';
import type { SignInRequest } from '@/services/auth/accountStorage';
import { cancelSignInRequest } from '@/services/auth/signInRequest';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { ErrorNotice } from '../ui/Notice';
import { overrideBackButton } from '../ui/overrideBackButton';
import { Screen } from '../ui/Screen';
import { CodeForm } from './CodeForm';
import { ResendButton } from './ResendButton';

export function CheckInboxScreen(): ReactNode {
  const state = useSessionState();
  return state.status === 'awaitingMail' && <CheckInbox request={state.request} />;
}

function CheckInbox({ request }: { request: SignInRequest }): ReactNode {
  const session = useSession();
  const { mutate: cancelRequest, error } = useMutation({
    mutationFn: () => cancelSignInRequest(session, request),
  });

  // Welcome is not beneath this screen, so Android's back button would close the app.
  useFocusEffect(useCallback(() => overrideBackButton(cancelRequest), [cancelRequest]));

  return (
    <Screen footer={<CodeForm email={request.email} />}>
      <EmptyState
        icon="mail-outline"
        title={translate('auth.inbox.title')}
        message={translate(request.isRateLimited ? 'auth.inbox.rateLimited' : 'auth.inbox.message')}
      >
        <ListRow
          title={request.email}
          subtitle={translate('auth.inbox.changeAddress')}
          subtitleColor="accent"
          trailing={<Icon name="pencil-outline" size={18} />}
          onPress={cancelRequest}
        />
        <ResendButton key={request.requestedAt} request={request} />
        <ErrorNotice error={error} />
      </EmptyState>
    </Screen>
  );
}
