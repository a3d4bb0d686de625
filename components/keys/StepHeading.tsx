import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';

interface Props {
  label: string;
  title: string;
  message: string;
}

export function StepHeading({ label, title, message }: Props): ReactNode {
  return (
    <View style={styles.heading}>
      <Text variant="label">{label}</Text>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6, marginTop: 12 },
});
