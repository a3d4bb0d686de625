import { useState, type ReactNode } from 'react';
import { useJournalMutation } from '@/hooks/useJournalQuery';
import { translate } from '@/locales';
import { signOutOtherPhones } from '@/services/auth/signOut';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListRow } from '../ui/ListRow';
import { SignOutSheet } from './SignOutSheet';

/** The Settings rows that end sessions. The parent sets the gap between them. */
export function SessionRows(): ReactNode {
  const [openSheet, setOpenSheet] = useState<'otherPhones' | 'thisPhone' | null>(null);
  const otherSignOut = useJournalMutation(signOutOtherPhones);
  const closeSheet = (): void => setOpenSheet(null);

  function openOtherPhonesSheet(): void {
    otherSignOut.reset();
    setOpenSheet('otherPhones');
  }

  return (
    <>
      <ListRow
        icon="phone-portrait-outline"
        title={translate('auth.signOutOthers.row')}
        subtitle={otherSignOut.isSuccess ? translate('auth.signOutOthers.done') : undefined}
        subtitleColor="accent"
        onPress={openOtherPhonesSheet}
      />
      <ListRow
        icon="log-out-outline"
        title={translate('auth.signOut.row')}
        onPress={() => setOpenSheet('thisPhone')}
      />
      <ConfirmSheet
        isOpen={openSheet === 'otherPhones'}
        title={translate('auth.signOutOthers.title')}
        message={translate('auth.signOutOthers.message')}
        confirmLabel={translate('auth.signOutOthers.confirm')}
        isPending={otherSignOut.isPending}
        error={otherSignOut.error}
        onConfirm={() => otherSignOut.mutate(undefined, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
      {openSheet === 'thisPhone' && <SignOutSheet onClose={closeSheet} />}
    </>
  );
}
