import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Chip } from '@/components/ui/Chip';
import { ErrorNotice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { verifyAccess } from '@/services/billing/access';
import type { Journal } from '@/services/journal/types';
import { getDevSettings, updateDevSettings } from '../devSettings';
import { setServerEntitlement, type FakeBillingSettings } from './fakeBilling';

const BILLING_STATES = ['none', 'trial', 'active', 'grace', 'expired', 'unreachable'] as const;
const PURCHASE_OUTCOMES = ['purchased', 'cancelled', 'failed', 'unavailable'] as const;
const BILLING_KINDS = ['store', 'trial only'] as const;

export function BillingMenuSection({ journal }: { journal: Journal }): ReactNode {
  const status = useStore(journal.access, ({ entitlement }) => entitlement?.status);
  const [settings, setSettings] = useState(getDevSettings);
  const [error, setError] = useState<Error | null>(null);

  function changeSettings(changes: Partial<FakeBillingSettings>): void {
    updateDevSettings(changes);
    setSettings(getDevSettings());
  }

  async function changeState(state: (typeof BILLING_STATES)[number]): Promise<void> {
    setError(null);
    changeSettings({ isBillingReachable: state !== 'unreachable' });
    if (state !== 'unreachable') await setServerEntitlement(journal.api, { status: state });
    await verifyAccess(journal);
  }

  return (
    <Section title="Billing">
      <ChipGroup
        label="Entitlement"
        options={BILLING_STATES}
        selectedOption={settings.isBillingReachable ? status : 'unreachable'}
        onSelect={(state) => void changeState(state).catch(setError)}
      />
      <ChipGroup
        label="Outcome of a purchase"
        options={PURCHASE_OUTCOMES}
        selectedOption={settings.purchaseOutcome}
        onSelect={(purchaseOutcome) => changeSettings({ purchaseOutcome })}
      />
      <ChipGroup
        label="Kind of billing"
        options={BILLING_KINDS}
        selectedOption={settings.canBillingCharge ? 'store' : 'trial only'}
        onSelect={(kind) => {
          changeSettings({ canBillingCharge: kind === 'store' });
          void verifyAccess(journal);
        }}
      />
      <ErrorNotice error={error} />
    </Section>
  );
}

interface ChipGroupProps<Option> {
  label: string;
  options: readonly Option[];
  selectedOption: Option | undefined;
  onSelect: (option: Option) => void;
}

function ChipGroup<Option extends string>({
  label,
  options,
  selectedOption,
  onSelect,
}: ChipGroupProps<Option>): ReactNode {
  return (
    <View>
      <Text variant="bodySmall" color="textSecondary">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option}
            label={option}
            isSelected={option === selectedOption}
            onPress={() => onSelect(option)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
