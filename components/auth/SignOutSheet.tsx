import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useJournalQuery } from '@/hooks/useJournalQuery';
import { useSession } from '@/hooks/useSession';
import { translate } from '@/locales';
import { readUnsentData, signOut } from '@/services/auth/signOut';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Notice } from '../ui/Notice';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const session = useSession();
  const unsentData = useJournalQuery(['unsentData'], readUnsentData);
  const { pageCount = 0, hasChanges = false } = unsentData.data ?? {};
  const hasUnsentData = pageCount > 0 || hasChanges;

  function openRecoveryPhrase(): void {
    onClose();
    router.push('/settings/recovery-phrase');
  }

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={translate('auth.signOut.title')}
      message={translate('auth.signOut.message')}
      confirmLabel={translate(
        hasUnsentData ? 'auth.signOut.confirmWithLoss' : 'auth.signOut.confirm',
      )}
      isPending={unsentData.isPending}
      error={unsentData.error}
      onConfirm={() => void signOut(session)}
      onClose={onClose}
    >
      {pageCount > 0 && (
        <Notice
          tone="danger"
          message={translate('auth.signOut.unsentPages', { count: pageCount })}
        />
      )}
      {hasChanges && <Notice tone="danger" message={translate('auth.signOut.unsentChanges')} />}
      <Button
        label={translate('auth.signOut.showPhrase')}
        icon="key-outline"
        variant="outline"
        onPress={openRecoveryPhrase}
      />
    </ConfirmSheet>
  );
}
