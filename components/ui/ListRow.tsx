import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, type ColorName } from '@/constants/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: IconName;
  /** Shown before the title, instead of an icon. */
  leading?: ReactNode;
  /** Replaces the chevron. A control here requires a row without `onPress`. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  icon,
  leading,
  trailing,
  isDestructive,
  onPress,
}: Props): ReactNode {
  return (
    <Card onPress={onPress} style={styles.row}>
      {icon ? <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} /> : leading}
      <View style={styles.texts}>
        <Text isStrong color={isDestructive ? 'danger' : 'textPrimary'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="bodySmall" color={subtitleColor}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="textTertiary" />)}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 13,
  },
  texts: { flex: 1, gap: 1 },
});
