import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { translate } from '@/locales';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface Props {
  isRestoring: boolean;
  isRestoreDisabled: boolean;
  onRestore: () => void;
}

/** The stores require these three in every state of the Paywall. */
export function PaywallLinks({ isRestoring, isRestoreDisabled, onRestore }: Props): ReactNode {
  const separator = (
    <Text color="textTertiary" aria-hidden>
      ·
    </Text>
  );
  return (
    <View style={styles.links}>
      <Button
        label={translate('billing.restore')}
        variant="plain"
        isCompact
        isLoading={isRestoring}
        isDisabled={isRestoreDisabled}
        onPress={onRestore}
      />
      {separator}
      <Button
        label={translate('legal.terms.title')}
        variant="plain"
        isCompact
        onPress={() => router.push('/terms')}
      />
      {separator}
      <Button
        label={translate('legal.privacy.title')}
        variant="plain"
        isCompact
        onPress={() => router.push('/privacy')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
});
