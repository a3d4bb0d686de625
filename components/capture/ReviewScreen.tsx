import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { sizes, spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useToday';
import { translate } from '@/locales';
import type { BatchProgress, DraftBatch } from '@/services/imports/draftBatch';
import { editDraft, moveDraft, type Draft } from '@/services/imports/drafts';
import type { DateChoice } from '@/services/imports/saveDraft';
import { rotateEdit } from '@/utils/crop';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Header } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { ErrorNotice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Screen } from '../ui/Screen';
import { Sheet } from '../ui/Sheet';
import { ArrangeSheet } from './ArrangeSheet';
import { CropControls } from './CropControls';
import { CropEditor } from './CropEditor';
import { DateChoiceRow } from './DateChoiceRow';
import { DraftStrip } from './DraftStrip';
import { LARGE_BATCH_PAGE_COUNT, LargeBatchSheet } from './LargeBatchSheet';
import { PageSourceList, type PageSource } from './PageSourceList';
import { ReviewToolbar, type ReviewTool } from './ReviewToolbar';
import { SplitSheet } from './SplitSheet';

type Panel = ReviewTool | 'sources' | 'remove' | 'largeBatch';

interface Props {
  batch: DraftBatch;
  drafts: Draft[];
  isBusy: boolean;
  progress: BatchProgress | null;
  error: Error | null;
  dateChoice: DateChoice;
  onChangeDate: (dateChoice: DateChoice) => void;
  onOpenSource: (source: PageSource) => void;
  onSave: (dateChoice: DateChoice) => void;
}

export function ReviewScreen(props: Props): ReactNode {
  const { batch, drafts, isBusy, progress, error, dateChoice } = props;
  const today = useToday();
  const [requestedIndex, selectIndex] = useState(0);
  const [openPanel, setOpenPanel] = useState<Panel | null>(null);
  const selectedIndex = Math.min(requestedIndex, drafts.length - 1);
  const draft = drafts[selectedIndex];
  if (!draft) return null;

  const closePanel = (): void => setOpenPanel(null);
  const editSelected = (changes: Partial<Draft>): void =>
    void batch.updateDrafts((current) => editDraft(current, draft.id, changes));
  const removeSelected = (): void => {
    closePanel();
    void batch.removeDraft(draft.id);
  };
  const moveAndSelect = (fromIndex: number, toIndex: number): void => {
    void batch.updateDrafts((current) => moveDraft(current, fromIndex, toIndex));
    selectIndex(toIndex);
  };
  const openSource = (source: PageSource): void => {
    closePanel();
    props.onOpenSource(source);
  };
  const requestSave = (): void => {
    const hasDefaultDate = dateChoice.entryDate === today && !dateChoice.usesWrittenDates;
    if (hasDefaultDate && drafts.length >= LARGE_BATCH_PAGE_COUNT) setOpenPanel('largeBatch');
    else props.onSave(dateChoice);
  };

  const title = translate('capture.review.title', {
    number: selectedIndex + 1,
    count: drafts.length,
  });
  const saveLabel = drafts.some(({ format }) => format === 'pdf')
    ? translate('capture.review.saveWithPdf')
    : translate('capture.review.save', { count: drafts.length });
  const removeButton = (
    <IconButton
      icon="trash-outline"
      label={translate('capture.remove.action')}
      onPress={() => setOpenPanel('remove')}
    />
  );
  const footer =
    openPanel === 'crop' ? (
      <CropControls
        crop={draft.crop}
        onChange={(crop) => editSelected({ crop })}
        onDone={closePanel}
      />
    ) : (
      <View style={styles.action}>
        {progress ? (
          <ProgressBar label={translate('capture.opening')} {...progress} />
        ) : (
          <Button label={saveLabel} isLoading={isBusy} onPress={requestSave} />
        )}
      </View>
    );

  return (
    <Screen
      isScrollable={false}
      header={<Header title={title} action={removeButton} />}
      footer={footer}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <CropEditor key={draft.uri} draft={draft} onChange={(crop) => editSelected({ crop })} />
        {openPanel !== 'crop' && (
          <View style={styles.controls}>
            <ErrorNotice error={error} />
            <DraftStrip
              drafts={drafts}
              selectedIndex={selectedIndex}
              isBusy={isBusy}
              onSelect={selectIndex}
              onMove={moveAndSelect}
              onAdd={() => setOpenPanel('sources')}
            />
            <ReviewToolbar
              draft={draft}
              draftCount={drafts.length}
              onRotate={() => editSelected(rotateEdit(draft))}
              onOpenTool={setOpenPanel}
            />
            <DateChoiceRow
              dateChoice={dateChoice}
              pageCount={drafts.length}
              onChange={props.onChangeDate}
            />
          </View>
        )}
      </ScrollView>

      {openPanel === 'split' && (
        <SplitSheet batch={batch} drafts={drafts} selectedDraft={draft} onClose={closePanel} />
      )}
      {openPanel === 'arrange' && (
        <ArrangeSheet
          batch={batch}
          selectedIndex={selectedIndex}
          lastIndex={drafts.length - 1}
          onMove={moveAndSelect}
          onClose={closePanel}
        />
      )}
      {openPanel === 'largeBatch' && (
        <LargeBatchSheet
          pageCount={drafts.length}
          onAnswer={(usesWrittenDates) => {
            closePanel();
            props.onSave({ ...dateChoice, usesWrittenDates });
          }}
          onClose={closePanel}
        />
      )}
      <Sheet
        isOpen={openPanel === 'sources'}
        title={translate('capture.review.addMore')}
        onClose={closePanel}
      >
        <PageSourceList onSelect={openSource} />
      </Sheet>
      <ConfirmSheet
        isOpen={openPanel === 'remove'}
        title={translate('capture.remove.title')}
        message={translate('capture.remove.message')}
        confirmLabel={translate('capture.remove.confirm')}
        isDestructive
        onConfirm={removeSelected}
        onClose={closePanel}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  controls: { gap: spacing.xs, paddingHorizontal: sizes.screenPadding, paddingTop: spacing.sm },
  action: { minHeight: sizes.button, justifyContent: 'center' },
});
