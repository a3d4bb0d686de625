import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { DraftBatch, type BatchState } from '@/services/imports/draftBatch';
import { useJournal } from './useJournal';

/** Creates a batch that lives as long as the component; unmounting deletes its temporary files. */
export function useDraftBatch(): BatchState & { batch: DraftBatch } {
  const journal = useJournal();
  const [batch] = useState(() => new DraftBatch(journal));
  useEffect(() => () => void batch.closeDrafts(), [batch]);
  return { batch, ...useStore(batch.state) };
}
