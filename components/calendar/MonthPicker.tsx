import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EARLIEST_ENTRY_DATE } from '@/constants/limits';
import { spacing } from '@/constants/theme';
import { translate } from '@/locales';
import { getYear, shiftMonth, type IsoMonth } from '@/utils/dates';
import { formatDate } from '@/utils/formatDate';
import { Chip } from '../ui/Chip';
import { DropdownTitle } from './DropdownTitle';
import { Pager } from './Pager';
import { YearPicker } from './YearPicker';

interface Props {
  selectedMonth: IsoMonth;
  latestMonth: IsoMonth;
  onSelect: (month: IsoMonth) => void;
}

/** The months of one year. Its title opens a grid of years. */
export function MonthPicker({ selectedMonth, latestMonth, onSelect }: Props): ReactNode {
  const latestYear = getYear(latestMonth);
  const [year, setYear] = useState(getYear(selectedMonth));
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
        onPrevious={year > getYear(EARLIEST_ENTRY_DATE) ? () => setYear(year - 1) : undefined}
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
            style={styles.option}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  option: { width: '33.33%', marginTop: spacing.xs, paddingHorizontal: spacing.xs },
});
