import { PortalProvider } from '@gorhom/portal';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { DevMenuSheet } from './DevMenuSheet';

const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

/** Has providers of its own, because those of the screens are replaced with each account. */
export function DevMenu(): ReactNode {
  return (
    <QueryClientProvider client={queryClient}>
      <PortalProvider>
        <DevMenuSheet />
      </PortalProvider>
    </QueryClientProvider>
  );
}
