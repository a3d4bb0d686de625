import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useJournalMutation } from '@/hooks/useJournalQuery';
import { translate } from '@/locales';
import { confirmWord, correctWord } from '@/services/pages/editTranscript';
import { Pager } from '../calendar/Pager';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { ErrorNotice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { TextField } from '../ui/TextField';
import { DiscardGuard } from './DiscardGuard';
import { EditorRoute, type EditorProps } from './EditorRoute';
import { PageViewer } from './PageViewer';
import { TextExcerpt } from './TextExcerpt';

const CONTEXT_LENGTHS = { prefixLength: 24, suffixLength: 24 };
const EMPTY_SPAN = { start: 0, end: 0 };

export function CorrectWordScreen(): ReactNode {
  const { index = 0 } = useLocalSearchParams();
  return (
    <EditorRoute>{(props) => <WordEditor {...props} initialIndex={Number(index)} />}</EditorRoute>
  );
}

/** Steps through the uncertain words from `initialIndex`, and closes after the last. */
function WordEditor({
  page,
  transcript,
  initialIndex,
}: EditorProps & { initialIndex: number }): ReactNode {
  const [baseTranscript, setBaseTranscript] = useState(transcript);
  const [index, setIndex] = useState(initialIndex);
  const [typedText, setTypedText] = useState<string | null>(null);
  const { text, lowConfidenceSpans: spans } = baseTranscript;
  const [isFinished, setIsFinished] = useState(spans[index] === undefined);

  const span = spans[index] ?? EMPTY_SPAN;
  const word = text.slice(span.start, span.end);
  const replacement = typedText?.trim() ?? word;
  const hasChanges = replacement !== word;

  const saving = useJournalMutation(async (journal) => {
    const savedTranscript = hasChanges
      ? await correctWord(journal, page.id, { span, replacement }, baseTranscript)
      : await confirmWord(journal, page.id, span);
    const hasNewConflict =
      savedTranscript.conflictingTexts.length > baseTranscript.conflictingTexts.length;
    // The saved word has lost its span, so the same index now refers to the next word.
    if (hasNewConflict || index >= savedTranscript.lowConfidenceSpans.length)
      return setIsFinished(true);
    setBaseTranscript(savedTranscript);
    setTypedText(null);
  });

  function showWord(wordIndex: number): void {
    setIndex(wordIndex);
    setTypedText(null);
  }

  function saveWord(): void {
    if (!saving.isPending && !isFinished) saving.mutate();
  }

  const changeLabel = translate(replacement === '' ? 'page.word.remove' : 'common.save');
  const form = (
    <>
      <Pager
        previousLabel={translate('page.word.previous')}
        nextLabel={translate('page.word.next')}
        onPrevious={!hasChanges && index > 0 ? () => showWord(index - 1) : undefined}
        onNext={!hasChanges && index < spans.length - 1 ? () => showWord(index + 1) : undefined}
      >
        <TextExcerpt
          text={text}
          span={span}
          contextLengths={CONTEXT_LENGTHS}
          isCentered
          numberOfLines={3}
          aria-live="polite"
        />
      </Pager>
      <ErrorNotice error={saving.error} />
      <View style={styles.row}>
        <View style={styles.field}>
          <TextField
            label={translate('page.word.label')}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
            submitBehavior="submit"
            value={typedText ?? word}
            onChangeText={setTypedText}
            onSubmitEditing={saveWord}
          />
        </View>
        <Button
          label={hasChanges ? changeLabel : translate('page.word.confirm')}
          onPress={saveWord}
          style={styles.button}
        />
      </View>
    </>
  );

  const title = translate('page.word.title', { count: spans.length });
  return (
    <Screen header={<Header title={title} />} footer={form} isScrollable={false}>
      <PageViewer page={page} />
      <DiscardGuard hasChanges={hasChanges} isFinished={isFinished} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
  button: { minWidth: 104, paddingHorizontal: spacing.md },
});
