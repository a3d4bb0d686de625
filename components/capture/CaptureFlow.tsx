import { useCameraPermissions } from 'expo-camera';
import { router, useLocalSearchParams } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { useDeferredPaywall } from '@/hooks/useDeferredPaywall';
import { useDraftBatch } from '@/hooks/useDraftBatch';
import { useJournal } from '@/hooks/useJournal';
import { useJournalMutation } from '@/hooks/useJournalQuery';
import { useToday } from '@/hooks/useToday';
import { translate } from '@/locales';
import type { PickedFile } from '@/services/imports/filePicker';
import { backUpPhoto, setBackupDateChoice } from '@/services/imports/photoBackups';
import type { DateChoice } from '@/services/imports/saveDraft';
import { trackSystemDialog } from '@/services/lock/systemDialogs';
import { isEntryDate, type IsoDate } from '@/utils/dates';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { navigateBack } from '../ui/navigateBack';
import { AddPageScreen } from './AddPageScreen';
import { CameraDeniedSheet } from './CameraDeniedSheet';
import { CameraScreen } from './CameraScreen';
import type { PageSource } from './PageSourceList';
import { PhotoRecovery } from './PhotoRecovery';
import { RejectionSheet } from './RejectionSheet';
import { ReviewScreen } from './ReviewScreen';
import { SavingScreen } from './SavingScreen';

/** Add Page, the camera and Review are steps of one route, so one guard covers every way out. */
export function CaptureFlow(): ReactNode {
  const journal = useJournal();
  const { crashReporter, filePicker } = journal.dependencies;
  const initialDate = useInitialDate();
  const { batch, drafts, progress } = useDraftBatch();
  const [, requestCameraPermission] = useCameraPermissions({ get: false });
  const [cameraState, setCameraState] = useState<'closed' | 'open' | 'denied'>('closed');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [dateChoice, setDateChoice] = useState({ entryDate: initialDate, usesWrittenDates: false });

  const opening = useJournalMutation(async (_journal, getFiles: () => Promise<PickedFile[]>) =>
    batch.addFiles(await getFiles()),
  );
  const saving = useJournalMutation((_journal, choice: DateChoice) => batch.saveDrafts(choice));
  const { mutate: openFiles } = opening;
  const hasDrafts = drafts.length > 0;
  const savedCount = saving.data?.savedCount ?? 0;
  const isSaved = !hasDrafts && savedCount > 0;
  const isFinished = isSaved && saving.data?.rejections.length === 0;

  useDeferredPaywall();
  useEffect(() => {
    if (isFinished) navigateToSavedPages(dateChoice, initialDate);
  }, [isFinished, dateChoice, initialDate]);
  usePreventRemove(hasDrafts || cameraState === 'open', () => {
    if (cameraState === 'open') setCameraState('closed');
    else setIsConfirmingDiscard(true);
  });

  async function openSource(source: PageSource): Promise<void> {
    if (source === 'camera') {
      const { granted } = await trackSystemDialog(requestCameraPermission());
      setCameraState(granted ? 'open' : 'denied');
      return;
    }
    setCameraState('closed');
    openFiles(source === 'library' ? filePicker.pickImages : filePicker.pickDocuments);
  }

  function capturePhoto(takePhoto: () => Promise<string | undefined>): void {
    openFiles(async () => {
      const uri = await takePhoto();
      return uri ? [await backUpPhoto(journal, uri, dateChoice)] : [];
    });
  }

  function changeDate(nextChoice: DateChoice): void {
    setDateChoice(nextChoice);
    setBackupDateChoice(journal, nextChoice).catch(crashReporter.reportError);
  }

  function saveDrafts(finalChoice: DateChoice): void {
    changeDate(finalChoice);
    saving.mutate(finalChoice);
  }

  function closeRejections(): void {
    if (isSaved) navigateToSavedPages(dateChoice, initialDate);
    opening.reset();
    saving.reset();
  }

  function discardDrafts(): void {
    setIsConfirmingDiscard(false);
    void batch.discardDrafts();
  }

  function renderStep(): ReactNode {
    if (saving.isPending || isFinished) {
      const idleProgress = { completedCount: savedCount, totalCount: savedCount + drafts.length };
      return <SavingScreen progress={progress ?? idleProgress} />;
    }
    if (cameraState === 'open') {
      return (
        <CameraScreen
          drafts={drafts}
          isBusy={opening.isPending}
          error={opening.error}
          onCapture={capturePhoto}
          onOpenLibrary={() => openSource('library')}
          onClose={() => setCameraState('closed')}
        />
      );
    }
    const stepProps = { isBusy: opening.isPending, error: opening.error, onOpenSource: openSource };
    if (!hasDrafts) return <AddPageScreen {...stepProps} />;
    return (
      <ReviewScreen
        {...stepProps}
        batch={batch}
        drafts={drafts}
        progress={progress}
        dateChoice={dateChoice}
        onChangeDate={changeDate}
        onSave={saveDrafts}
      />
    );
  }

  return (
    <>
      {renderStep()}
      <PhotoRecovery
        onRecovered={(getFiles, storedDateChoice) => {
          if (storedDateChoice) setDateChoice(storedDateChoice);
          openFiles(getFiles);
        }}
      />
      <RejectionSheet
        rejections={[...(opening.data ?? []), ...(saving.data?.rejections ?? [])]}
        savedCount={savedCount}
        remainingCount={drafts.length}
        onClose={closeRejections}
      />
      <CameraDeniedSheet
        isOpen={cameraState === 'denied'}
        onOpenLibrary={() => openSource('library')}
        onClose={() => setCameraState('closed')}
      />
      <ConfirmSheet
        isOpen={isConfirmingDiscard && hasDrafts}
        title={translate('capture.discard.title', { count: drafts.length })}
        message={translate('capture.discard.message', { count: drafts.length })}
        confirmLabel={translate('capture.discard.confirm')}
        cancelLabel={translate('capture.discard.cancel')}
        isDestructive
        onConfirm={discardDrafts}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

/** The route's `date` if it is a valid past date, else the day on which the screen opened. */
function useInitialDate(): IsoDate {
  const today = useToday();
  const { date } = useLocalSearchParams();
  const [initialDate] = useState(isEntryDate(date) && date <= today ? date : today);
  return initialDate;
}

/** Pages of another day would not appear on the previous screen, so their own screen opens. */
function navigateToSavedPages(
  { entryDate, usesWrittenDates }: DateChoice,
  initialDate: IsoDate,
): void {
  if (usesWrittenDates) router.replace('/pending');
  else if (entryDate !== initialDate) router.replace(`/day/${entryDate}`);
  else navigateBack();
}
