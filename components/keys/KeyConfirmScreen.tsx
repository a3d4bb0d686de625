import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useSession, useSessionState } from '@/hooks/useSession';
import { translate } from '@/locales';
import { completeKeySetup } from '@/services/auth/keySetup';
import { createPhraseChallenge } from '@/services/auth/phraseChallenge';
import { encodeRecoveryPhrase } from '@/services/crypto/recoveryPhrase';
import { Button } from '../ui/Button';
import { ErrorNotice, Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Introduction } from '../ui/Introduction';
import { WordChoice } from './WordChoice';

export function KeyConfirmScreen(): ReactNode {
  const state = useSessionState();
  return (
    state.status === 'keySetup' && (
      <PhraseChallenge words={encodeRecoveryPhrase(state.contentKey)} />
    )
  );
}

function PhraseChallenge({ words }: { words: string[] }): ReactNode {
  const session = useSession();
  const [questions] = useState(() => createPhraseChallenge(words));
  const [answersByIndex, setAnswersByIndex] = useState<Record<number, string>>({});
  const [wrongIndex, setWrongIndex] = useState<number | null>(null);
  const completion = useMutation({ mutationFn: () => completeKeySetup(session) });

  function selectAnswer(wordIndex: number, word: string): void {
    setAnswersByIndex({ ...answersByIndex, [wordIndex]: word });
    if (wordIndex === wrongIndex) setWrongIndex(null);
  }

  function submitAnswers(): void {
    const wrongQuestion = questions.find(
      ({ wordIndex }) => answersByIndex[wordIndex] !== words[wordIndex],
    );
    if (wrongQuestion) setWrongIndex(wrongQuestion.wordIndex);
    else completion.mutate();
  }

  return (
    <Screen>
      <Introduction
        label={translate('keys.setup.step', { number: 2 })}
        title={translate('keys.setup.confirmTitle')}
        message={translate('keys.setup.confirmMessage')}
      />
      {questions.map((question) => (
        <WordChoice
          key={question.wordIndex}
          question={question}
          selectedWord={answersByIndex[question.wordIndex]}
          isWrong={question.wordIndex === wrongIndex}
          onSelect={(word) => selectAnswer(question.wordIndex, word)}
        />
      ))}
      <View style={styles.actions}>
        {wrongIndex !== null && (
          <Notice
            tone="danger"
            message={translate('keys.setup.wrongWord', { number: wrongIndex + 1 })}
          />
        )}
        <ErrorNotice error={completion.error} />
        <Button
          label={translate('common.continue')}
          isDisabled={Object.keys(answersByIndex).length < questions.length}
          isLoading={completion.isPending}
          onPress={submitAnswers}
        />
        <Button
          label={translate('keys.setup.showWords')}
          variant="plain"
          onPress={() => router.dismissTo('/key-setup')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 'auto', gap: spacing.sm },
});
