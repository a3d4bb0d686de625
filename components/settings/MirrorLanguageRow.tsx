import { useState, type ReactNode } from 'react';
import { useJournal, useSettings } from '@/hooks/useJournal';
import { useJournalMutation } from '@/hooks/useJournalQuery';
import { translate } from '@/locales';
import { setReflectionLanguage } from '@/services/settings/languageSelection';
import { getReflectionLanguage } from '@/services/settings/settings';
import { getLanguageName } from '@/utils/languages';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListRow } from '../ui/ListRow';
import { ErrorNotice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export function MirrorLanguageRow(): ReactNode {
  const { languages } = useSettings();
  const mirrorLanguage = getReflectionLanguage(useJournal());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const update = useJournalMutation(setReflectionLanguage);
  const title = translate('settings.languages.mirrorRow');
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <ListRow
        icon="sunny-outline"
        title={title}
        subtitle={getLanguageName(mirrorLanguage)}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={title} onClose={closeSheet}>
        <Text color="textSecondary">{translate('settings.languages.mirrorExplanation')}</Text>
        <ErrorNotice error={update.error} />
        {languages.map((code) => (
          <ChoiceRow
            key={code}
            role="radio"
            title={getLanguageName(code)}
            isSelected={code === mirrorLanguage}
            onPress={() => update.mutate(code, { onSuccess: closeSheet })}
          />
        ))}
      </Sheet>
    </>
  );
}
