import { useState, type ReactNode } from 'react';
import { useSession, useSessionState } from '@/hooks/useSession';
import { translate } from '@/locales';
import { eraseLocalAccount } from '@/services/auth/sessionLifecycle';
import { ExportPanel } from '../export/ExportPanel';
import { Introduction } from '../ui/Introduction';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Screen } from '../ui/Screen';
import { OtherAddressButton } from './OtherAddressButton';

export function OrphanedJournalScreen(): ReactNode {
  const session = useSession();
  const state = useSessionState();
  const [isConfirming, setIsConfirming] = useState(false);
  if (state.status !== 'orphanedJournal') return null;

  return (
    <Screen>
      <Introduction
        label={translate('auth.orphanedJournal.label')}
        title={translate('auth.orphanedJournal.title')}
        message={translate('auth.orphanedJournal.message', { email: state.account.user.email })}
      />
      <ExportPanel journal={state.journal} />
      <Button
        label={translate('auth.orphanedJournal.erase')}
        variant="danger"
        onPress={() => setIsConfirming(true)}
      />
      <OtherAddressButton />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title={translate('auth.orphanedJournal.confirmTitle')}
        message={translate('auth.orphanedJournal.confirmMessage')}
        confirmLabel={translate('auth.orphanedJournal.confirm')}
        onConfirm={() => void eraseLocalAccount(session, state.journal.keys.userId)}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
