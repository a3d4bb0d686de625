import { useState, type ReactNode } from 'react';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import { useToday } from '@/hooks/useToday';
import { translate } from '@/locales';
import { DEFAULT_IMPORT_DAY_COUNT, getDefaultImportFrom } from '@/services/sources/sourceActions';
import type { IsoDate } from '@/utils/dates';
import { formatDate } from '@/utils/formatDate';
import { DatePicker } from '../calendar/DatePicker';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface Props {
  importFrom: IsoDate | null;
  onChange: (importFrom: IsoDate | null) => void;
}

export function ImportFromRow({ importFrom, onChange }: Props): ReactNode {
  const runIfEntitled = useEntitlementGuard();
  const defaultDate = getDefaultImportFrom(useToday());
  const [sheetContent, setSheetContent] = useState<'options' | 'calendar' | null>(null);
  const title = translate('sources.importFrom.title');
  const dateText = importFrom
    ? formatDate(importFrom, 'dayMonthYear')
    : translate('sources.importFrom.everyPage');
  const isCustomDate = importFrom !== null && importFrom !== defaultDate;

  function selectDate(date: IsoDate | null): void {
    setSheetContent(null);
    onChange(date);
  }

  return (
    <>
      <ListRow
        icon="calendar-outline"
        title={title}
        subtitle={dateText}
        onPress={() => runIfEntitled(() => setSheetContent('options'))}
      />
      <Sheet isOpen={sheetContent !== null} title={title} onClose={() => setSheetContent(null)}>
        {sheetContent === 'calendar' ? (
          <DatePicker selectedDate={importFrom ?? defaultDate} onSelect={selectDate} />
        ) : (
          <>
            <Text color="textSecondary">{translate('sources.importFrom.message')}</Text>
            <ChoiceRow
              role="radio"
              title={translate('sources.importFrom.recent', { count: DEFAULT_IMPORT_DAY_COUNT })}
              isSelected={importFrom === defaultDate}
              onPress={() => selectDate(defaultDate)}
            />
            <ChoiceRow
              role="radio"
              title={translate('sources.importFrom.date')}
              subtitle={isCustomDate ? dateText : undefined}
              isSelected={isCustomDate}
              onPress={() => setSheetContent('calendar')}
            />
            <ChoiceRow
              role="radio"
              title={translate('sources.importFrom.all')}
              subtitle={translate('sources.importFrom.allDetail')}
              isSelected={importFrom === null}
              onPress={() => selectDate(null)}
            />
          </>
        )}
      </Sheet>
    </>
  );
}
