import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useDayView } from '@/hooks/useReflection';
import { translate } from '@/locales';
import { isEntryDate, type IsoDate } from '@/utils/dates';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { DayContent } from './DayContent';
import { PeriodScreen } from './PeriodScreen';

export function DailyMirrorScreen(): ReactNode {
  const { date } = useLocalSearchParams();
  return isEntryDate(date) ? <ValidDateScreen date={date} /> : <InvalidDateScreen />;
}

function ValidDateScreen({ date }: { date: IsoDate }): ReactNode {
  const query = useDayView(date);
  return (
    <PeriodScreen title={translate('mirror.title')} query={query}>
      {(day) => <DayContent day={day} />}
    </PeriodScreen>
  );
}

function InvalidDateScreen(): ReactNode {
  return (
    <Screen header={<Header title={translate('mirror.title')} />}>
      <EmptyState
        icon="calendar-clear-outline"
        title={translate('mirror.invalidDate.title')}
        message={translate('mirror.invalidDate.message')}
      >
        <Button
          label={translate('mirror.invalidDate.action')}
          variant="outline"
          onPress={() => router.dismissTo('/')}
        />
      </EmptyState>
    </Screen>
  );
}
