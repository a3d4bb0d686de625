import type { ReactNode } from 'react';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import { useJournalMutation } from '@/hooks/useJournalQuery';
import { translate } from '@/locales';
import { reprocessPage } from '@/services/pages/pageActions';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ActionErrorSheet } from './ActionErrorSheet';
import type { PageButtonProps } from './pageButtonProps';

/** Asks first when a new reading would replace the user's edit. */
export function ReprocessButton({ pageId, ...buttonProps }: PageButtonProps): ReactNode {
  const runIfEntitled = useEntitlementGuard();
  const reprocessing = useJournalMutation((journal, options: { replacesEdit: boolean }) =>
    reprocessPage(journal, pageId, options),
  );
  return (
    <>
      <Button
        label={translate('page.actions.reprocess')}
        icon="refresh-outline"
        isCompact
        onPress={() => runIfEntitled(() => reprocessing.mutate({ replacesEdit: false }))}
        {...buttonProps}
      />
      <ConfirmSheet
        isOpen={reprocessing.data === 'confirmationRequired'}
        title={translate('page.reprocess.title')}
        message={translate('page.reprocess.message')}
        confirmLabel={translate('page.reprocess.confirm')}
        cancelLabel={translate('page.reprocess.cancel')}
        isDestructive
        onConfirm={() => reprocessing.mutate({ replacesEdit: true })}
        onClose={reprocessing.reset}
      />
      <ActionErrorSheet error={reprocessing.error} onClose={reprocessing.reset} />
    </>
  );
}
