import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useJournalMutation } from '@/hooks/useJournalQuery';
import { translate } from '@/locales';
import { connectSource } from '@/services/sources/sourceActions';
import { Button } from '../ui/Button';
import { CodeField } from '../ui/CodeField';
import { ErrorNotice, Notice } from '../ui/Notice';
import { ConnectForm, type ConnectStepProps } from './ConnectForm';
import { useCodeSubmission } from './useCodeSubmission';

/** A login that waits for the e-mailed code. */
export interface PendingLogin {
  email: string;
  challenge: string;
}

interface Props extends ConnectStepProps {
  login: PendingLogin;
  onLoginChange: (login: PendingLogin | null) => void;
}

export function SupernoteCodeForm({ header, login, onLoginChange, onConnected }: Props): ReactNode {
  const { email, challenge } = login;
  const submission = useCodeSubmission('supernote', { step: 'verify', challenge }, onConnected);
  const resend = useJournalMutation(async (journal) => {
    const result = await connectSource(journal, 'supernote', { step: 'resend', challenge });
    if (result.status === 'code_required') onLoginChange({ email, challenge: result.challenge });
    submission.fieldProps.onChangeText('');
  });
  return (
    <ConnectForm
      header={header}
      headline={translate('sources.connect.supernote.codeHeadline')}
      message={translate('sources.connect.supernote.codeMessage', { email })}
      submitLabel={translate('sources.actions.connect')}
      isPending={submission.isPending}
      onSubmit={submission.submitCode}
    >
      <CodeField {...submission.fieldProps} autoCapitalize="characters" />
      {resend.isSuccess && (
        <Notice icon="mail-outline" message={translate('sources.connect.supernote.resent')} />
      )}
      <ErrorNotice error={resend.error} />
      <View>
        <Button
          label={translate('sources.connect.supernote.resend')}
          icon="refresh-outline"
          variant="plain"
          isLoading={resend.isPending}
          onPress={resend.mutate}
        />
        <Button
          label={translate('sources.connect.supernote.changeAccount')}
          variant="plain"
          onPress={() => onLoginChange(null)}
        />
      </View>
    </ConnectForm>
  );
}
