import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDateParameter } from '@/hooks/useDateParameter';
import { useThemeView } from '@/hooks/useReflection';
import { translate } from '@/locales';
import { getMonthPeriod, getPeriodRange, getWeekPeriod } from '@/services/reflections/periods';
import { shiftMonth } from '@/utils/dates';
import { formatDate, formatDateRange } from '@/utils/formatDate';
import { PeriodScreen } from '../mirror/PeriodScreen';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { ThemeDays } from './ThemeDays';

/** Lists the days and quotes of the theme `name` in the week or month that contains `date`. */
export function ThemeScreen(): ReactNode {
  const { name, kind } = useLocalSearchParams();
  const date = useDateParameter();
  const theme = typeof name === 'string' ? name : '';
  const isMonth = kind === 'monthlyOverview';
  const period = isMonth ? getMonthPeriod(date) : getWeekPeriod(date);
  const query = useThemeView(period, theme);

  return (
    <PeriodScreen title={translate('reports.theme.title')} query={query}>
      {({ days, previousDays }) =>
        days.length + previousDays.length === 0 ? (
          <EmptyState
            icon="pricetag-outline"
            title={translate('reports.theme.empty.title')}
            message={translate('reports.theme.empty.message')}
          />
        ) : (
          <>
            <View>
              <Text variant="title" role="heading" isCentered>
                {theme}
              </Text>
              <Text variant="quote" color="textSecondary" isCentered>
                {translate('reports.theme.subtitle')}
              </Text>
            </View>
            <ThemeDays
              title={
                isMonth ? formatDate(date, 'monthYear') : formatDateRange(getPeriodRange(period))
              }
              days={days}
            />
            {previousDays.length > 0 && (
              <ThemeDays
                title={formatDate(shiftMonth(period.id, -1), 'monthYear')}
                days={previousDays}
              />
            )}
          </>
        )
      }
    </PeriodScreen>
  );
}
