import { v4 as generateUuid } from 'uuid';
import { NO_EDIT, rotateEdit, splitCrop, type ImageEdit } from '@/utils/crop';
import type { FileFormat } from './fileFormat';
import type { PickedFile } from './filePicker';

/** A page that is not in the journal yet. With the format `pdf`, a whole PDF that is not split yet. */
export interface Draft extends PickedFile, ImageEdit {
  id: string;
  /** Of the temporary file at `uri`. */
  format: FileFormat;
  /** The SHA-256 of the file that the user picked. */
  fileHash: string;
  pdfPageIndex: number | null;
  /** The two halves of a spread share their `uri`. */
  isSpreadHalf: boolean;
}

export function createDraft(
  source: Pick<Draft, 'uri' | 'name' | 'backupId' | 'format' | 'fileHash'>,
  pdfPageIndex: number | null = null,
): Draft {
  return { ...source, ...NO_EDIT, id: generateUuid(), pdfPageIndex, isSpreadHalf: false };
}

export function editDraft(drafts: Draft[], draftId: string, changes: Partial<Draft>): Draft[] {
  return drafts.map((draft) => (draft.id === draftId ? { ...draft, ...changes } : draft));
}

export function rotateDrafts(drafts: Draft[]): Draft[] {
  return drafts.map((draft) => ({ ...draft, ...rotateEdit(draft) }));
}

export function moveDraft(drafts: Draft[], fromIndex: number, toIndex: number): Draft[] {
  const movedDrafts = [...drafts];
  movedDrafts.splice(toIndex, 0, ...movedDrafts.splice(fromIndex, 1));
  return movedDrafts;
}

export function canSplitDraft({ format, isSpreadHalf }: Draft): boolean {
  return format !== 'pdf' && !isSpreadHalf;
}

/** Replaces each draft in `spreadIds` with its two halves, in reading order. */
export function splitDrafts(drafts: Draft[], spreadIds: string[], isRightToLeft: boolean): Draft[] {
  return drafts.flatMap((draft) => {
    if (!spreadIds.includes(draft.id)) return draft;
    const crops = splitCrop(draft.crop);
    if (isRightToLeft) crops.reverse();
    return crops.map((crop) => ({ ...draft, id: generateUuid(), crop, isSpreadHalf: true }));
  });
}
