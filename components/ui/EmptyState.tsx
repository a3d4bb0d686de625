import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** The next step, usually a button. */
  children?: ReactNode;
}

/** A centered message that fills the available space. */
export function EmptyState({ icon, title, message, children }: Props): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        <Icon name={icon} size={30} />
      </View>
      <Text variant="title" role="heading" isCentered>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  badge: {
    width: 72,
    height: 72,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentTint,
    boxShadow: `0 0 40px ${colors.accentTint}`,
  },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
