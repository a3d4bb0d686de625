import { useState, type ReactNode } from 'react';
import { useJournalMutation } from '@/hooks/useJournalQuery';
import { translate } from '@/locales';
import { deletePage } from '@/services/pages/pageActions';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import type { PageButtonProps } from './pageButtonProps';

interface Props extends PageButtonProps {
  label: string;
  onDeleted?: () => void;
}

/** Deletes the page after a confirmation. */
export function DeletePageButton({ pageId, onDeleted, ...buttonProps }: Props): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useJournalMutation(async (journal) => {
    await deletePage(journal, pageId);
    // Not in `onSuccess`, which is skipped once the deletion has unmounted this button.
    onDeleted?.();
  });
  return (
    <>
      <Button
        icon="trash-outline"
        isCompact
        onPress={() => setIsConfirming(true)}
        {...buttonProps}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={translate('page.delete.title')}
        message={translate('page.delete.message')}
        confirmLabel={translate('page.delete.confirm')}
        isDestructive
        isPending={deletion.isPending || deletion.isSuccess}
        error={deletion.error}
        onConfirm={() => deletion.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
