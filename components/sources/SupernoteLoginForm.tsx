import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { useJournalMutation } from '@/hooks/useJournalQuery';
import { translate } from '@/locales';
import { connectSource } from '@/services/sources/sourceActions';
import { describeError } from '../ui/errorText';
import { Notice } from '../ui/Notice';
import { TextField } from '../ui/TextField';
import { ConnectForm, type ConnectStepProps } from './ConnectForm';
import type { PendingLogin } from './SupernoteCodeForm';

const MAX_EMAIL_LENGTH = 254;
const MAX_PASSWORD_LENGTH = 256;

interface Props extends ConnectStepProps {
  onCodeRequired: (login: PendingLogin) => void;
}

export function SupernoteLoginForm({ header, onConnected, onCodeRequired }: Props): ReactNode {
  const passwordRef = useRef<TextInput>(null);
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [errorMessages, setErrorMessages] = useState<{ email?: string; password?: string }>({});
  const login = useJournalMutation((journal) =>
    connectSource(journal, 'supernote', { step: 'login', email, password }),
  );

  function submitLogin(): void {
    if (login.isPending) return;
    if (!email.includes('@')) {
      return setErrorMessages({ email: translate('sources.connect.supernote.emailMissing') });
    }
    if (password === '') {
      return setErrorMessages({ password: translate('sources.connect.supernote.passwordMissing') });
    }
    setErrorMessages({});
    login.mutate(undefined, {
      onSuccess(result) {
        if (result.status === 'connected') onConnected();
        else onCodeRequired({ email: email.trim(), challenge: result.challenge });
      },
      onError: (error) => setErrorMessages({ password: describeError(error) }),
    });
  }

  return (
    <ConnectForm
      header={header}
      headline={translate('sources.connect.supernote.headline')}
      message={translate('sources.connect.supernote.message')}
      submitLabel={translate('common.continue')}
      isPending={login.isPending}
      onSubmit={submitLogin}
    >
      <TextField
        label={translate('sources.connect.supernote.emailLabel')}
        value={email}
        errorMessage={errorMessages.email}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_EMAIL_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={setEmail}
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <TextField
        ref={passwordRef}
        label={translate('sources.connect.supernote.passwordLabel')}
        value={password}
        errorMessage={errorMessages.password}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_PASSWORD_LENGTH}
        returnKeyType="go"
        onChangeText={setPassword}
        onSubmitEditing={submitLogin}
      />
      <Notice
        icon="lock-closed-outline"
        message={translate('sources.connect.supernote.footnote')}
      />
    </ConnectForm>
  );
}
