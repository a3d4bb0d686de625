import type { ReactNode } from 'react';
import { translate } from '@/locales';
import { PERIOD_RULES } from '@/services/reflections/periods';
import type { ReportView } from '@/services/reflections/reportViews';
import { BlankPageCard } from '../mirror/BlankPageCard';
import { ProgressBar } from '../ui/ProgressBar';
import { ProseNotice } from './ProseNotice';

/** Shows the progress toward the number of written days that a report needs. */
export function ThresholdCard({ view }: { view: ReportView }): ReactNode {
  const { kind } = view.period;
  const periodName = kind === 'weeklyReport' ? 'week' : 'month';
  return (
    <>
      <ProseNotice state={view} />
      <BlankPageCard
        title={translate(`reports.${periodName}.threshold.title`)}
        message={translate(`reports.${periodName}.threshold.message`)}
      >
        <ProgressBar
          label={translate('reports.thresholdProgress')}
          completedCount={view.mirrors.length}
          totalCount={PERIOD_RULES[kind].minInputCount}
        />
      </BlankPageCard>
    </>
  );
}
