import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { useAccess, useJournal } from '@/hooks/useJournal';
import { useJournalMutation } from '@/hooks/useJournalQuery';
import { translate } from '@/locales';
import { restorePurchases } from '@/services/billing/purchases';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ErrorNotice, Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface Props {
  statusText: string;
  onClose: () => void;
}

export function SubscriptionSheet({ statusText, onClose }: Props): ReactNode {
  const { canCharge } = useJournal().billing;
  const plan = useAccess().entitlement?.plan;
  const management = useJournalMutation(({ billing }) => billing.manage());
  const restoration = useJournalMutation(restorePurchases);

  return (
    <Sheet isOpen title={translate('billing.subscription.title')} onClose={onClose}>
      <Card variant="accent" style={styles.summary}>
        {canCharge && plan && (
          <Text variant="label">
            {translate('billing.subscription.planName', {
              name: translate(`billing.plans.${plan}.name`),
            })}
          </Text>
        )}
        <Text variant="heading">{statusText}</Text>
      </Card>
      <Text color="textSecondary">
        {translate(`billing.subscription.${canCharge ? 'storeNote' : 'noRenewalNote'}`)}
      </Text>
      {management.data === 'unavailable' && (
        <Notice message={translate('billing.subscription.manageUnavailable')} />
      )}
      {restoration.data && <Notice message={translate(`billing.results.${restoration.data}`)} />}
      <ErrorNotice error={management.error ?? restoration.error} />
      {canCharge && (
        <Button
          label={translate('billing.subscription.manage')}
          isLoading={management.isPending}
          onPress={management.mutate}
        />
      )}
      <Button
        label={translate('billing.restore')}
        variant={canCharge ? 'plain' : 'outline'}
        isLoading={restoration.isPending}
        onPress={restoration.mutate}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
});
