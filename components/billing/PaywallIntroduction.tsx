import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { usePendingPageCount } from '@/hooks/usePages';
import { translate } from '@/locales';
import type { PaywallReason } from '@/services/billing/purchases';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { FeatureRow } from '../ui/FeatureRow';

/** In a shorter window, the list of benefits would push the plans out of view. */
const MIN_HEIGHT_FOR_BENEFITS = 740;

const BENEFITS = [
  { key: 'day', icon: 'sunny-outline' },
  { key: 'week', icon: 'pulse-outline' },
  { key: 'month', icon: 'leaf-outline' },
] as const;

export function PaywallIntroduction({ reason }: { reason: PaywallReason }): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_HEIGHT_FOR_BENEFITS;
  const pendingPageCount = usePendingPageCount();
  const title = translate(`billing.titles.${reason}`);
  const sentences = [translate(`billing.messages.${reason}`)];
  if (pendingPageCount > 0)
    sentences.push(translate('billing.waitingPages', { count: pendingPageCount }));
  const message = sentences.join(' ');

  if (reason === 'unverified') {
    return <EmptyState icon="cloud-offline-outline" title={title} message={message} />;
  }
  return (
    <View style={styles.introduction}>
      <Text variant={isCompact ? 'title' : 'display'} role="heading">
        {title}
      </Text>
      {(isCompact || reason !== 'new') && (
        <Text variant={isCompact ? 'bodySmall' : 'body'} color="textSecondary">
          {message}
        </Text>
      )}
      {!isCompact && (
        <View style={styles.benefits}>
          {BENEFITS.map(({ key, icon }) => (
            <FeatureRow
              key={key}
              icon={icon}
              title={translate(`billing.benefits.${key}.title`)}
              text={translate(`billing.benefits.${key}.text`)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, gap: spacing.sm },
  benefits: { gap: 14, marginTop: 12 },
});
