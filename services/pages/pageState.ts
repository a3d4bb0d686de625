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

/** True when processing has stopped or is delayed, and the user can start it again. */
export function isStalled(state: PageState): boolean {
  return STALLED_STATES.includes(state);
}
