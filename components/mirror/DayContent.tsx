import type { ReactNode } from 'react';
import { useMirrorHaptic } from '@/hooks/useMirrorHaptic';
import { useToday } from '@/hooks/useToday';
import { translate } from '@/locales';
import type { DayView } from '@/services/reflections/dayViews';
import { formatIsoDate, type IsoDate } from '@/utils/dates';
import { formatDateWithOptionalYear, formatTime } from '@/utils/formatDate';
import { CareCard } from '../help/CareCard';
import { Shortcuts } from '../shell/Shortcuts';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { DayPages } from './DayPages';
import { DayStatusCard } from './DayStatusCard';
import { describeDayStatus } from './describeDayStatus';
import { Disclaimer } from './Disclaimer';
import { MirrorSections } from './MirrorSections';
import { isInProgress } from './mirrorText';
import { PeriodPager } from './PeriodPager';
import { hasStatusAction, StatusAction } from './StatusAction';

export function DayContent({ day }: { day: DayView }): ReactNode {
  const today = useToday();
  const { period, reflection: mirror, pages } = day;
  useMirrorHaptic(day);
  return (
    <>
      <PeriodPager
        title={formatDateWithOptionalYear(period.id, 'weekdayDayMonth', today)}
        subtitle={describeMirrorSource(day)}
        previousLabel={translate('mirror.previousDay')}
        nextLabel={translate('mirror.nextDay')}
        previousDate={day.previousDate}
        nextDate={day.nextDate}
      />
      {mirror ? (
        <>
          {mirror.hasCrisisIndicators && <CareCard />}
          <StaleMirrorNotice day={day} />
          <MirrorSections key={mirror.generatedAt} mirror={mirror} pages={pages} />
          {!day.isDisclaimerDismissed && <Disclaimer />}
        </>
      ) : (
        <DayStatusCard day={day} label={translate('mirror.reflection')} />
      )}
      {pages.length > 0 && <DayPages date={period.id} pages={pages} />}
      {mirror && (
        <Text variant="caption" color="textTertiary">
          {describeGenerationTime(new Date(mirror.generatedAt), today)}
        </Text>
      )}
      {pages.length > 0 && (
        <Section title={translate('mirror.reports')}>
          <Shortcuts routeNames={['week', 'month']} date={period.id} />
        </Section>
      )}
    </>
  );
}

/** An update in progress is marked in the subtitle instead, where it moves nothing. */
function StaleMirrorNotice({ day: { status, period, job } }: { day: DayView }): ReactNode {
  if (status === 'current' || status === 'empty' || isInProgress(status)) return null;
  return (
    <Notice
      icon="time-outline"
      title={translate('mirror.outdated')}
      message={describeDayStatus(status, job)}
    >
      {hasStatusAction(status) && <StatusAction status={status} period={period} />}
    </Notice>
  );
}

function describeMirrorSource({ reflection: mirror, status, pages }: DayView): string {
  if (mirror && isInProgress(status)) return translate('mirror.updating');
  const sourcePageCount = mirror?.pageIds.length ?? 0;
  return sourcePageCount > 0
    ? translate('mirror.sourcePageCount', { count: sourcePageCount })
    : translate('mirror.pageCount', { count: pages.length });
}

function describeGenerationTime(generatedAt: Date, today: IsoDate): string {
  const date = formatIsoDate(generatedAt);
  return translate(date === today ? 'mirror.reflectedToday' : 'mirror.reflectedOn', {
    date: formatDateWithOptionalYear(date, 'dayMonth', today),
    time: formatTime(generatedAt),
  });
}
