import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { translate } from '@/locales';
import { findDifferences } from '@/utils/words';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { MarkedText } from './MarkedText';

interface Props {
  /** Version 1 is the text that the page shows now. */
  number: number;
  text: string;
  otherTexts: string[];
  isSelected: boolean;
  onPress: () => void;
}

export function VersionCard({ number, text, otherTexts, isSelected, onPress }: Props): ReactNode {
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <View style={styles.header}>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'accent' : 'textTertiary'}
        />
        <Text variant="label" style={styles.title}>
          {translate('page.versions.name', { number })}
        </Text>
        {number === 1 && (
          <Text variant="caption" color="textSecondary">
            {translate('page.versions.current')}
          </Text>
        )}
      </View>
      {text.trim() === '' ? (
        <Text color="textSecondary">{translate('page.versions.emptyText')}</Text>
      ) : (
        <MarkedText
          text={text}
          variant="body"
          highlightedSpans={findDifferences(text, otherTexts)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  selected: { borderColor: colors.accent },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
