import type { z } from 'zod';
import type { Dependencies } from './dependencies';

/** A JSON value in `preferenceStore`, for state that is needed before a journal is open. */
export interface Preference<Value> {
  key: string;
  schema: z.ZodType<Value>;
}

export async function readPreference<Value>(
  { preferenceStore }: Dependencies,
  { key, schema }: Preference<Value>,
): Promise<Value | null> {
  const json = await preferenceStore.getItem(key);
  return json === null ? null : schema.parse(JSON.parse(json));
}

/** A null `value` deletes the preference. */
export function writePreference<Value>(
  { preferenceStore }: Dependencies,
  { key }: Preference<Value>,
  value: NoInfer<Value> | null,
): Promise<void> {
  return value === null
    ? preferenceStore.deleteItem(key)
    : preferenceStore.setItem(key, JSON.stringify(value));
}
