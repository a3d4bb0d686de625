import type { ReactNode } from 'react';
import { useAccess } from '@/hooks/useJournal';
import { useToday } from '@/hooks/useToday';
import { translate } from '@/locales';
import { getPaywallReason } from '@/services/billing/purchases';
import type { IsoDate } from '@/utils/dates';
import { AddPageButton } from './AddPageButton';
import { BlankPageCard } from './BlankPageCard';

export function EmptyDayCard({ date }: { date: IsoDate }): ReactNode {
  const today = useToday();
  const access = useAccess();
  if (date > today) {
    return (
      <BlankPageCard
        title={translate('mirror.futureDay.title')}
        message={translate('mirror.futureDay.message')}
      />
    );
  }

  const textGroup = date === today ? 'home.empty' : 'mirror.emptyDay';
  const readOnlyKey = getPaywallReason(access) === 'new' ? 'trialMessage' : 'readOnlyMessage';
  return (
    <BlankPageCard
      title={translate(`${textGroup}.title`)}
      message={translate(
        access.isEntitled ? `${textGroup}.message` : `mirror.emptyDay.${readOnlyKey}`,
      )}
    >
      <AddPageButton date={date} />
    </BlankPageCard>
  );
}
