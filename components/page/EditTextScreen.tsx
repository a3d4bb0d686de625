import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { translate } from '@/locales';
import { Header } from '../ui/Header';
import { ErrorNotice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { ThemedInput } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';
import { DiscardGuard } from './DiscardGuard';
import { EditorRoute, type EditorProps } from './EditorRoute';
import { PageViewer } from './PageViewer';
import { useTextEditor } from './useTextEditor';

export function EditTextScreen(): ReactNode {
  return <EditorRoute>{(props) => <TextEditor {...props} />}</EditorRoute>;
}

function TextEditor(props: EditorProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { text, hasChanges, saving, changeText, clearUnsavedEdit } = useTextEditor(props);

  // In the header, the button leaves the space above the keyboard to the image and the text.
  const saveButton = (
    <Touchable
      disabled={!hasChanges || saving.isPending || saving.isSuccess}
      onPress={() => saving.mutate()}
      style={styles.saveButton}
    >
      <Text isStrong color="accent">
        {translate('common.save')}
      </Text>
    </Touchable>
  );
  return (
    <Screen
      header={<Header title={translate('page.actions.editText')} action={saveButton} />}
      isScrollable={false}
    >
      <PageViewer page={props.page} />
      <View style={[styles.form, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
        <ErrorNotice error={saving.error} />
        <ThemedInput
          aria-label={translate('page.editor.label')}
          placeholder={translate('page.editor.placeholder')}
          multiline
          autoCorrect={false}
          readOnly={saving.isPending}
          value={text}
          onChangeText={changeText}
          style={styles.input}
        />
      </View>
      <DiscardGuard
        hasChanges={hasChanges}
        isFinished={saving.isSuccess}
        onDiscard={clearUnsavedEdit}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  saveButton: { minWidth: sizes.touchTarget, paddingRight: spacing.sm },
  form: { flex: 1.3, gap: spacing.sm, paddingHorizontal: 12, paddingTop: 12 },
  input: {
    flex: 1,
    padding: 12,
    lineHeight: 24,
    textAlignVertical: 'top',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.surface,
  },
});
