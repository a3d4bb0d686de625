import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import type { DevApi } from '../devApi';

const POLL_INTERVAL_MS = 2000;

interface Props {
  devApi: DevApi;
  isSignedOut: boolean;
  onLinkOpened: () => void;
}

export function MailRows({ devApi, isSignedOut, onLinkOpened }: Props): ReactNode {
  const { data: mails, error } = useQuery({
    queryKey: ['mails'],
    queryFn: () => devApi.listMails(),
    enabled: isSignedOut,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });
  const latestMail = mails?.[0];

  function openLink(token: string): void {
    router.push({ pathname: '/auth/open', params: { token } });
    onLinkOpened();
  }

  return (
    <>
      {error && <Notice tone="danger" message={error.message} />}
      {isSignedOut && !error && (
        <ListRow
          icon="log-in-outline"
          title={latestMail ? 'Open the latest sign-in link' : 'No sign-in link yet'}
          subtitle={latestMail ? `Sent to ${latestMail.to}` : 'Ask for one first, with any address'}
          onPress={latestMail && (() => openLink(latestMail.token))}
        />
      )}
      <ListRow
        icon="mail-open-outline"
        title="Open the inbox"
        subtitle="Mail stays on this computer"
        onPress={() => void Linking.openURL(devApi.getInboxUrl())}
      />
    </>
  );
}
