import { useState, type ReactNode } from 'react';
import { translate } from '@/locales';
import type { DraftBatch } from '@/services/imports/draftBatch';
import { canSplitDraft, splitDrafts, type Draft } from '@/services/imports/drafts';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface Props {
  batch: DraftBatch;
  drafts: Draft[];
  selectedDraft: Draft;
  onClose: () => void;
}

export function SplitSheet({ batch, drafts, selectedDraft, onClose }: Props): ReactNode {
  const [isRightToLeft, setIsRightToLeft] = useState(false);
  const splittableIds = drafts.filter(canSplitDraft).map(({ id }) => id);

  function splitSpreads(spreadIds: string[]): void {
    void batch.updateDrafts((current) => splitDrafts(current, spreadIds, isRightToLeft));
    onClose();
  }

  return (
    <Sheet isOpen title={translate('capture.split.title')} onClose={onClose}>
      <Text color="textSecondary">{translate('capture.split.message')}</Text>
      <ChoiceRow
        role="checkbox"
        title={translate('capture.split.rightToLeft')}
        isSelected={isRightToLeft}
        onPress={() => setIsRightToLeft(!isRightToLeft)}
      />
      <Button
        label={translate('capture.split.current')}
        onPress={() => splitSpreads([selectedDraft.id])}
      />
      {splittableIds.length > 1 && (
        <Button
          label={translate('capture.split.all')}
          variant="outline"
          onPress={() => splitSpreads(splittableIds)}
        />
      )}
    </Sheet>
  );
}
