import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccess, useIsOnline } from '@/hooks/useJournal';
import { translate } from '@/locales';
import { TabletSection } from '../sources/TabletSection';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { ErrorNotice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { OpeningPlaceholder } from './OpeningPlaceholder';
import { PageSourceList, type PageSource } from './PageSourceList';
import { ProcessingNoticeSheet } from './ProcessingNoticeSheet';

interface Props {
  /** True from the moment a picker opens until its files have been checked. */
  isBusy: boolean;
  error: Error | null;
  onOpenSource: (source: PageSource) => void;
}

export function AddPageScreen({ isBusy, error, onOpenSource }: Props): ReactNode {
  const { isEntitled } = useAccess();
  const isOnline = useIsOnline();
  const header = <Header title={translate('capture.title')} />;

  if (!isEntitled) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="camera-outline"
          title={translate('capture.readOnly.title')}
          message={translate('capture.readOnly.message')}
        >
          <Button
            label={translate('capture.readOnly.action')}
            onPress={() => router.push('/paywall')}
          />
        </EmptyState>
      </Screen>
    );
  }
  if (isBusy) {
    return (
      <Screen header={header}>
        <OpeningPlaceholder />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <ErrorNotice error={error} />
      <PageSourceList onSelect={onOpenSource} />
      {!isOnline && (
        <Text variant="bodySmall" color="textTertiary" isCentered>
          {translate('capture.offline')}
        </Text>
      )}
      <TabletSection />
      <ProcessingNoticeSheet />
    </Screen>
  );
}
