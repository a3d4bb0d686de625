import { useEffect, type ReactNode } from 'react';
import { subscribeToAppState } from '@/hooks/subscribeToAppState';
import { useSession } from '@/hooks/useSession';
import { translate } from '@/locales';
import { loadSession } from '@/services/auth/sessionLifecycle';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export function StorageUnavailableScreen(): ReactNode {
  const session = useSession();

  // iOS can launch the app in the background while the phone, and so the keychain, is locked.
  useEffect(() => subscribeToAppState('active', () => void loadSession(session)), [session]);

  return (
    <Screen
      footer={
        <Button label={translate('common.tryAgain')} onPress={() => void loadSession(session)} />
      }
    >
      <EmptyState
        icon="key-outline"
        title={translate('common.storageUnavailable.title')}
        message={translate('common.storageUnavailable.message')}
      />
    </Screen>
  );
}
