import type { ReactNode } from 'react';
import { EARLIEST_ENTRY_DATE } from '@/constants/limits';
import { translate } from '@/locales';
import { getMonth, shiftMonth, type IsoMonth } from '@/utils/dates';
import { formatDate } from '@/utils/formatDate';
import { DropdownTitle } from './DropdownTitle';
import { Pager } from './Pager';

interface Props {
  month: IsoMonth;
  latestMonth: IsoMonth;
  onChange: (month: IsoMonth) => void;
  onTitlePress: () => void;
}

export function MonthPager({ month, latestMonth, onChange, onTitlePress }: Props): ReactNode {
  const title = formatDate(month, 'monthYear');
  const hasPrevious = month > getMonth(EARLIEST_ENTRY_DATE);
  return (
    <Pager
      previousLabel={translate('common.calendar.previousMonth')}
      nextLabel={translate('common.calendar.nextMonth')}
      onPrevious={hasPrevious ? () => onChange(shiftMonth(month, -1)) : undefined}
      onNext={month < latestMonth ? () => onChange(shiftMonth(month, 1)) : undefined}
    >
      <DropdownTitle
        title={title}
        accessibilityLabel={translate('common.calendar.chooseMonth', { month: title })}
        onPress={onTitlePress}
      />
    </Pager>
  );
}
