import { useState, type ReactNode } from 'react';
import { useSession, useSignedInUser } from '@/hooks/useSession';
import { translate } from '@/locales';
import { deactivateAccount } from '@/services/auth/signOut';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';

/** Returns to Welcome from a screen that comes before the journal. */
export function OtherAddressButton(): ReactNode {
  const session = useSession();
  const user = useSignedInUser();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={translate('auth.otherAddress.button')}
        variant="plain"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={translate('auth.otherAddress.title')}
        message={translate('auth.otherAddress.message', { email: user?.email })}
        confirmLabel={translate('auth.signOut.confirm')}
        onConfirm={() => void deactivateAccount(session)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
