import type { ReactNode } from 'react';
import { useIsOnline } from '@/hooks/useJournal';
import { Button } from '../ui/Button';
import { Introduction } from '../ui/Introduction';
import { Screen } from '../ui/Screen';

export interface ConnectStepProps {
  header: ReactNode;
  onConnected: () => void;
}

interface Props {
  header: ReactNode;
  headline: string;
  message?: string;
  submitLabel: string;
  isPending: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

/** The frame of one step of a tablet's login. */
export function ConnectForm({
  header,
  headline,
  message,
  submitLabel,
  isPending,
  onSubmit,
  children,
}: Props): ReactNode {
  const isOnline = useIsOnline();
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={submitLabel}
          isDisabled={!isOnline}
          isLoading={isPending}
          onPress={onSubmit}
        />
      }
    >
      <Introduction title={headline} message={message} />
      {children}
    </Screen>
  );
}
