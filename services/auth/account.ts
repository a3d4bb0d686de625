import { createApiClient, type ApiClient } from '../api/client';
import type { User } from '../api/types';
import type { Dependencies } from '../dependencies';

/** A signed-in user and the connection of their session. */
export interface Account {
  user: User;
  api: ApiClient;
  abortRequests(): void;
  /** Ends the session on the server if it can be reached. Works after `abortRequests`. */
  revokeSession(): Promise<void>;
}

/** Calls `onSessionExpired` at the first 401, unless the requests were aborted before it. */
export function createAccount(
  dependencies: Dependencies,
  sessionToken: string,
  user: User,
  onSessionExpired: (hasDeletedAccount: boolean) => void,
): Account {
  const controller = new AbortController();
  return {
    user,
    api: createApiClient(dependencies, {
      sessionToken,
      signal: controller.signal,
      onUnauthorized(hasDeletedAccount) {
        if (controller.signal.aborted) return;
        controller.abort();
        onSessionExpired(hasDeletedAccount);
      },
    }),
    abortRequests: () => controller.abort(),
    async revokeSession() {
      const headers = { Authorization: `Bearer ${sessionToken}` };
      // The phone deletes the only copy of the token, so a session that is not revoked is unusable.
      await createApiClient(dependencies)
        .DELETE('/auth/session', { headers })
        .catch(() => undefined);
    },
  };
}
