import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';
import { spacing } from '@/constants/theme';
import { useSession, useSessionState } from '@/hooks/useSession';
import { translate } from '@/locales';
import { restoreKey } from '@/services/auth/keyRestore';
import { OtherAddressButton } from '../auth/OtherAddressButton';
import { Button } from '../ui/Button';
import { ErrorNotice, Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { PhraseField } from './PhraseField';
import { Introduction } from '../ui/Introduction';

export function KeyRestoreScreen(): ReactNode {
  const session = useSession();
  const state = useSessionState();
  const [text, setText] = useState('');
  const restore = useMutation({ mutationFn: () => restoreKey(session, text) });
  const scrollViewRef = useRef<ScrollView>(null);
  const fieldOffset = useRef(0);

  // Scrolls the heading away, so that the suggestions beneath the field stay above the keyboard.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollViewRef.current?.scrollTo({ y: fieldOffset.current - spacing.sm }),
    );
    return () => subscription.remove();
  }, []);

  function changeText(nextText: string): void {
    setText(nextText);
    if (!restore.isPending) restore.reset();
  }

  if (state.status !== 'keyRestore') return null;
  return (
    <Screen scrollViewRef={scrollViewRef}>
      <Introduction
        label={translate('keys.restore.label')}
        title={translate('keys.restore.title')}
        message={translate('keys.restore.message', { email: state.account.user.email })}
      />
      {state.hasUnregisteredKey && <Notice message={translate('keys.restore.unregisteredKey')} />}
      <View onLayout={({ nativeEvent }) => (fieldOffset.current = nativeEvent.layout.y)}>
        <PhraseField
          text={text}
          isMismatch={restore.data === 'mismatch'}
          onChangeText={changeText}
        />
      </View>
      <ErrorNotice error={restore.error} />
      <View style={styles.actions}>
        <Button
          label={translate('keys.restore.submit')}
          isDisabled={text.trim() === ''}
          isLoading={restore.isPending}
          onPress={restore.mutate}
        />
        <Button
          label={translate('keys.lostPhrase.title')}
          variant="plain"
          onPress={() => router.navigate('/key-lost')}
        />
        <OtherAddressButton />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 'auto', gap: spacing.xs },
});
