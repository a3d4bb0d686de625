import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EARLIEST_ENTRY_DATE } from '@/constants/limits';
import { spacing } from '@/constants/theme';
import { translate } from '@/locales';
import { parseIsoDate, shiftMonth, type IsoMonth } from '@/utils/dates';
import { formatDate } from '@/utils/formatDate';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { DropdownTitle } from './DropdownTitle';
import { Pager } from './Pager';

const EARLIEST_YEAR = parseIsoDate(EARLIEST_ENTRY_DATE).getFullYear();
const VISIBLE_YEAR_COUNT = 20;

interface Props {
  selectedMonth: IsoMonth;
  latestMonth: IsoMonth;
  onSelect: (month: IsoMonth) => void;
}

/** The months of one year. Its title opens a grid of years. */
export function MonthPicker({ selectedMonth, latestMonth, onSelect }: Props): ReactNode {
  const latestYear = parseIsoDate(latestMonth).getFullYear();
  const [year, setYear] = useState(parseIsoDate(selectedMonth).getFullYear());
  const [isChoosingYear, setIsChoosingYear] = useState(false);

  function selectYear(selectedYear: number): void {
    setYear(selectedYear);
    setIsChoosingYear(false);
  }

  if (isChoosingYear)
    return <YearPicker selectedYear={year} latestYear={latestYear} onSelect={selectYear} />;

  const months = Array.from({ length: 12 }, (_, index) => shiftMonth(`${year}-01`, index));
  return (
    <View>
      <Pager
        previousLabel={translate('common.calendar.previousYear')}
        nextLabel={translate('common.calendar.nextYear')}
        onPrevious={year > EARLIEST_YEAR ? () => setYear(year - 1) : undefined}
        onNext={year < latestYear ? () => setYear(year + 1) : undefined}
      >
        <DropdownTitle
          title={String(year)}
          accessibilityLabel={translate('common.calendar.chooseYear', { year })}
          onPress={() => setIsChoosingYear(true)}
        />
      </Pager>
      <View style={styles.grid}>
        {months.map((month) => (
          <Chip
            key={month}
            label={formatDate(month, 'monthShort')}
            isSelected={month === selectedMonth}
            isDisabled={month > latestMonth}
            onPress={() => onSelect(month)}
            style={styles.monthOption}
          />
        ))}
      </View>
    </View>
  );
}

interface YearPickerProps {
  selectedYear: number;
  latestYear: number;
  onSelect: (year: number) => void;
}

function YearPicker({ selectedYear, latestYear, onSelect }: YearPickerProps): ReactNode {
  const [lastYear, setLastYear] = useState(
    selectedYear + ((latestYear - selectedYear) % VISIBLE_YEAR_COUNT),
  );
  const firstYear = Math.max(EARLIEST_YEAR, lastYear - VISIBLE_YEAR_COUNT + 1);
  const years = Array.from({ length: lastYear - firstYear + 1 }, (_, index) => firstYear + index);
  return (
    <View>
      <Pager
        previousLabel={translate('common.calendar.earlierYears')}
        nextLabel={translate('common.calendar.laterYears')}
        onPrevious={firstYear > EARLIEST_YEAR ? () => setLastYear(firstYear - 1) : undefined}
        onNext={
          lastYear < latestYear ? () => setLastYear(lastYear + VISIBLE_YEAR_COUNT) : undefined
        }
      >
        <Text variant="heading" isCentered>
          {translate('common.calendar.yearRange', { firstYear, lastYear })}
        </Text>
      </Pager>
      <View style={styles.grid}>
        {years.map((year) => (
          <Chip
            key={year}
            label={String(year)}
            isSelected={year === selectedYear}
            onPress={() => onSelect(year)}
            style={styles.yearOption}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    marginTop: spacing.sm,
    marginHorizontal: -spacing.xs,
  },
  monthOption: { width: '33.33%', paddingHorizontal: spacing.xs },
  yearOption: { minWidth: '25%', paddingHorizontal: spacing.xs },
});
