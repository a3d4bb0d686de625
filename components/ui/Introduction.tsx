import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

interface Props {
  label?: string;
  title: string;
  message?: string;
}

export function Introduction({ label, title, message }: Props): ReactNode {
  return (
    <View style={styles.heading}>
      {label !== undefined && <Text variant="label">{label}</Text>}
      <Text variant="title" role="heading">
        {title}
      </Text>
      {message !== undefined && <Text color="textSecondary">{message}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6, marginTop: 12 },
});
