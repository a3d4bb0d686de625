import { MutationCache, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { JournalContext } from '@/hooks/useJournal';
import { useQueryInvalidation } from '@/hooks/useJournalLifecycle';
import { useDependencies } from '@/hooks/useSession';
import type { CrashReporter } from '@/services/dependencies';
import { AppError } from '@/services/errors';
import type { Journal } from '@/services/journal/types';
import { SheetHost } from '../ui/SheetHost';

/** The default keeps a finished mutation's variables, such as typed text, for five minutes. */
const MUTATION_GC_TIME_MS = 500;

interface Props {
  journal: Journal | null;
  children: ReactNode;
}

/** Holds the state that must not outlive an account: cached queries and open sheets. */
export function AccountScope({ journal, children }: Props): ReactNode {
  const { crashReporter } = useDependencies();
  const [queryClient] = useState(() => createQueryClient(crashReporter));
  useQueryInvalidation(journal, queryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <QueryClientProvider client={queryClient}>
      <JournalContext value={journal}>
        <SheetHost>{children}</SheetHost>
      </JournalContext>
    </QueryClientProvider>
  );
}

function createQueryClient(crashReporter: CrashReporter): QueryClient {
  const onError = (error: Error): void => {
    if (!(error instanceof AppError)) crashReporter.reportError(error);
  };
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    // Queries read the local database, so they need no network and go stale only on a commit.
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: MUTATION_GC_TIME_MS },
    },
  });
}
