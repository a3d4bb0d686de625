import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { translate } from '@/locales';
import type { ExportResult } from '@/services/export/types';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const MAX_VISIBLE_COUNT = 3;

interface Props {
  result: ExportResult;
  onRetry: () => void;
}

/** Names what an export lacks. Renders nothing for a complete export. */
export function OmissionList({ result: { omissions, hasPendingPull }, onRetry }: Props): ReactNode {
  if (omissions.length === 0 && !hasPendingPull) return null;
  const hiddenCount = omissions.length - MAX_VISIBLE_COUNT;

  return (
    <Card style={styles.card}>
      {omissions.length > 0 && (
        <Text isStrong color="danger" role="alert">
          {translate('account.export.omissionCount', { count: omissions.length })}
        </Text>
      )}
      {omissions.slice(0, MAX_VISIBLE_COUNT).map(({ path, reason }, index) => (
        <View key={index} accessible>
          <Text variant="bodySmall">{path}</Text>
          <Text variant="caption" color="textSecondary">
            {translate(`account.omissions.${reason}`)}
          </Text>
        </View>
      ))}
      {hiddenCount > 0 && (
        <Text variant="bodySmall" color="textSecondary">
          {translate('account.export.moreOmissions', { count: hiddenCount })}
        </Text>
      )}
      {hasPendingPull && (
        <Text variant="bodySmall" color="textSecondary">
          {translate('account.export.pendingPull')}
        </Text>
      )}
      <Button
        label={translate('account.export.startAgain')}
        variant="outline"
        isCompact
        onPress={onRetry}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  button: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
