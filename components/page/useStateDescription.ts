import { useAccess, useIsOnline } from '@/hooks/useJournal';
import { translate } from '@/locales';
import { needsAttention, type PageState } from '@/services/pages/pageState';
import type { PageSummary } from '@/services/pages/pageViews';
import { formatTime, formatWrittenDay } from '@/utils/formatDate';
import { describeErrorCode } from '../ui/errorText';
import type { IconName } from '../ui/Icon';

const ICON_BY_STATE: Record<PageState, IconName> = {
  waiting: 'time-outline',
  uploading: 'cloud-upload-outline',
  recognising: 'glasses-outline',
  retrying: 'time-outline',
  onOtherPhone: 'phone-portrait-outline',
  imageChanged: 'pencil-outline',
  failed: 'alert-circle-outline',
  uploadRejected: 'alert-circle-outline',
  duplicate: 'copy-outline',
  dateRequired: 'calendar-outline',
  yearRequired: 'calendar-outline',
  dateFull: 'calendar-outline',
  dateChangeRejected: 'calendar-outline',
  awaitingBatch: 'time-outline',
  done: 'checkmark-outline',
};

interface StateDescription {
  icon: IconName;
  tone: 'accent' | 'danger';
  title: string;
  message: string;
  hasActions: boolean;
}

export function useStateDescription({
  state,
  status,
  job,
  errorCode,
  yearlessDate,
}: PageSummary): StateDescription {
  const { isEntitled } = useAccess();
  const isOnline = useIsOnline();

  const isPaused = job !== null && !(isEntitled && isOnline);
  if (isPaused) {
    return {
      icon: ICON_BY_STATE.waiting,
      tone: 'accent',
      title: translate('page.states.waiting.title'),
      message: translate(isEntitled ? 'page.waitingOffline' : 'page.waitingForSubscription'),
      hasActions: false,
    };
  }

  const awaitsOnlyUpload = state === 'waiting' && status === 'done';
  const values = {
    reason: describeErrorCode(job?.errorCode ?? errorCode ?? 'unknown_error'),
    date: yearlessDate && formatWrittenDay(yearlessDate),
    time: formatTime(new Date(job?.runAt ?? 0)),
  };
  return {
    icon: ICON_BY_STATE[state],
    tone: state === 'failed' || state === 'uploadRejected' ? 'danger' : 'accent',
    title: translate(`page.states.${state}.title`, values),
    message: translate(
      awaitsOnlyUpload ? 'page.waitingForUpload' : `page.states.${state}.message`,
      values,
    ),
    hasActions: needsAttention(state),
  };
}
