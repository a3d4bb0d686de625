import type { ReactNode } from 'react';
import { translate } from '@/locales';
import type { ReflectionState } from '@/services/reflections/reflectionState';
import { describeFailure } from '../mirror/mirrorText';
import { hasStatusAction, StatusAction } from '../mirror/StatusAction';
import { Notice } from '../ui/Notice';

/** Explains why a report's prose is not being generated, and offers the next step. */
export function ProseNotice({
  state: { status, period, job },
}: {
  state: ReflectionState;
}): ReactNode {
  if (status === 'current' || status === 'generating' || status === 'belowThreshold') return null;
  return (
    <Notice message={translate(`reports.statuses.${status}`, { cause: describeFailure(job) })}>
      {hasStatusAction(status) && <StatusAction status={status} period={period} />}
    </Notice>
  );
}
