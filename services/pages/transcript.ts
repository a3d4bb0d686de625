import { z } from 'zod';
import { decryptJson, decryptJsonNatively, encryptJson, type Decrypted } from '../crypto/envelope';
import type { JournalKeys } from '../crypto/keys';
import type { Journal } from '../journal/types';

export const transcriptSchema = z.object({
  /** Empty when no handwriting was found. */
  text: z.string(),
  languages: z.array(z.string()),
  lowConfidenceSpans: z.array(z.object({ start: z.number(), end: z.number() })),
  writtenDate: z
    .object({ year: z.number().nullable(), month: z.number(), day: z.number() })
    .nullable(),
  editedByUser: z.boolean(),
  /** One random id for each user edit that this transcript descends from. */
  editIds: z.array(z.string()),
  /** Concurrent edits of `text`, kept until the user picks one. */
  conflictingTexts: z.array(z.string()),
});

export type Transcript = z.output<typeof transcriptSchema>;

export const EMPTY_TRANSCRIPT: Transcript = {
  text: '',
  languages: [],
  lowConfidenceSpans: [],
  writtenDate: null,
  editedByUser: false,
  editIds: [],
  conflictingTexts: [],
};

export function encryptTranscript(
  keys: JournalKeys,
  pageId: string,
  transcript: Transcript,
): string {
  return encryptJson(keys, { kind: 'transcript', id: pageId }, transcript);
}

/** Returns null for a page that has no transcript yet. */
export function decryptTranscript(
  keys: JournalKeys,
  { id, transcript }: { id: string; transcript: string | null },
): Decrypted<Transcript> | null {
  if (transcript === null) return null;
  return decryptJson(keys, { kind: 'transcript', id }, transcript, transcriptSchema);
}

/** Like `decryptTranscript`, but faster for thousands of pages. */
export async function decryptTranscriptNatively(
  { dependencies, keys }: Journal,
  { id, transcript }: { id: string; transcript: string | null },
): Promise<Decrypted<Transcript> | null> {
  if (transcript === null) return null;
  const name = { kind: 'transcript', id } as const;
  return decryptJsonNatively(dependencies.imageCipher, keys, name, transcript, transcriptSchema);
}
