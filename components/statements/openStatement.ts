import type { Statement } from '@/services/reflections/schemas';
import { openPage } from '../page/openPage';

/** Opens the page of the statement's first citation. */
export function openStatement({ citations: [citation] }: Statement): void {
  if (citation) openPage(citation.pageId, citation.quote);
}
