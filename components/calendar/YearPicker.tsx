import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EARLIEST_ENTRY_DATE } from '@/constants/limits';
import { spacing } from '@/constants/theme';
import { translate } from '@/locales';
import { getYear } from '@/utils/dates';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { Pager } from './Pager';

const EARLIEST_YEAR = getYear(EARLIEST_ENTRY_DATE);
const VISIBLE_YEAR_COUNT = 20;

interface Props {
  selectedYear?: number;
  latestYear: number;
  isYearDisabled?: (year: number) => boolean;
  onSelect: (year: number) => void;
}

export function YearPicker({
  selectedYear,
  latestYear,
  isYearDisabled,
  onSelect,
}: Props): ReactNode {
  const initialYear = selectedYear ?? latestYear;
  const [lastYear, setLastYear] = useState(
    initialYear + ((latestYear - initialYear) % VISIBLE_YEAR_COUNT),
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
            isDisabled={isYearDisabled?.(year)}
            onPress={() => onSelect(year)}
            style={styles.option}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  option: { minWidth: '25%', marginTop: spacing.xs, paddingHorizontal: spacing.xs },
});
