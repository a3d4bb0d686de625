import type { ReactNode } from 'react';
import { View } from 'react-native';
import { translate } from '@/locales';
import type { Plan } from '@/services/billing/billing';
import { Text } from '../ui/Text';

interface Props {
  plan: Plan;
  isTrial: boolean;
  canCharge: boolean;
}

export function PurchaseTerms({ plan, isTrial, canCharge }: Props): ReactNode {
  const chargeTerms = translate(isTrial ? 'billing.trialTerms' : 'billing.subscriptionTerms', {
    price: translate(`billing.plans.${plan}.price`),
    period: translate(`billing.plans.${plan}.period`),
  });
  return (
    <View accessible>
      <Text variant="bodySmall" color="textSecondary" isCentered>
        {canCharge ? chargeTerms : translate('billing.freeTrialTerms')}
      </Text>
      {canCharge && (
        <Text variant="caption" color="textTertiary" isCentered>
          {translate('billing.renewalTerms')}
        </Text>
      )}
    </View>
  );
}
