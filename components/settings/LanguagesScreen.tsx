import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_LANGUAGE_COUNT } from '@/constants/limits';
import { sizes, spacing } from '@/constants/theme';
import { useSettings } from '@/hooks/useJournal';
import { useJournalMutation } from '@/hooks/useJournalQuery';
import { translate } from '@/locales';
import {
  findExceededLimit,
  toggleLanguage,
  type LanguageLimit,
} from '@/services/settings/languageSelection';
import { getLanguageName, getNativeLanguageName, searchLanguages } from '@/utils/languages';
import { ChoiceRow } from '../ui/ChoiceRow';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { ErrorNotice, Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenList } from '../ui/ScreenList';
import { SearchField } from '../ui/SearchField';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { MirrorLanguageRow } from './MirrorLanguageRow';

export function LanguagesScreen(): ReactNode {
  const { languages } = useSettings();
  // The order is fixed when the screen opens, so that no row moves when it is pressed.
  const [initialLanguages] = useState(languages);
  const [query, setQuery] = useState('');
  const [exceededLimit, setExceededLimit] = useState<LanguageLimit | null>(null);
  const toggle = useJournalMutation(toggleLanguage);

  function handleQueryChange(nextQuery: string): void {
    setQuery(nextQuery);
    setExceededLimit(null);
  }

  function handlePress(code: string): void {
    const limit = findExceededLimit(languages, code);
    setExceededLimit(limit);
    if (!limit) toggle.mutate(code);
  }

  function renderLanguage({ item: code }: { item: string }): ReactElement {
    const name = getLanguageName(code);
    const nativeName = getNativeLanguageName(code);
    return (
      <ChoiceRow
        role="checkbox"
        title={name}
        trailing={
          nativeName !== name && (
            <Text variant="bodySmall" color="textSecondary" style={styles.nativeName}>
              {nativeName}
            </Text>
          )
        }
        isSelected={languages.includes(code)}
        onPress={() => handlePress(code)}
      />
    );
  }

  const listHeader = (
    <View style={styles.listHeader}>
      <Text color="textSecondary">{translate('settings.languages.introduction')}</Text>
      <MirrorLanguageRow />
      <Section
        title={translate('settings.languages.listTitle')}
        detail={translate('common.progress', {
          completedCount: languages.length,
          totalCount: MAX_LANGUAGE_COUNT,
        })}
      >
        {null}
      </Section>
    </View>
  );

  const footer = exceededLimit ? (
    <Notice
      message={translate(`settings.languages.limits.${exceededLimit}`, {
        maxCount: MAX_LANGUAGE_COUNT,
      })}
    />
  ) : (
    toggle.error && <ErrorNotice error={toggle.error} />
  );

  return (
    <Screen
      header={<Header title={translate('settings.languages.title')} />}
      footer={footer}
      isScrollable={false}
    >
      <View style={styles.search}>
        <SearchField
          label={translate('settings.languages.search')}
          value={query}
          onChangeText={handleQueryChange}
        />
      </View>
      <ScreenList
        data={searchLanguages(query, initialLanguages)}
        keyExtractor={(code) => code}
        renderItem={renderLanguage}
        ListHeaderComponent={query === '' ? listHeader : null}
        ListEmptyComponent={
          <EmptyState
            icon="language-outline"
            title={translate('settings.languages.noMatchTitle')}
            message={translate('settings.languages.noMatchMessage')}
          />
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: sizes.screenPadding, paddingVertical: spacing.sm },
  list: { gap: spacing.sm },
  listHeader: { gap: 12 },
  nativeName: { maxWidth: '45%' },
});
