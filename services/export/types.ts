import type { Journal } from '../journal/types';
import type { StagingArea } from './stagingArea';

export const EXPORT_PHASES = ['images', 'days', 'reports', 'archives'] as const;

export interface ExportProgress {
  phase: (typeof EXPORT_PHASES)[number];
  completedCount: number;
  totalCount: number;
}

/** Content that the export lacks. */
export interface Omission {
  /** The file in the archive that is absent or incomplete. */
  path: string;
  reason: 'fileUnavailable' | 'fileUnreadable' | 'transcriptUnreadable' | 'reflectionUnreadable';
}

/** The state that the steps of one export share. */
export interface ExportContext {
  journal: Journal;
  stagingArea: StagingArea;
  omissions: Omission[];
  signal: AbortSignal;
  /** Throws once the export is cancelled. */
  reportProgress(progress: ExportProgress): void;
}

/** A plaintext ZIP file in the temporary directory. */
export interface Archive {
  uri: string;
  fileName: string;
  byteCount: number;
}

export interface ExportResult {
  archives: Archive[];
  pageCount: number;
  omissions: Omission[];
  /** True when the server may have changes that this phone has not pulled. */
  hasPendingPull: boolean;
}
