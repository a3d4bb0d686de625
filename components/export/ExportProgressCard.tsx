import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { translate } from '@/locales';
import { EXPORT_PHASES, type ExportProgress } from '@/services/export/types';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';

interface Props {
  /** Null until the first step has counted its work. */
  progress: ExportProgress | null;
  onCancel: () => void;
}

export function ExportProgressCard({ progress, onCancel }: Props): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const stepNumber = progress ? EXPORT_PHASES.indexOf(progress.phase) + 1 : 1;

  return (
    <>
      <Card variant="accent" style={styles.card}>
        <View style={styles.heading}>
          <Text variant="label">
            {translate('account.export.step', { number: stepNumber, total: EXPORT_PHASES.length })}
          </Text>
          <Text variant="heading" role="heading">
            {translate('account.export.running')}
          </Text>
        </View>
        {progress ? (
          <ProgressBar
            label={translate(`account.export.phases.${progress.phase}`)}
            completedCount={progress.completedCount}
            totalCount={progress.totalCount}
          />
        ) : (
          <Skeleton style={styles.heading}>
            <Text variant="bodySmall" color="textSecondary">
              {translate('account.export.preparing')}
            </Text>
            <SkeletonBlock height={6} />
          </Skeleton>
        )}
        <Text variant="caption" color="textSecondary">
          {translate('account.export.keepOpen')}
        </Text>
      </Card>
      <Button label={translate('common.cancel')} variant="plain" onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { gap: spacing.sm },
});
