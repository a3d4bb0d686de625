import type { ReactNode } from 'react';
import { useAccess } from '@/hooks/useJournal';
import { useToday } from '@/hooks/useToday';
import { translate } from '@/locales';
import { dismissDateSuggestion } from '@/services/pages/dateSuggestion';
import { changeEntryDate } from '@/services/pages/pageActions';
import type { PageDetails } from '@/services/pages/pageDetails';
import { formatDateWithOptionalYear } from '@/utils/formatDate';
import { Notice } from '../ui/Notice';
import { ActionButton } from './ActionButton';

/** Offers to move the page to the date that is written on it. */
export function DateSuggestion({ page: { id, suggestedDate } }: { page: PageDetails }): ReactNode {
  const today = useToday();
  const { isEntitled } = useAccess();
  if (!suggestedDate || !isEntitled) return null;

  const date = formatDateWithOptionalYear(suggestedDate, 'dayMonth', today);
  return (
    <Notice
      icon="calendar-outline"
      title={translate('page.dateSuggestion.title', { date })}
      message={translate('page.dateSuggestion.message')}
    >
      <ActionButton
        label={translate('page.dateSuggestion.move')}
        runAction={(journal) => changeEntryDate(journal, id, suggestedDate)}
      />
      <ActionButton
        label={translate('page.dateSuggestion.dismiss')}
        variant="plain"
        runAction={(journal) => dismissDateSuggestion(journal, id)}
      />
    </Notice>
  );
}
