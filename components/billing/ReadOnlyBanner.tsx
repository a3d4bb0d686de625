import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, LARGE_FONT_SCALE, sizes, spacing } from '@/constants/theme';
import { useAccess } from '@/hooks/useJournal';
import { translate } from '@/locales';
import { getPaywallReason } from '@/services/billing/purchases';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function ReadOnlyBanner(): ReactNode {
  const reason = getPaywallReason(useAccess());
  return (
    <Touchable onPress={() => router.push('/paywall')} style={styles.banner}>
      <Icon name="book-outline" size={16} />
      <Text
        variant="bodySmall"
        isStrong
        style={styles.title}
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
      >
        {translate('billing.readOnly.title')}
      </Text>
      <Text
        variant="bodySmall"
        color="accent"
        style={styles.reason}
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
      >
        {translate(`billing.readOnly.${reason}`)}
      </Text>
      <Icon name="chevron-forward" size={14} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.screenPadding,
    backgroundColor: colors.accentTint,
  },
  title: { flexGrow: 1 },
  reason: { flexShrink: 1 },
});
