import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { spacing } from '@/constants/theme';
import { useExport } from '@/hooks/useExport';
import type { Journal } from '@/services/journal/types';
import { ExportOffer } from './ExportOffer';
import { ExportProgressCard } from './ExportProgressCard';
import { ExportResultCard } from './ExportResultCard';

/** The whole export flow. It reads no `JournalContext`, so it serves any open journal. */
export function ExportPanel({ journal }: { journal: Journal }): ReactNode {
  const flow = useExport(journal);
  const isOnline = useStore(journal.jobRunner.state, (state) => state.isOnline);

  function renderStep(): ReactNode {
    if (flow.isRunning)
      return <ExportProgressCard progress={flow.progress} onCancel={flow.discardExport} />;
    if (flow.result) return <ExportResultCard result={flow.result} flow={flow} />;
    return <ExportOffer isOnline={isOnline} error={flow.error} onStart={flow.startExport} />;
  }

  return <View style={styles.panel}>{renderStep()}</View>;
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
});
