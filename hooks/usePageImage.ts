import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Buffer } from 'buffer';
import { loadPageImage, type ImageOwner, type ImageVariant } from '@/services/pages/pageImages';
import { useIsOnline, useJournal } from './useJournal';

/** How long a decrypted image stays in memory after it leaves the screen. */
const RETENTION_MS = { image: 5_000, thumbnail: 60_000 };
const RETRY_INTERVAL_MS = 10_000;

/** Resolves with a `data:` URI, so the decrypted image is never written to disk. */
export function usePageImage(page: ImageOwner, variant: ImageVariant): UseQueryResult<string> {
  const journal = useJournal();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['pageImage', page.id, page.contentHash, variant],
    async queryFn({ signal }) {
      const jpeg = await loadPageImage(journal, page, variant, { signal });
      return `data:image/jpeg;base64,${Buffer.from(jpeg).toString('base64')}`;
    },
    gcTime: RETENTION_MS[variant],
    // A failed load pauses while offline, and is repeated on reconnection.
    enabled: ({ state }) => isOnline || state.status !== 'error',
    refetchInterval: ({ state }) => (state.status === 'error' ? RETRY_INTERVAL_MS : false),
  });
}
