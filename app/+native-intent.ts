import { rewriteSignInLink } from '@/utils/signInLink';

/** The router calls this with each URL that opens the app, on cold and warm starts. */
export function redirectSystemPath({ path }: { path: string }): string {
  return rewriteSignInLink(path);
}
