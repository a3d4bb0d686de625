import { router } from 'expo-router';

/** A screen that a link opened may have nothing beneath it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
