import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, LARGE_FONT_SCALE, spacing } from '@/constants/theme';
import { usePendingPageCount } from '@/hooks/usePages';
import { translate } from '@/locales';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function OfflineBanner(): ReactNode {
  const count = usePendingPageCount();
  return (
    <View accessible role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="info" />
      <Text
        variant="bodySmall"
        color="info"
        style={styles.text}
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
      >
        {translate('common.offline', { count })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.infoSurface,
  },
  text: { flexShrink: 1 },
});
