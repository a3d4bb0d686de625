import type { Middleware } from 'openapi-fetch';
import { z } from 'zod';
import type { ApiClient } from '../api/client';
import type { Dependencies } from '../dependencies';
import { readPreference, writePreference, type Preference } from '../preferences';

// Deleting an account ends its session, so a deletion whose response is lost shows only as a later
// 401. While the flag is set, a 401 therefore means that the account is deleted.

function getDeletionFlag(userId: string): Preference<true> {
  return { key: `isDeletionUnconfirmed.${userId}`, schema: z.literal(true) };
}

export async function isDeletionUnconfirmed(
  dependencies: Dependencies,
  userId: string,
): Promise<boolean> {
  return (await readPreference(dependencies, getDeletionFlag(userId))) ?? false;
}

export function setIsDeletionUnconfirmed(
  dependencies: Dependencies,
  userId: string,
  isUnconfirmed: boolean,
): Promise<void> {
  return writePreference(dependencies, getDeletionFlag(userId), isUnconfirmed || null);
}

/** Clears the flag at the next successful response of `api`, which proves that the account exists. */
export function clearDeletionFlagOnSuccess(
  dependencies: Dependencies,
  userId: string,
  api: ApiClient,
): void {
  const middleware: Middleware = {
    async onResponse({ response }) {
      if (!response.ok) return;
      api.eject(middleware);
      await setIsDeletionUnconfirmed(dependencies, userId, false);
    },
  };
  api.use(middleware);
}
