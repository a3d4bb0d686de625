import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useJournalMutation } from '@/hooks/useJournalQuery';
import { translate } from '@/locales';
import { resolveConflict } from '@/services/pages/editTranscript';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { navigateBack } from '../ui/navigateBack';
import { ErrorNotice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { EditorRoute, type EditorProps } from './EditorRoute';
import { PagePreview } from './PagePreview';
import { VersionCard } from './VersionCard';

export function VersionsScreen(): ReactNode {
  return (
    <EditorRoute requiresEntitlement={false}>{(props) => <VersionPicker {...props} />}</EditorRoute>
  );
}

function VersionPicker({ page, transcript }: EditorProps): ReactNode {
  const texts = [...new Set([transcript.text, ...transcript.conflictingTexts])];
  const [pressedText, setPressedText] = useState<string>();
  // A sync can remove the pressed version while the screen is open.
  const selectedText = texts.find((text) => text === pressedText);
  const resolution = useJournalMutation((journal, text: string) =>
    resolveConflict(journal, page.id, text, transcript),
  );
  const header = <Header title={translate('page.versions.title')} />;

  function keepSelectedText(): void {
    if (selectedText !== undefined) resolution.mutate(selectedText, { onSuccess: navigateBack });
  }

  if (transcript.conflictingTexts.length === 0 && resolution.isIdle) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="checkmark-outline"
          title={translate('page.versions.resolvedTitle')}
          message={translate('page.versions.resolvedMessage')}
        >
          <Button label={translate('common.done')} variant="outline" onPress={navigateBack} />
        </EmptyState>
      </Screen>
    );
  }

  const footer = (
    <>
      <ErrorNotice error={resolution.error} />
      <Button
        label={translate('page.versions.keep')}
        isDisabled={selectedText === undefined}
        isLoading={resolution.isPending}
        onPress={keepSelectedText}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <Text color="textSecondary">{translate('page.versions.introduction')}</Text>
      <View role="radiogroup" style={styles.versions}>
        {texts.map((text, index) => (
          <VersionCard
            key={index}
            number={index + 1}
            text={text}
            otherTexts={texts.filter((otherText) => otherText !== text)}
            isSelected={text === selectedText}
            onPress={() => setPressedText(text)}
          />
        ))}
      </View>
      <PagePreview page={page} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  versions: { gap: spacing.sm },
});
