import type { ReactNode } from 'react';
import { useSession } from '@/hooks/useSession';
import { translate } from '@/locales';
import { loadSession } from '@/services/auth/sessionLifecycle';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';

export function AccountDeletedScreen(): ReactNode {
  const session = useSession();
  return (
    <Screen
      footer={<Button label={translate('common.done')} onPress={() => void loadSession(session)} />}
    >
      <EmptyState
        icon="checkmark-outline"
        title={translate('auth.accountDeleted.title')}
        message={translate('auth.accountDeleted.message')}
      />
      <Notice icon="card-outline" message={translate('auth.accountDeleted.subscription')} />
    </Screen>
  );
}
