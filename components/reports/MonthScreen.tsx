import type { ReactNode } from 'react';
import { MIN_DAYS_FOR_MONTHLY_OVERVIEW } from '@/constants/limits';
import { useDateParameter } from '@/hooks/useDateParameter';
import { useMonthView } from '@/hooks/useReflection';
import { useToday } from '@/hooks/useToday';
import { translate } from '@/locales';
import type { MonthView } from '@/services/reflections/reportViews';
import { formatDate } from '@/utils/formatDate';
import { MonthGrid } from '../calendar/MonthGrid';
import { MoodDot } from '../mirror/MoodDots';
import { PeriodPager } from '../mirror/PeriodPager';
import { PeriodScreen } from '../mirror/PeriodScreen';
import { Section } from '../ui/Section';
import { AwaitedDaysRow } from './AwaitedDaysRow';
import { MonthEnergyChart } from './MonthEnergyChart';
import { MonthProse } from './MonthProse';
import { MoodDistribution } from './MoodDistribution';
import { ThemeCounts } from './ThemeCounts';
import { ThemeShifts } from './ThemeShifts';
import { ThresholdCard } from './ThresholdCard';
import { TrendSummary } from './TrendSummary';

export function MonthScreen(): ReactNode {
  const query = useMonthView(useDateParameter());
  return (
    <PeriodScreen title={translate('reports.month.title')} query={query}>
      {(view) => (
        <>
          <PeriodPager
            title={formatDate(view.period.id, 'monthYear')}
            subtitle={translate('reports.daysWritten', { count: view.mirrors.length })}
            previousLabel={translate('common.calendar.previousMonth')}
            nextLabel={translate('common.calendar.nextMonth')}
            previousDate={view.previousDate}
            nextDate={view.nextDate}
          />
          <MonthOverview key={view.period.id} view={view} />
        </>
      )}
    </PeriodScreen>
  );
}

function MonthOverview({ view }: { view: MonthView }): ReactNode {
  const today = useToday();
  if (view.mirrors.length < MIN_DAYS_FOR_MONTHLY_OVERVIEW) {
    return (
      <>
        <ThresholdCard view={view} />
        <AwaitedDaysRow dates={view.awaitedDates} />
        <MonthGrid
          month={view.period.id}
          renderDay={(date) => {
            const day = view.days.find((candidate) => candidate.date === date);
            return day && <MoodDot day={day} today={today} />;
          }}
        />
      </>
    );
  }

  return (
    <>
      <Section title={translate('reports.month.energyTrend')}>
        <TrendSummary energyTrend={view.energyTrend} />
        <MonthEnergyChart view={view} />
      </Section>
      <AwaitedDaysRow dates={view.awaitedDates} />
      <ThemeShifts view={view} />
      <MonthProse view={view} />
      <ThemeCounts view={view} />
      <MoodDistribution moodCounts={view.moodCounts} />
    </>
  );
}
