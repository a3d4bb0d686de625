import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '@/constants/theme';
import { useAccess, useIsOnline } from '@/hooks/useJournal';
import { translate } from '@/locales';
import type { SourceView } from '@/services/sources/sourceViews';
import { Button } from '../ui/Button';
import { describeErrorCode } from '../ui/errorText';
import { ErrorNotice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { TabletHero } from './TabletHero';
import { useStatusText } from './useStatusText';
import { useTabletAction } from './useTabletAction';

/** A tablet's state, explained, with the next step or the progress of its sync. */
export function SyncPanel({ source }: { source: SourceView }): ReactNode {
  const isOnline = useIsOnline();
  const { isEntitled } = useAccess();
  const { summary, isProblem, lastSyncText } = useStatusText(source);
  const action = useTabletAction(source);
  const isSyncing = source.status === 'connected' && source.isSyncing;
  const progress = isSyncing ? source.progress : null;

  return (
    <>
      <TabletHero
        title={getGeneralTitle(source) ?? summary}
        message={explainStatus(source, isOnline, isEntitled)}
        isDimmed={source.status !== 'connected'}
      />
      {progress ? (
        <View style={styles.progress}>
          <ProgressBar
            label={translate('sources.detail.progress', { count: progress.remainingNotebookCount })}
            completedCount={progress.completedCount}
            totalCount={progress.totalCount}
          />
        </View>
      ) : (
        <Button
          label={translate(
            action.name === 'pick' ? 'sources.notebooks.choose' : `sources.actions.${action.name}`,
          )}
          icon={action.name === 'sync' ? 'sync-outline' : undefined}
          isDisabled={action.isDisabled}
          isLoading={isSyncing}
          onPress={action.runAction}
        />
      )}
      {isProblem && lastSyncText !== null && (
        <Text variant="caption" color="textTertiary" isCentered>
          {lastSyncText}
        </Text>
      )}
      <ErrorNotice error={action.error} />
    </>
  );
}

/** Replaces a summary that the progress bar or the explanation would repeat. */
function getGeneralTitle(source: SourceView): string | null {
  if (source.status !== 'connected') return null;
  if (source.isSyncing) return translate('sources.status.syncing');
  return source.errorCode && translate('sources.status.failed');
}

function explainStatus(source: SourceView, isOnline: boolean, isEntitled: boolean): string {
  if (source.status === 'unreadable') return translate('errors.unreadable_record');
  if (source.status === 'disconnected') return translate('sources.detail.disconnected');
  if (!isEntitled) return translate('sources.detail.readOnly');
  if (source.status === 'error') return translate('sources.detail.expired');
  if (source.notebooks.length === 0) return translate('sources.detail.noNotebooks');
  if (!isOnline) return translate('sources.detail.offline');
  if (source.isSyncing) return translate('sources.detail.looking');
  if (source.errorCode === 'source_rate_limited') return translate('sources.detail.rateLimited');
  if (source.errorCode) return describeErrorCode(source.errorCode);
  if (!source.lastSync) return translate('sources.detail.automatic');
  return translate('sources.detail.result', { count: source.lastSync.importedPageCount });
}

const styles = StyleSheet.create({
  progress: { minHeight: sizes.button, justifyContent: 'center' },
});
