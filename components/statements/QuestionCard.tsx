import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { Card } from '../ui/Card';
import { Paragraph } from '../ui/Paragraph';
import { Text } from '../ui/Text';
import { CitationLink } from './CitationLink';
import { openStatement } from './openStatement';
import type { StatementProps } from './StatementView';

interface Props extends StatementProps {
  title?: string;
}

export function QuestionCard({ title, statement, getCitationLabel }: Props): ReactNode {
  const [citation] = statement.citations;
  return (
    <Card variant="accent" role="link" onPress={() => openStatement(statement)} style={styles.card}>
      {title !== undefined && <Text variant="label">{title}</Text>}
      <Paragraph variant="question" text={statement.text} />
      {citation && <CitationLink label={getCitationLabel(citation, 0)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
