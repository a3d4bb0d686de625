import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { AppProviders } from './components/shell/AppProviders';
import type { Dependencies } from './services/dependencies';

const routeContext = require.context('./app', true, /\.tsx?$/);

// `SessionGate` hides the splash screen once it knows which screen comes first.
void preventAutoHideAsync();

interface Props {
  dependencies: Dependencies;
  /** Rendered above the screens, with access to the session. */
  children?: ReactNode;
}

export function AppRoot({ dependencies, children }: Props): ReactNode {
  return (
    <AppProviders dependencies={dependencies}>
      <ExpoRoot context={routeContext} />
      {children}
    </AppProviders>
  );
}
