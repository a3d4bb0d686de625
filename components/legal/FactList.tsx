import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { translate, type TranslationKey } from '@/locales';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  icon: IconName;
  variant: 'accent' | 'surface';
  textKeys: TranslationKey[];
}

export function FactList({ icon, variant, textKeys }: Props): ReactNode {
  return (
    <Card variant={variant} style={styles.card}>
      {textKeys.map((textKey) => (
        <View key={textKey} style={styles.fact}>
          <Icon name={icon} size={20} color={variant === 'accent' ? 'accent' : 'textTertiary'} />
          <Text style={styles.text}>{translate(textKey)}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 20 },
  fact: { flexDirection: 'row', gap: 12 },
  text: { flex: 1 },
});
