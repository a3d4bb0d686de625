import { useState } from 'react';
import { useJournalMutation } from '@/hooks/useJournalQuery';
import { translate } from '@/locales';
import { connectSource } from '@/services/sources/sourceActions';
import type { TabletKind } from '@/services/sources/sourceRecord';
import { describeError } from '../ui/errorText';

type CodeStep = { step: 'pair' } | { step: 'verify'; challenge: string };

interface CodeSubmission {
  fieldProps: {
    label: string;
    value: string;
    errorMessage: string | null;
    onChangeText(code: string): void;
    onSubmitEditing(): void;
  };
  isPending: boolean;
  submitCode(): void;
}

/** Holds the code that ends a tablet's login, and sends it. */
export function useCodeSubmission(
  kind: TabletKind,
  step: CodeStep,
  onConnected: () => void,
): CodeSubmission {
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { mutate, isPending } = useJournalMutation((journal) =>
    connectSource(journal, kind, { ...step, code }),
  );

  function changeCode(text: string): void {
    setCode(text);
    setErrorMessage(null);
  }

  function submitCode(): void {
    if (isPending) return;
    if (!/\w/.test(code)) return setErrorMessage(translate(`sources.connect.${kind}.codeMissing`));
    setErrorMessage(null);
    mutate(undefined, {
      onSuccess: onConnected,
      onError: (error) => setErrorMessage(describeError(error)),
    });
  }

  return {
    fieldProps: {
      label: translate(`sources.connect.${kind}.codeLabel`),
      value: code,
      errorMessage,
      onChangeText: changeCode,
      onSubmitEditing: submitCode,
    },
    isPending,
    submitCode,
  };
}
