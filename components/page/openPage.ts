import { router } from 'expo-router';

/** Opens Page Detail, with `quote` highlighted and in view. */
export function openPage(pageId: string, quote?: string): void {
  router.push({ pathname: '/page/[id]', params: { id: pageId, quote } });
}
