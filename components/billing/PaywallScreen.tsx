import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { spacing } from '@/constants/theme';
import { useAccess, useJournal } from '@/hooks/useJournal';
import { usePaywallMutation } from '@/hooks/usePaywallMutation';
import { translate } from '@/locales';
import { startReadOnlyBrowsing } from '@/services/billing/access';
import type { Plan } from '@/services/billing/billing';
import { getPaywallReason } from '@/services/billing/purchases';
import { Button } from '../ui/Button';
import { navigateBack } from '../ui/navigateBack';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { PaywallIntroduction } from './PaywallIntroduction';
import { PaywallLinks } from './PaywallLinks';
import { PaywallNotice } from './PaywallNotice';
import { PlanPicker } from './PlanPicker';
import { PurchaseTerms } from './PurchaseTerms';

export function PaywallScreen(): ReactNode {
  const journal = useJournal();
  const access = useAccess();
  const mutation = usePaywallMutation();
  const scrollViewRef = useRef<ScrollView>(null);
  const [plan, setPlan] = useState<Plan>('yearly');
  const [isLeaving, setIsLeaving] = useState(false);

  // The journal's routes exist only after the render in which `isBrowsingReadOnly` is set.
  useEffect(() => {
    if (isLeaving && access.isBrowsingReadOnly) navigateBack();
  }, [isLeaving, access.isBrowsingReadOnly]);

  function leavePaywall(): void {
    startReadOnlyBrowsing(journal);
    setIsLeaving(true);
  }

  const { canCharge } = journal.billing;
  const reason = getPaywallReason(access);
  const isTrialOffered = reason === 'new';
  const isUnverified = reason === 'unverified';
  const canPurchase = isTrialOffered || (canCharge && !isUnverified);
  const pendingAction = mutation.isPending ? mutation.variables.type : null;

  // The screen stays mounted during its exit transition, and must not describe a lapse meanwhile.
  if (access.isEntitled) return <Screen />;

  const header = (
    <View style={styles.header}>
      {canPurchase && (
        <Button
          label={translate(isTrialOffered ? 'billing.notNow' : 'billing.readJournal')}
          variant="plain"
          isCompact
          onPress={leavePaywall}
        />
      )}
    </View>
  );

  const footer = (
    <>
      {canPurchase && (
        <>
          <PurchaseTerms plan={plan} isTrial={isTrialOffered} canCharge={canCharge} />
          <Button
            label={translate(isTrialOffered ? 'billing.startTrial' : 'billing.subscribe')}
            isLoading={pendingAction === 'purchase'}
            isDisabled={mutation.isPending}
            onPress={() => mutation.mutate({ type: 'purchase', plan })}
          />
        </>
      )}
      {isUnverified && (
        <Button
          label={translate('common.tryAgain')}
          isLoading={pendingAction === 'verify'}
          isDisabled={mutation.isPending}
          onPress={() => mutation.mutate({ type: 'verify' })}
        />
      )}
      {!canPurchase && (
        <Button
          label={translate('billing.readJournal')}
          variant={isUnverified ? 'outline' : 'primary'}
          onPress={leavePaywall}
        />
      )}
      <PaywallLinks
        isRestoring={pendingAction === 'restore'}
        isRestoreDisabled={mutation.isPending}
        onRestore={() => mutation.mutate({ type: 'restore' })}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer} scrollViewRef={scrollViewRef}>
      <PaywallIntroduction reason={reason} />
      {canPurchase && <PlanPicker selectedPlan={plan} onSelect={setPlan} />}
      {!canPurchase && !isUnverified && (
        <Notice message={translate('billing.results.unavailable')} />
      )}
      <PaywallNotice
        result={mutation.data}
        error={mutation.error}
        isUnverified={isUnverified}
        onLayout={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: spacing.md, alignItems: 'flex-end', paddingHorizontal: spacing.sm },
});
