import type { ReactNode } from 'react';
import { translate } from '@/locales';
import { ErrorNotice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

interface Props {
  error: Error | null;
  onClose: () => void;
}

/** Reports the failure of a compact button, which has no room for a message beside it. */
export function ActionErrorSheet({ error, onClose }: Props): ReactNode {
  return (
    <Sheet isOpen={error !== null} title={translate('page.actions.failed')} onClose={onClose}>
      <ErrorNotice error={error} />
    </Sheet>
  );
}
