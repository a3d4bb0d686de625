import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useSessionState } from '@/hooks/useSession';
import { translate } from '@/locales';
import { encodeRecoveryPhrase } from '@/services/crypto/recoveryPhrase';
import { OtherAddressButton } from '../auth/OtherAddressButton';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { PhraseGrid } from './PhraseGrid';
import { Introduction } from '../ui/Introduction';

/** The button scrolls with the content, so a small phone shows every word and the warning first. */
export function KeySetupScreen(): ReactNode {
  const state = useSessionState();
  if (state.status !== 'keySetup') return null;

  return (
    <Screen>
      <Introduction
        label={translate('keys.setup.step', { number: 1 })}
        title={translate('keys.setup.wordsTitle')}
        message={translate('keys.setup.wordsMessage')}
      />
      <PhraseGrid words={encodeRecoveryPhrase(state.contentKey)} />
      <Notice icon="key-outline" message={translate('keys.setup.warning')} />
      <View style={styles.actions}>
        <Button
          label={translate('keys.setup.wordsWritten')}
          onPress={() => router.navigate('/key-confirm')}
        />
        <OtherAddressButton />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 'auto', gap: spacing.xs },
});
