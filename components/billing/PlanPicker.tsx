import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { translate } from '@/locales';
import type { Plan } from '@/services/billing/billing';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Text } from '../ui/Text';

const PLANS: Plan[] = ['yearly', 'monthly'];

interface Props {
  selectedPlan: Plan;
  onSelect: (plan: Plan) => void;
}

export function PlanPicker({ selectedPlan, onSelect }: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label={translate('billing.planChoice')} style={styles.plans}>
      {PLANS.map((plan) => (
        <ChoiceRow
          key={plan}
          role="radio"
          title={translate(`billing.plans.${plan}.name`)}
          subtitle={translate(`billing.plans.${plan}.detail`)}
          trailing={<Text variant="title">{translate(`billing.plans.${plan}.price`)}</Text>}
          isSelected={plan === selectedPlan}
          onPress={() => onSelect(plan)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { gap: spacing.sm },
});
