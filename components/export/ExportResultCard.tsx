import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import type { ExportFlow } from '@/hooks/useExport';
import { translate } from '@/locales';
import type { ExportResult } from '@/services/export/types';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ErrorNotice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { OmissionList } from './OmissionList';

const MEGABYTE = 1e6;
const GIGABYTE = 1e9;

function formatByteCount(byteCount: number): string {
  return byteCount >= GIGABYTE
    ? translate('account.export.gigabytes', { size: (byteCount / GIGABYTE).toFixed(1) })
    : translate('account.export.megabytes', {
        size: Math.max(0.1, byteCount / MEGABYTE).toFixed(1),
      });
}

interface Props {
  result: ExportResult;
  flow: ExportFlow;
}

export function ExportResultCard({ result, flow }: Props): ReactNode {
  const { archives, pageCount } = result;
  const byteCount = archives.reduce((sum, archive) => sum + archive.byteCount, 0);
  const hasParts = archives.length > 1;

  return (
    <>
      <OmissionList result={result} onRetry={flow.startExport} />
      <Card variant="accent" style={styles.card}>
        <View accessible aria-live="polite" style={styles.summary}>
          <Icon name="archive-outline" size={30} />
          <View style={styles.texts}>
            <Text variant="heading">{translate('account.export.ready')}</Text>
            <Text variant="bodySmall" color="textSecondary">
              {`${translate('common.pageCount', { count: pageCount })} · ${formatByteCount(byteCount)}`}
            </Text>
          </View>
        </View>
        {hasParts && <Text>{translate('account.export.parts', { count: archives.length })}</Text>}
        {archives.map((archive, index) => (
          <Button
            key={archive.uri}
            icon="share-outline"
            label={
              hasParts
                ? translate('account.export.sharePart', {
                    number: index + 1,
                    total: archives.length,
                  })
                : translate('account.export.share')
            }
            variant={flow.sharedUris.has(archive.uri) ? 'outline' : 'primary'}
            isDisabled={flow.isSharing}
            onPress={() => flow.shareArchive(archive)}
          />
        ))}
        <ErrorNotice error={flow.shareError} />
        <Text variant="caption" color="textSecondary" isCentered>
          {translate('account.export.removal')}
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1 },
});
