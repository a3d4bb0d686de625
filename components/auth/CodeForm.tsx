import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { useSession } from '@/hooks/useSession';
import { translate } from '@/locales';
import { signInWithCode } from '@/services/auth/signIn';
import { Button } from '../ui/Button';
import { CodeField } from '../ui/CodeField';
import { describeFieldError } from './describeFieldError';

export function CodeForm({ email }: { email: string }): ReactNode {
  const session = useSession();
  const [code, setCode] = useState('');
  const signIn = useMutation({ mutationFn: () => signInWithCode(session, email, code) });

  function changeCode(text: string): void {
    setCode(text);
    if (signIn.isError) signIn.reset();
  }

  function submitCode(): void {
    if (!signIn.isPending) signIn.mutate();
  }

  return (
    <>
      <CodeField
        label={translate('auth.inbox.codeLabel')}
        placeholder={translate('auth.inbox.codePlaceholder')}
        value={code}
        onChangeText={changeCode}
        onSubmitEditing={submitCode}
        errorMessage={describeFieldError(signIn.error, 'auth.inbox.codeIncomplete')}
        autoCapitalize="characters"
      />
      <Button
        label={translate('auth.inbox.submitCode')}
        variant={code === '' ? 'outline' : 'primary'}
        isLoading={signIn.isPending}
        onPress={submitCode}
        style={styles.submit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: spacing.xs },
});
