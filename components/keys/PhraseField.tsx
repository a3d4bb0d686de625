import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type TextInputProps } from 'react-native';
import { sizes, spacing } from '@/constants/theme';
import { translate } from '@/locales';
import { analyzePhraseInput, applySuggestion } from '@/services/auth/phraseInput';
import { PHRASE_WORD_COUNT } from '@/services/crypto/recoveryPhrase';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { SecretView } from './SecretView';

const MAX_TEXT_LENGTH = 2000;

/** Keeps the text from autofill and from the keyboard's dictionary. Android needs a password type. */
const PRIVATE_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  keyboardType: Platform.OS === 'android' ? 'visible-password' : 'ascii-capable',
  spellCheck: false,
};

interface Props {
  text: string;
  /** `text` was submitted and is not the account's phrase. */
  isMismatch: boolean;
  onChangeText: (text: string) => void;
}

export function PhraseField({ text, isMismatch, onChangeText }: Props): ReactNode {
  const { words, unknownWord, suggestions } = analyzePhraseInput(text, isMismatch);

  function getErrorMessage(): string | null {
    if (!unknownWord) return isMismatch ? translate('keys.restore.mismatch') : null;
    return translate('keys.restore.unknownWord', {
      number: unknownWord.index + 1,
      word: unknownWord.word,
    });
  }

  return (
    <SecretView>
      <TextField
        {...PRIVATE_INPUT_PROPS}
        label={translate('keys.restore.fieldLabel')}
        placeholder={translate('keys.restore.placeholder')}
        value={text}
        onChangeText={onChangeText}
        errorMessage={getErrorMessage()}
        maxLength={MAX_TEXT_LENGTH}
        multiline
        style={styles.input}
      />
      <View style={styles.hints}>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion.word}
            label={suggestion.word}
            onPress={() => onChangeText(applySuggestion(words, suggestion))}
          />
        ))}
        <Text
          variant="bodySmall"
          color={words.length === PHRASE_WORD_COUNT ? 'accent' : 'textSecondary'}
          style={styles.count}
        >
          {translate('common.progress', {
            completedCount: words.length,
            totalCount: PHRASE_WORD_COUNT,
          })}
        </Text>
      </View>
    </SecretView>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 170, lineHeight: 24, textAlignVertical: 'top' },
  hints: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: 6,
    marginTop: spacing.xs,
  },
  count: { marginLeft: 'auto' },
});
