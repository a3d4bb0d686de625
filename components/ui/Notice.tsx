import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';
import { describeError } from './errorText';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  message: string;
  title?: string;
  icon?: IconName;
  tone?: 'accent' | 'danger';
  /** Compact buttons shown beneath the message. */
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'accent',
  icon = tone === 'danger' ? 'alert-circle-outline' : 'information-circle-outline',
  children,
}: Props): ReactNode {
  return (
    <View style={[styles.notice, styles[tone]]}>
      <Icon name={icon} color={tone} />
      <View style={styles.body}>
        <View accessible role={tone === 'danger' ? 'alert' : undefined} aria-live="polite">
          {title !== undefined && <Text isStrong>{title}</Text>}
          <Text variant="bodySmall" color={title ? 'textSecondary' : 'textPrimary'}>
            {message}
          </Text>
        </View>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

/** Renders nothing without an `error`. */
export function ErrorNotice({ error }: { error: Error | null | undefined }): ReactNode {
  return error && <Notice tone="danger" message={describeError(error)} />;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
    borderRadius: radii.lg,
    borderWidth: 1,
  },
  accent: { backgroundColor: colors.accentTint, borderColor: colors.accentBorder },
  danger: { backgroundColor: colors.dangerTint, borderColor: colors.dangerBorder },
  body: { flex: 1, justifyContent: 'center', gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
