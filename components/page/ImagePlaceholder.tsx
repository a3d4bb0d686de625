import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useJournal';
import { translate } from '@/locales';
import { getErrorCode } from '@/services/errors';
import { Button } from '../ui/Button';
import { describeError } from '../ui/errorText';
import { Icon } from '../ui/Icon';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

/** Fills the frame of a page image that is loading or failed to load. */
export function ImagePlaceholder({ query }: { query: UseQueryResult<string> }): ReactNode {
  const isOnline = useIsOnline();
  if (!query.isError) return <Skeleton style={styles.skeleton} />;

  const isAwaitingNetwork = !isOnline && getErrorCode(query.error) === 'network_error';
  return (
    <View style={styles.message}>
      <Icon
        name={isAwaitingNetwork ? 'cloud-offline-outline' : 'image-outline'}
        size={28}
        color="textTertiary"
      />
      <Text variant="bodySmall" color="textSecondary" isCentered>
        {isAwaitingNetwork
          ? translate('page.image.offline')
          : translate('page.image.failed', { reason: describeError(query.error) })}
      </Text>
      {!isAwaitingNetwork && (
        <Button
          label={translate('common.tryAgain')}
          variant="outline"
          isCompact
          onPress={() => void query.refetch()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexGrow: 1, backgroundColor: colors.border },
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: colors.surface,
  },
});
