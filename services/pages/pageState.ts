import type { PageStatus } from '../api/types';
import type { Job, PageRow } from '../database/schema';

/** What a page is waiting for, as the screens explain it. */
export type PageState =
  | 'waiting'
  | 'uploading'
  | 'recognising'
  | 'retrying'
  | 'onOtherPhone'
  | 'imageChanged'
  | 'failed'
  | 'uploadRejected'
  | 'duplicate'
  | 'dateRequired'
  | 'yearRequired'
  | 'dateFull'
  | 'dateChangeRejected'
  | 'awaitingBatch'
  | 'done';

const STALLED_STATES: PageState[] = [
  'retrying',
  'onOtherPhone',
  'imageChanged',
  'failed',
  'uploadRejected',
];

const BLOCKED_STATES: PageState[] = [
  'duplicate',
  'dateRequired',
  'yearRequired',
  'dateFull',
  'dateChangeRejected',
];

/** `job` is this phone's upload or recognition job for the page. */
export function getPageState(page: PageRow, job: Job | null, isJobRunning: boolean): PageState {
  if (job && isJobRunning) return job.type === 'uploadPage' ? 'uploading' : 'recognising';
  if (job) return job.errorCode !== null && job.runAt !== 0 ? 'retrying' : 'waiting';
  if (page.blockReason === 'duplicate_page') return 'duplicate';
  if (page.blockReason === 'upload_rejected') return 'uploadRejected';
  if (page.blockReason === 'date_required') return 'dateRequired';
  if (page.blockReason === 'daily_page_limit') {
    return page.version === null ? 'dateFull' : 'dateChangeRejected';
  }
  if (page.status === 'failed') return 'failed';
  if (page.status !== 'done') return page.transcript === null ? 'onOtherPhone' : 'imageChanged';
  return page.isUndated ? 'awaitingBatch' : 'done';
}

/** A page that was read before its upload stays `done`. */
export function getPageStatus(page: PageRow, job: Job | null, state: PageState): PageStatus {
  if (!job || (job.type === 'uploadPage' && page.status === 'done')) return page.status;
  return state === 'uploading' || state === 'recognising' ? state : 'queued';
}

/** True when processing has stopped or is delayed, and the user can start it again. */
export function isStalled(state: PageState): boolean {
  return STALLED_STATES.includes(state);
}

/** True when the page is stalled, or needs a decision from the user. */
export function needsAttention(state: PageState): boolean {
  return isStalled(state) || BLOCKED_STATES.includes(state);
}
