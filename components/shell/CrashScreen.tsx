import { useEffect, type ReactNode } from 'react';
import { useDependencies } from '@/hooks/useSession';
import { LoadFailure } from '../ui/QueryResult';
import { Screen } from '../ui/Screen';

interface Props {
  error: Error;
  onRetry: () => void;
}

export function CrashScreen({ error, onRetry }: Props): ReactNode {
  const { crashReporter } = useDependencies();
  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);
  return (
    <Screen>
      <LoadFailure onRetry={onRetry} />
    </Screen>
  );
}
