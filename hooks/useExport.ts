import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { deleteArchive } from '@/services/export/archives';
import { exportJournal } from '@/services/export/exportJournal';
import type { Archive, ExportProgress, ExportResult } from '@/services/export/types';
import type { Journal } from '@/services/journal/types';

export interface ExportFlow {
  isRunning: boolean;
  progress: ExportProgress | null;
  result: ExportResult | null;
  error: Error | null;
  isSharing: boolean;
  shareError: Error | null;
  sharedUris: ReadonlySet<string>;
  startExport(): void;
  shareArchive(archive: Archive): void;
  /** Cancels a running export, or deletes the files of a finished one. */
  discardExport(): void;
}

/** Runs one export at a time. Unmounting discards it, so no plaintext outlives the screen. */
export function useExport(journal: Journal): ExportFlow {
  const { dependencies } = journal;
  const controllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const [sharedUris] = useState(() => new Set<string>());
  useEffect(() => () => controllerRef.current?.abort(), []);

  function deleteArchives(archives: Archive[]): void {
    for (const archive of archives) {
      const isShared = sharedUris.has(archive.uri);
      deleteArchive(dependencies, archive, { isShared }).catch(
        dependencies.crashReporter.reportError,
      );
    }
  }

  const exportMutation = useMutation({
    async mutationFn(signal: AbortSignal) {
      const result = await exportJournal(journal, { signal, onProgress: setProgress });
      if (result) signal.addEventListener('abort', () => deleteArchives(result.archives));
      return result;
    },
  });
  const shareMutation = useMutation({
    mutationFn({ uri, fileName }: Archive) {
      sharedUris.add(uri);
      return dependencies.sharing.shareArchive(uri, fileName);
    },
    onError: (_error, { uri }) => sharedUris.delete(uri),
  });

  function discardExport(): void {
    controllerRef.current?.abort();
    exportMutation.reset();
    shareMutation.reset();
    setProgress(null);
  }

  function startExport(): void {
    discardExport();
    controllerRef.current = new AbortController();
    exportMutation.mutate(controllerRef.current.signal);
  }

  return {
    isRunning: exportMutation.isPending,
    progress,
    result: exportMutation.data ?? null,
    error: exportMutation.error,
    isSharing: shareMutation.isPending,
    shareError: shareMutation.error,
    sharedUris,
    startExport,
    shareArchive: shareMutation.mutate,
    discardExport,
  };
}
