import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccess } from '@/hooks/useJournal';
import { useToday } from '@/hooks/useToday';
import { translate } from '@/locales';
import type { Access } from '@/services/billing/access';
import { formatIsoDate, type IsoDate } from '@/utils/dates';
import { formatDateWithOptionalYear } from '@/utils/formatDate';
import { ListRow } from '../ui/ListRow';
import { SubscriptionSheet } from './SubscriptionSheet';

/** Opens the details of a live subscription, or else the Paywall. */
export function SubscriptionRow(): ReactNode {
  const access = useAccess();
  const statusText = describeStatus(access, useToday());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="card-outline"
        title={translate('billing.subscription.row')}
        subtitle={statusText}
        subtitleColor={access.entitlement?.status === 'grace' ? 'accent' : undefined}
        onPress={() => (access.isEntitled ? setIsSheetOpen(true) : router.push('/paywall'))}
      />
      {isSheetOpen && (
        <SubscriptionSheet statusText={statusText} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function describeStatus({ entitlement, isEntitled, verification }: Access, today: IsoDate): string {
  if (!entitlement || (!isEntitled && verification !== 'succeeded')) {
    return translate('billing.subscription.statuses.unknown');
  }
  const { status, expiresAt } = entitlement;
  const date =
    expiresAt && formatDateWithOptionalYear(formatIsoDate(new Date(expiresAt)), 'dayMonth', today);
  return translate(`billing.subscription.statuses.${status}`, { date });
}
