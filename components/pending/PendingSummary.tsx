import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { translate } from '@/locales';
import { needsAttention } from '@/services/pages/pageState';
import type { PageSummary } from '@/services/pages/pageViews';
import { Introduction } from '../ui/Introduction';
import { ProgressBar } from '../ui/ProgressBar';

export function PendingSummary({ pages }: { pages: PageSummary[] }): ReactNode {
  if (pages.length === 0) return null;

  const attentionCount = pages.filter(({ state }) => needsAttention(state)).length;
  const hasJobs = pages.some(({ job }) => job !== null);
  // A notebook is read to its end before its first upload, so the page count alone would not move.
  const readCount = pages.filter(({ status }) => status === 'done').length;
  const isReadingBatch = pages.some(
    ({ job, isUndated }) => isUndated && job?.type === 'recognizePage',
  );
  return (
    <View style={styles.summary}>
      <Introduction
        title={
          attentionCount > 0
            ? translate('page.pending.attentionCount', { count: attentionCount })
            : translate('page.pending.waitingCount', { count: pages.length })
        }
        message={translate(hasJobs ? 'page.pending.keepOpen' : 'page.pending.safe')}
      />
      {isReadingBatch && (
        <ProgressBar
          label={translate('page.pending.readCount')}
          completedCount={readCount}
          totalCount={pages.length}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, marginBottom: spacing.md },
});
