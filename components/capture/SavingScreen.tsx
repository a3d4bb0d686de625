import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { translate } from '@/locales';
import type { BatchProgress } from '@/services/imports/draftBatch';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { ProgressBar } from '../ui/ProgressBar';
import { Screen } from '../ui/Screen';

export function SavingScreen({ progress }: { progress: BatchProgress }): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Screen header={<Header title={translate('capture.title')} />}>
      <EmptyState
        icon="lock-closed-outline"
        title={translate('capture.saving.title')}
        message={translate('capture.saving.message')}
      >
        <ProgressBar label={translate('capture.saving.progress')} {...progress} />
      </EmptyState>
    </Screen>
  );
}
