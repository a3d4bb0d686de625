import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import type { Citation, Statement } from '@/services/reflections/schemas';
import { Paragraph } from '../ui/Paragraph';
import { openStatement } from './openStatement';
import { QuoteBlock } from './QuoteBlock';

export interface StatementProps {
  statement: Statement;
  getCitationLabel: (citation: Citation, index: number) => string;
}

/** A paragraph of reflection, followed by the quotes that support it. */
export function StatementView({ statement, getCitationLabel }: StatementProps): ReactNode {
  return (
    <View style={styles.statement}>
      <Paragraph
        variant="bodyLarge"
        text={statement.text}
        onPress={() => openStatement(statement)}
      />
      {statement.citations.map((citation, index) => (
        <QuoteBlock key={index} citation={citation} label={getCitationLabel(citation, index)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  statement: { gap: 12, marginBottom: spacing.sm },
});
