import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useNotebookList } from '@/hooks/useSources';
import { useToday } from '@/hooks/useToday';
import { translate } from '@/locales';
import { listNotebookChoices, type NotebookChoice } from '@/services/sources/notebookChoices';
import type { Selection } from '@/services/sources/sourceRecord';
import type { ConnectedSource } from '@/services/sources/sourceViews';
import { formatIsoDate, type IsoDate } from '@/utils/dates';
import { formatDateWithOptionalYear } from '@/utils/formatDate';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ScreenList } from '../ui/ScreenList';
import { SearchField } from '../ui/SearchField';
import { Section } from '../ui/Section';
import { EmptyNotebookList } from './EmptyNotebookList';
import { ListingNotice } from './ListingNotice';

interface Props {
  source: ConnectedSource;
  pickedNotebooks: Selection['notebooks'];
  onChange: (pickedNotebooks: Selection['notebooks']) => void;
  /** Scrolls above the list. */
  children: ReactNode;
}

export function NotebookList({ source, pickedNotebooks, onChange, children }: Props): ReactNode {
  const today = useToday();
  const [query, setQuery] = useState('');
  const listing = useNotebookList(source.kind);
  const choices = useMemo(
    () => (listing.data ? listNotebookChoices(listing.data, source.notebooks, query) : []),
    [listing.data, source.notebooks, query],
  );
  const pickedIds = new Set(pickedNotebooks.map(({ id }) => id));

  function toggleNotebook({ id, name }: NotebookChoice): void {
    const otherNotebooks = pickedNotebooks.filter((notebook) => notebook.id !== id);
    onChange(pickedIds.has(id) ? otherNotebooks : [...otherNotebooks, { id, name }]);
  }

  return (
    <ScreenList
      data={choices}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <Section title={translate('sources.notebooks.title')}>
            <SearchField
              label={translate('sources.notebooks.search')}
              value={query}
              onChangeText={setQuery}
            />
            <ListingNotice kind={source.kind} listing={listing} />
          </Section>
        </View>
      }
      ListEmptyComponent={<EmptyNotebookList listing={listing} />}
      renderItem={({ item: choice }) => (
        <View style={styles.row}>
          <ChoiceRow
            role="checkbox"
            title={choice.name}
            subtitle={describeChoice(choice, today)}
            isSelected={pickedIds.has(choice.id)}
            onPress={() => toggleNotebook(choice)}
          />
        </View>
      )}
    />
  );
}

function describeChoice(choice: NotebookChoice, today: IsoDate): string | undefined {
  const { isMissing, directoryPath, modifiedAt } = choice;
  if (isMissing) return translate('sources.notebooks.missing');
  const date =
    modifiedAt &&
    formatDateWithOptionalYear(formatIsoDate(new Date(modifiedAt)), 'dayMonth', today);
  return [date, directoryPath.join(' / ')].filter(Boolean).join(' · ') || undefined;
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, marginBottom: spacing.md },
  row: { marginBottom: spacing.sm },
});
