import { z } from 'zod';

const writtenDateSchema = z.object({
  year: z.int().nullable(),
  month: z.int().min(1).max(12),
  day: z.int().min(1).max(31),
});

const textSpanSchema = z
  .object({ start: z.int(), end: z.int() })
  .meta({ id: 'TextSpan', description: 'UTF-16 offsets; end is exclusive' });

/** The model's reply, in which uncertain words are marked as `[[word]]`. */
export const recognitionReplySchema = z.object({
  text: z.string(),
  languages: z.array(z.string()),
  writtenDate: writtenDateSchema.nullable(),
});

export const recognitionSchema = recognitionReplySchema
  .extend({ lowConfidenceSpans: z.array(textSpanSchema) })
  .meta({ id: 'Recognition' });

export type TextSpan = z.output<typeof textSpanSchema>;
export type RecognitionReply = z.output<typeof recognitionReplySchema>;
export type Recognition = z.output<typeof recognitionSchema>;
