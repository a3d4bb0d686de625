import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { deleteAccount } from '@/services/account/deleteAccount';
import { useJournal } from './useJournal';
import { useSession } from './useSession';

interface AccountDeletion {
  isPending: boolean;
  isUnconfirmed: boolean;
  error: Error | null;
  startDeletion(): void;
}

/**
 * While `isConfirming`, an unconfirmed deletion is repeated on reconnection. If the account is gone,
 * the next pull would otherwise sign the user out and leave the journal on the phone.
 */
export function useAccountDeletion(isConfirming: boolean): AccountDeletion {
  const session = useSession();
  const { jobRunner } = useJournal();
  const { mutate, data, isPending, error } = useMutation({
    mutationFn: (options: { isRetry: boolean }) => deleteAccount(session, options),
  });
  const isUnconfirmed = data === 'unconfirmed';

  useEffect(() => {
    if (!isConfirming || !isUnconfirmed) return undefined;
    return jobRunner.state.subscribe(({ isOnline }, previous) => {
      if (isOnline && !previous.isOnline) mutate({ isRetry: true });
    });
  }, [isConfirming, isUnconfirmed, jobRunner, mutate]);

  return {
    isPending,
    isUnconfirmed,
    error,
    startDeletion: () => mutate({ isRetry: isUnconfirmed }),
  };
}
