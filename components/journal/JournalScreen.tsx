import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '@/constants/theme';
import { useSearch } from '@/hooks/useSearch';
import { useToday } from '@/hooks/useToday';
import { translate } from '@/locales';
import { getMonth } from '@/utils/dates';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { DayList } from './DayList';
import { MoodCalendar } from './MoodCalendar';
import { SearchResults } from './SearchResults';

export function JournalScreen(): ReactNode {
  const params = useLocalSearchParams();
  const [month, setMonth] = useState(getMonth(useToday()));
  const [typedQuery, setTypedQuery] = useState('');
  const query = typedQuery.trim();
  const search = useSearch(query);
  return (
    <Screen header={<Header title={translate('journal.title')} />} isScrollable={false}>
      <View style={styles.searchField}>
        <SearchField
          label={translate('journal.search.label')}
          value={typedQuery}
          onChangeText={setTypedQuery}
          autoFocus={params.search === '1'}
        />
      </View>
      {query === '' ? (
        <DayList month={month} header={<MoodCalendar month={month} onMonthChange={setMonth} />} />
      ) : (
        <SearchResults {...search} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchField: {
    paddingHorizontal: sizes.screenPadding,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
