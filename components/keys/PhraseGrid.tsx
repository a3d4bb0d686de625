import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { SecretView } from './SecretView';

const COLUMN_LENGTH = 12;

/** Shows the 24 words of a recovery phrase in two numbered columns. */
export function PhraseGrid({ words }: { words: string[] }): ReactNode {
  return (
    <SecretView>
      <Card style={styles.card}>
        {[0, COLUMN_LENGTH].map((offset) => (
          <View key={offset} style={styles.column}>
            {words.slice(offset, offset + COLUMN_LENGTH).map((word, index) => (
              <View key={index} accessible style={styles.row}>
                <Text variant="caption" color="textTertiary" style={styles.number}>
                  {offset + index + 1}
                </Text>
                <Text variant="bodyLarge" testID="phrase-word">
                  {word}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </Card>
    </SecretView>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 5 },
  column: { minWidth: '50%', gap: 5 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  number: { minWidth: 22, textAlign: 'right' },
});
