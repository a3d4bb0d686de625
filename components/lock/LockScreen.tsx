import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { translate } from '@/locales';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { overrideBackButton } from '../ui/overrideBackButton';
import { Screen } from '../ui/Screen';

export function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactNode {
  // Neither the keyboard nor Android's back button may reach the screens beneath.
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = Keyboard.addListener('keyboardDidShow', Keyboard.dismiss);
    return () => subscription.remove();
  }, []);
  useEffect(() => overrideBackButton(() => BackHandler.exitApp()), []);

  const title = translate('settings.appLock.lockedTitle');
  return (
    <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
      <Screen footer={<Button label={translate('settings.appLock.unlock')} onPress={onUnlock} />}>
        <EmptyState
          icon="lock-closed-outline"
          title={title}
          message={translate('settings.appLock.lockedMessage')}
        />
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  dialog: { flex: 1 },
});
