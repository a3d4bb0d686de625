import { useState, type ReactNode } from 'react';
import { useJournalMutation } from '@/hooks/useJournalQuery';
import { translate } from '@/locales';
import { disconnectSource } from '@/services/sources/sourceActions';
import type { TabletKind } from '@/services/sources/sourceRecord';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListRow } from '../ui/ListRow';

export function DisconnectRow({ kind }: { kind: TabletKind }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const disconnection = useJournalMutation((journal) => disconnectSource(journal, kind));
  const label = translate('sources.disconnect.action');
  return (
    <>
      <ListRow
        icon="unlink-outline"
        title={label}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={translate('sources.disconnect.title', { name: translate(`sources.names.${kind}`) })}
        message={translate('sources.disconnect.message')}
        confirmLabel={label}
        isDestructive
        isPending={disconnection.isPending}
        error={disconnection.error}
        onConfirm={disconnection.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
