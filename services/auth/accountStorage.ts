import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import type { User } from '../api/types';
import { deriveVerifiedKeys } from '../crypto/keyCheck';
import type { JournalKeys } from '../crypto/keys';
import type { Dependencies } from '../dependencies';
import { deleteLocalJournal } from '../journal/openJournal';
import { readPreference, writePreference, type Preference } from '../preferences';

const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  createdAt: z.string(),
  languages: z.array(z.string()),
  dayStartHour: z.number(),
  timezone: z.string(),
  keyCheck: z.string().nullable(),
});

const signInRequestSchema = z.object({
  email: z.string(),
  /** Unix time in milliseconds. */
  requestedAt: z.number(),
  cooldownSeconds: z.number(),
  /** The server refused to send another mail. */
  isRateLimited: z.boolean(),
});

export type SignInRequest = z.output<typeof signInRequestSchema>;

/** Kept outside the keychain, which survives an uninstall on iOS. */
export const CURRENT_USER: Preference<User> = { key: 'currentUser', schema: userSchema };

/** Former current users whose key and journal remain on this phone. */
const INACTIVE_USERS: Preference<User[]> = { key: 'inactiveUsers', schema: z.array(userSchema) };

export const SIGN_IN_REQUEST: Preference<SignInRequest> = {
  key: 'signInRequest',
  schema: signInRequestSchema,
};

export function getSecretKey(name: 'sessionToken' | 'contentKey', userId: string): string {
  return `${name}.${userId}`;
}

export async function readContentKey(
  { secretStore }: Dependencies,
  userId: string,
): Promise<Uint8Array | null> {
  const hex = await secretStore.getItem(getSecretKey('contentKey', userId));
  return hex === null ? null : hexToBytes(hex);
}

export async function readVerifiedKeys(
  dependencies: Dependencies,
  user: User,
): Promise<JournalKeys | null> {
  const contentKey = await readContentKey(dependencies, user.id);
  return contentKey && deriveVerifiedKeys(user, contentKey);
}

export function writeContentKey(
  { secretStore }: Dependencies,
  userId: string,
  contentKey: Uint8Array,
): Promise<void> {
  return secretStore.setItem(getSecretKey('contentKey', userId), bytesToHex(contentKey));
}

export async function listInactiveUsers(dependencies: Dependencies): Promise<User[]> {
  return (await readPreference(dependencies, INACTIVE_USERS)) ?? [];
}

/** Returns the current user, else the latest inactive user whose journal this phone can open. */
export async function findLastUser(dependencies: Dependencies): Promise<User | null> {
  const currentUser = await readPreference(dependencies, CURRENT_USER);
  if (currentUser) return currentUser;
  for (const user of (await listInactiveUsers(dependencies)).reverse()) {
    if (await readVerifiedKeys(dependencies, user)) return user;
  }
  return null;
}

/** The replaced user becomes inactive: they lose their session token, and keep key and journal. */
export async function replaceCurrentUser(
  dependencies: Dependencies,
  user: User | null,
): Promise<void> {
  const previousUser = await readPreference(dependencies, CURRENT_USER);
  if (previousUser && previousUser.id !== user?.id) {
    await dependencies.secretStore.deleteItem(getSecretKey('sessionToken', previousUser.id));
    const inactiveUsers = [...(await listInactiveUsers(dependencies)), previousUser];
    await writePreference(dependencies, INACTIVE_USERS, inactiveUsers);
  }
  await writePreference(dependencies, CURRENT_USER, user);
  if (user) await removeInactiveUser(dependencies, user.id);
}

/** The key is deleted first, so an interruption leaves nothing readable. */
export async function deleteAccountData(dependencies: Dependencies, userId: string): Promise<void> {
  await dependencies.secretStore.deleteItem(getSecretKey('contentKey', userId));
  await deleteLocalJournal(dependencies, userId);
  await dependencies.secretStore.deleteItem(getSecretKey('sessionToken', userId));
  await removeInactiveUser(dependencies, userId);
  const currentUser = await readPreference(dependencies, CURRENT_USER);
  if (currentUser?.id === userId) await writePreference(dependencies, CURRENT_USER, null);
}

async function removeInactiveUser(dependencies: Dependencies, userId: string): Promise<void> {
  const users = (await listInactiveUsers(dependencies)).filter(({ id }) => id !== userId);
  await writePreference(dependencies, INACTIVE_USERS, users.length > 0 ? users : null);
}
