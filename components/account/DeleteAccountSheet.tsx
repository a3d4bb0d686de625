import { useMutation } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';
import { useSession } from '@/hooks/useSession';
import { translate } from '@/locales';
import { deleteAccount } from '@/services/account/deleteAccount';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Notice } from '../ui/Notice';

type Props = Pick<
  ComponentProps<typeof ConfirmSheet>,
  'isOpen' | 'title' | 'message' | 'confirmLabel' | 'cancelLabel' | 'onClose'
>;

/** Deletes the account after a confirmation. It needs no open journal. */
export function DeleteAccountSheet({
  confirmLabel,
  cancelLabel,
  onClose,
  ...sheetProps
}: Props): ReactNode {
  const session = useSession();
  const deletion = useMutation({ mutationFn: () => deleteAccount(session) });
  const isUnconfirmed = deletion.data === 'unconfirmed';

  // A request that was sent cannot be cancelled, so the sheet stays open until it ends.
  function closeSheet(): void {
    if (!deletion.isPending) onClose();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      confirmLabel={isUnconfirmed ? translate('common.tryAgain') : confirmLabel}
      cancelLabel={isUnconfirmed ? translate('account.deletion.later') : cancelLabel}
      isDestructive
      isPending={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.mutate}
      onClose={closeSheet}
    >
      {isUnconfirmed && (
        <Notice
          tone="danger"
          title={translate('account.deletion.unconfirmedTitle')}
          message={translate('account.deletion.unconfirmedMessage')}
        />
      )}
    </ConfirmSheet>
  );
}
