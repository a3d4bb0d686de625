import type { ReactNode } from 'react';
import { useAppPhase } from '@/hooks/useAppPhase';
import { translate } from '@/locales';
import { leavePublicRoute } from '../shell/initialRoute';
import { Header } from '../ui/Header';
import { Introduction } from '../ui/Introduction';
import { Screen } from '../ui/Screen';

interface Props {
  documentName: 'privacy' | 'terms';
  children: ReactNode;
}

export function LegalScreen({ documentName, children }: Props): ReactNode {
  const phase = useAppPhase();
  const leaveScreen = (): void => leavePublicRoute(phase);

  return (
    <Screen
      header={<Header title={translate(`legal.${documentName}.title`)} onBack={leaveScreen} />}
    >
      <Introduction
        title={translate(`legal.${documentName}.headline`)}
        message={translate(`legal.${documentName}.introduction`)}
      />
      {children}
    </Screen>
  );
}
