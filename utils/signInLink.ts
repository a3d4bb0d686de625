/** Matches `longhand://auth/open`, whose host is `auth`, and the same path on any https host. */
const SIGN_IN_LINK_PATTERN = /^[^?#]*\/auth\/open\/?(?:[?#]|$)/;
const TOKEN_PARAMETER_PATTERN = /[?#&]token=([\w-]*)/;

/** Moves a sign-in link's token from the fragment, which the router drops, to the query. */
export function rewriteSignInLink(url: string): string {
  if (!SIGN_IN_LINK_PATTERN.test(url)) return url;
  return `/auth/open?token=${TOKEN_PARAMETER_PATTERN.exec(url)?.[1] ?? ''}`;
}
