import type { ReactNode } from 'react';
import { useJournal } from '@/hooks/useJournal';
import { useJournalMutation } from '@/hooks/useJournalQuery';
import { translate } from '@/locales';
import { Button } from '../ui/Button';
import { ErrorNotice, Notice } from '../ui/Notice';

export function StoreSubscriptionNotice(): ReactNode {
  const { billing } = useJournal();
  const management = useJournalMutation(() => billing.manage());
  return (
    <>
      <Notice
        icon="card-outline"
        title={translate('account.deletion.subscriptionTitle')}
        message={translate('account.deletion.subscriptionMessage')}
      >
        {billing.canCharge && management.data !== 'unavailable' && (
          <Button
            label={translate('account.deletion.manageSubscription')}
            variant="outline"
            isCompact
            isLoading={management.isPending}
            onPress={() => management.mutate()}
          />
        )}
      </Notice>
      <ErrorNotice error={management.error} />
    </>
  );
}
