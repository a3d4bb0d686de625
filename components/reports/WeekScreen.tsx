import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';
import type { ReactNode } from 'react';
import { MIN_DAYS_FOR_WEEKLY_REPORT } from '@/constants/limits';
import { useDateParameter } from '@/hooks/useDateParameter';
import { useWeekView } from '@/hooks/useReflection';
import { useToday } from '@/hooks/useToday';
import { translate } from '@/locales';
import type { WeekView } from '@/services/reflections/reportViews';
import { getWeekRange, parseIsoDate, type IsoDate } from '@/utils/dates';
import { formatDate, formatDateRange } from '@/utils/formatDate';
import { MoodDots } from '../mirror/MoodDots';
import { PeriodPager } from '../mirror/PeriodPager';
import { PeriodScreen } from '../mirror/PeriodScreen';
import { StatementView } from '../statements/StatementView';
import { Section } from '../ui/Section';
import { AwaitedDaysRow } from './AwaitedDaysRow';
import { describeCitationDate } from './citationText';
import { MoodDistribution } from './MoodDistribution';
import { ProseNotice } from './ProseNotice';
import { ProseSection } from './ProseSection';
import { ThemeCounts } from './ThemeCounts';
import { ThresholdCard } from './ThresholdCard';
import { WeekEnergyChart } from './WeekEnergyChart';
import { WeekTotals } from './WeekTotals';

/** An older week is identified by its year. */
const MAX_RELATIVE_WEEK_COUNT = 12;

export function WeekScreen(): ReactNode {
  const today = useToday();
  const query = useWeekView(useDateParameter());
  return (
    <PeriodScreen title={translate('reports.week.title')} query={query}>
      {(view) => (
        <>
          <PeriodPager
            title={formatDateRange(getWeekRange(view.period.id))}
            subtitle={describeWeek(view.period.id, today)}
            previousLabel={translate('reports.week.previous')}
            nextLabel={translate('reports.week.next')}
            previousDate={view.previousDate}
            nextDate={view.nextDate}
          />
          <WeekReport key={view.period.id} view={view} />
        </>
      )}
    </PeriodScreen>
  );
}

function WeekReport({ view }: { view: WeekView }): ReactNode {
  if (view.mirrors.length < MIN_DAYS_FOR_WEEKLY_REPORT) {
    return (
      <>
        <ThresholdCard view={view} />
        <MoodDots days={view.days} />
        <AwaitedDaysRow dates={view.awaitedDates} />
      </>
    );
  }

  const patternNote = view.reflection?.patternNote;
  return (
    <>
      <WeekTotals view={view} />
      <Section title={translate('reports.energy')}>
        <WeekEnergyChart view={view} />
      </Section>
      <AwaitedDaysRow dates={view.awaitedDates} />
      <ThemeCounts view={view} />
      <MoodDistribution moodCounts={view.moodCounts} />
      <ProseSection
        title={translate('reports.week.pattern')}
        state={view}
        hasProse={Boolean(patternNote)}
      >
        <ProseNotice state={view} />
        {patternNote && (
          <StatementView
            statement={patternNote}
            getCitationLabel={(citation) => describeCitationDate(view, citation, 'weekday')}
          />
        )}
      </ProseSection>
    </>
  );
}

function describeWeek(weekStart: IsoDate, today: IsoDate): string {
  const count = differenceInCalendarISOWeeks(parseIsoDate(today), parseIsoDate(weekStart));
  if (count === 0) return translate('reports.week.current');
  if (count > 0 && count <= MAX_RELATIVE_WEEK_COUNT)
    return translate('reports.week.weeksAgo', { count });
  return formatDate(getWeekRange(weekStart).lastDate, 'year');
}
