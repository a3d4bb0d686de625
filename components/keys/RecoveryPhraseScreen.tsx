import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { subscribeToAppState } from '@/hooks/subscribeToAppState';
import { useJournal } from '@/hooks/useJournal';
import { translate } from '@/locales';
import { revealRecoveryPhrase } from '@/services/auth/revealPhrase';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { ErrorNotice, Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { PhraseGrid } from './PhraseGrid';

export function RecoveryPhraseScreen(): ReactNode {
  const journal = useJournal();
  // `gcTime` removes the words from the mutation cache as soon as they are hidden.
  const reveal = useMutation({ mutationFn: () => revealRecoveryPhrase(journal), gcTime: 0 });
  const { data: words, reset: hideWords } = reveal;

  // Listens only while the words are shown: Android's passcode prompt also backgrounds the app.
  useEffect(() => {
    if (!words) return undefined;
    return subscribeToAppState('background', hideWords);
  }, [hideWords, words]);

  const header = <Header title={translate('keys.reveal.title')} />;
  if (words) {
    return (
      <Screen
        header={header}
        footer={
          <Button label={translate('keys.reveal.hide')} variant="outline" onPress={hideWords} />
        }
      >
        <PhraseGrid words={words} />
        <Notice icon="key-outline" message={translate('keys.reveal.warning')} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={translate('keys.reveal.show')}
          isLoading={reveal.isPending}
          onPress={reveal.mutate}
        />
      }
    >
      <EmptyState
        icon="eye-off-outline"
        title={translate('keys.reveal.hiddenTitle')}
        message={translate('keys.reveal.hiddenMessage')}
      />
      <ErrorNotice error={reveal.error} />
    </Screen>
  );
}
