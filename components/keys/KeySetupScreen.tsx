import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useSession, useSessionState } from '@/hooks/useSession';
import { translate } from '@/locales';
import { completeKeySetup } from '@/services/auth/keySetup';
import { encodeRecoveryPhrase } from '@/services/crypto/recoveryPhrase';
import { Button } from '../ui/Button';
import { ErrorNotice, Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { PhraseGrid } from './PhraseGrid';

export function KeySetupScreen(): ReactNode {
  const session = useSession();
  const state = useSessionState();
  const completion = useMutation({ mutationFn: () => completeKeySetup(session) });
  if (state.status !== 'keySetup') return null;

  return (
    <Screen
      footer={
        <Button
          label={translate('keys.setup.wordsWritten')}
          isLoading={completion.isPending}
          onPress={completion.mutate}
        />
      }
    >
      <Text variant="title" role="heading">
        {translate('keys.setup.wordsTitle')}
      </Text>
      <Text color="textSecondary">{translate('keys.setup.wordsMessage')}</Text>
      <PhraseGrid words={encodeRecoveryPhrase(state.contentKey)} />
      <Notice icon="key-outline" message={translate('keys.setup.warning')} />
      <ErrorNotice error={completion.error} />
    </Screen>
  );
}
