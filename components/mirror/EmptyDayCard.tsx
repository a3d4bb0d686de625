import type { ReactNode } from 'react';
import { useAccess } from '@/hooks/useJournal';
import { useToday } from '@/hooks/useToday';
import { translate } from '@/locales';
import type { IsoDate } from '@/utils/dates';
import { AddPageButton } from './AddPageButton';
import { BlankPageCard } from './BlankPageCard';

export function EmptyDayCard({ date }: { date: IsoDate }): ReactNode {
  const today = useToday();
  const { isEntitled } = useAccess();
  if (date > today) {
    return (
      <BlankPageCard
        title={translate('mirror.futureDay.title')}
        message={translate('mirror.futureDay.message')}
      />
    );
  }

  const textGroup = date === today ? 'home.empty' : 'mirror.emptyDay';
  return (
    <BlankPageCard
      title={translate(`${textGroup}.title`)}
      message={translate(isEntitled ? `${textGroup}.message` : 'mirror.emptyDay.readOnlyMessage')}
    >
      <AddPageButton date={date} />
    </BlankPageCard>
  );
}
