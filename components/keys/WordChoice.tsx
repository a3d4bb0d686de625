import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';
import { translate } from '@/locales';
import type { WordQuestion } from '@/services/auth/phraseChallenge';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The window width at which three eight-letter words fit in a row, at the default font size. */
const MIN_THREE_COLUMN_WIDTH = 320;

interface Props {
  question: WordQuestion;
  selectedWord: string | undefined;
  isWrong: boolean;
  onSelect: (word: string) => void;
}

export function WordChoice({ question, selectedWord, isWrong, onSelect }: Props): ReactNode {
  const label = translate('keys.setup.wordNumber', { number: question.wordIndex + 1 });
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale < MIN_THREE_COLUMN_WIDTH ? '45%' : '30%';
  const selectedStyle = isWrong ? styles.wrong : styles.selected;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <Text variant="heading" color={isWrong ? 'danger' : 'textPrimary'}>
        {label}
      </Text>
      <View style={styles.options}>
        {question.options.map((word) => {
          const isSelected = word === selectedWord;
          return (
            <Touchable
              key={word}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(word)}
              style={[styles.option, { flexBasis }, isSelected && selectedStyle]}
            >
              <Text
                color={isSelected ? 'background' : 'textPrimary'}
                isStrong={isSelected}
                isCentered
              >
                {word}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  option: {
    flexGrow: 1,
    paddingHorizontal: 2,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  wrong: { backgroundColor: colors.danger, borderColor: colors.danger },
});
