import { z } from 'zod';
import { decryptJson, encryptJson, type Decrypted } from '../crypto/envelope';
import type { JournalKeys } from '../crypto/keys';

const transcriptSchema = z.object({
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
