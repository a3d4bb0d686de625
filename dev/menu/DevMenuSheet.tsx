import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useSession, useSessionState } from '@/hooks/useSession';
import { BillingMenuSection } from '../billing/BillingMenuSection';
import { DevApi } from '../devApi';
import type { SampleProgress } from '../sampleJournal/fillSampleJournal';
import { openSampleJournal } from '../sampleJournal/openSampleJournal';
import { SourcesMenuSection } from '../sources/SourcesMenuSection';
import { addSamplePage } from './addSamplePage';
import { MailRows } from './MailRows';
import { MenuHandle } from './MenuHandle';
import { ModelNotice } from './ModelNotice';

export function DevMenuSheet(): ReactNode {
  const session = useSession();
  const state = useSessionState();
  const journal = state.status === 'ready' ? state.journal : null;
  const isSignedOut = state.status === 'signedOut' || state.status === 'awaitingMail';
  const devApi = new DevApi(session.dependencies.apiUrl);
  const [isOpen, setIsOpen] = useState(false);
  const [progress, setProgress] = useState<SampleProgress | null>(null);
  const closeMenu = (): void => setIsOpen(false);
  const action = useMutation({
    mutationFn: (runAction: () => Promise<void>) => runAction(),
    onMutate: () => setProgress(null),
    onSuccess: closeMenu,
  });

  if (!isOpen) {
    return <MenuHandle isProminent={isSignedOut} onPress={() => setIsOpen(true)} />;
  }

  return (
    <Sheet isOpen title="Dev menu" onClose={closeMenu}>
      <Text variant="bodySmall" color="textSecondary">
        Shortcuts for trying Longhand. Not in a release.
      </Text>
      {action.error && <Notice tone="danger" message={action.error.message} />}
      {action.isPending ? (
        <ActionProgress progress={progress} />
      ) : (
        <>
          <ListRow
            icon="book-outline"
            title="Open the sample journal"
            subtitle="Ten weeks, in a new demo account"
            onPress={() => action.mutate(() => openSampleJournal(session, devApi, setProgress))}
          />
          {journal && (
            <ListRow
              icon="create-outline"
              title="Add a sample page"
              subtitle="Invented handwriting, dated today"
              onPress={() => action.mutate(() => addSamplePage(journal, devApi))}
            />
          )}
          <MailRows devApi={devApi} isSignedOut={isSignedOut} onLinkOpened={closeMenu} />
          <ModelNotice devApi={devApi} />
          {journal && <BillingMenuSection journal={journal} />}
          {journal && <SourcesMenuSection />}
        </>
      )}
    </Sheet>
  );
}

function ActionProgress({ progress }: { progress: SampleProgress | null }): ReactNode {
  if (progress) return <ProgressBar label="Writing the pages" {...progress} />;
  return (
    <Skeleton>
      <SkeletonBlock height={33} />
    </Skeleton>
  );
}
