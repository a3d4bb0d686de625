import type { ReactNode } from 'react';
import { useJournalMutation } from '@/hooks/useJournalQuery';
import { translate } from '@/locales';
import { deletePhotoBackup } from '@/services/imports/photoBackups';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface Props {
  backupIds: string[];
  onClose: () => void;
}

/** Open while `backupIds` is not empty. */
export function UnreadablePhotosSheet({ backupIds, onClose }: Props): ReactNode {
  const count = backupIds.length;
  const deletion = useJournalMutation(async (journal) => {
    for (const backupId of backupIds) await deletePhotoBackup(journal, backupId);
  });
  return (
    <ConfirmSheet
      isOpen={count > 0}
      title={translate('capture.unreadablePhotos.title', { count })}
      message={translate('capture.unreadablePhotos.message', { count })}
      confirmLabel={translate('capture.discard.confirm')}
      cancelLabel={translate('capture.unreadablePhotos.keep')}
      isDestructive
      isPending={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
