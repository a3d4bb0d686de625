import { useState, type ReactNode } from 'react';
import { useJournalMutation } from '@/hooks/useJournalQuery';
import { translate } from '@/locales';
import { verifyAccess } from '@/services/billing/access';
import type { Plan } from '@/services/billing/billing';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ErrorNotice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

const PLANS: Plan[] = ['yearly', 'monthly'];

export function PaywallScreen(): ReactNode {
  const [selectedPlan, setSelectedPlan] = useState<Plan>('yearly');
  const purchase = useJournalMutation(async (journal) => {
    await journal.billing.purchase(selectedPlan);
    await verifyAccess(journal);
  });

  return (
    <Screen
      footer={
        <Button
          label={translate('billing.startTrial')}
          isLoading={purchase.isPending}
          onPress={purchase.mutate}
        />
      }
    >
      <Text variant="display" role="heading">
        {translate('billing.title')}
      </Text>
      {PLANS.map((plan) => (
        <ChoiceRow
          key={plan}
          role="radio"
          title={translate(`billing.plans.${plan}.name`)}
          trailing={<Text variant="title">{translate(`billing.plans.${plan}.price`)}</Text>}
          isSelected={plan === selectedPlan}
          onPress={() => setSelectedPlan(plan)}
        />
      ))}
      <Text variant="bodySmall" color="textSecondary" isCentered>
        {translate('billing.trialTerms')}
      </Text>
      <ErrorNotice error={purchase.error} />
    </Screen>
  );
}
