import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useDeferredPaywall } from '@/hooks/useDeferredPaywall';
import { useAccess } from '@/hooks/useJournal';
import { usePage } from '@/hooks/usePages';
import { UNREADABLE } from '@/services/crypto/envelope';
import type { PageDetails } from '@/services/pages/pageDetails';
import { EMPTY_TRANSCRIPT, type Transcript } from '@/services/pages/transcript';
import { PageRoute } from './PageRoute';

export interface EditorProps {
  page: PageDetails;
  transcript: Transcript;
}

interface Props {
  requiresEntitlement?: boolean;
  children: (props: EditorProps) => ReactNode;
}

/**
 * A `PageRoute` for a screen that changes the text. An open editor stays open when the subscription
 * lapses or the page is deleted, so typed text does not disappear.
 */
export function EditorRoute({ requiresEntitlement = true, children }: Props): ReactNode {
  useDeferredPaywall();
  const { id } = useLocalSearchParams();
  const { data: storedPage } = usePage(String(id));
  const [wasEntitled] = useState(useAccess().isEntitled);
  const [page, setPage] = useState(storedPage);
  if (storedPage && storedPage !== page) setPage(storedPage);

  if (requiresEntitlement && !wasEntitled) return <Redirect href="/paywall" />;
  if (page && page.transcript !== UNREADABLE) {
    return children({ page, transcript: page.transcript ?? EMPTY_TRANSCRIPT });
  }
  return (
    <PageRoute>{(unreadablePage) => <Redirect href={`/page/${unreadablePage.id}`} />}</PageRoute>
  );
}
