import type { ReactNode } from 'react';
import { useAppPhase } from '@/hooks/useAppPhase';
import { translate } from '@/locales';
import { leavePublicRoute } from '../shell/initialRoute';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export function NotFoundScreen(): ReactNode {
  const phase = useAppPhase();
  return (
    <Screen
      footer={
        <Button label={translate('common.continue')} onPress={() => leavePublicRoute(phase)} />
      }
    >
      <EmptyState
        icon="compass-outline"
        title={translate('auth.notFound.title')}
        message={translate('auth.notFound.message')}
      />
    </Screen>
  );
}
