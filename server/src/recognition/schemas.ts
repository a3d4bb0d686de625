import { z } from 'zod';

export const dateOrderSchema = z.enum(['dayFirst', 'monthFirst']);

const writtenDateSchema = z.object({
  year: z.int().nullable(),
  month: z.int().min(1).max(12),
  day: z.int().min(1).max(31),
});

const textSpanSchema = z
  .object({ start: z.int(), end: z.int() })
  .meta({ id: 'TextSpan', description: 'UTF-16 offsets; end is exclusive' });

/**
 * The model's reply, in which uncertain words are marked as `[[word]]`. Its date has no bounds, so
 * that a misread date does not invalidate the text.
 */
export const recognitionReplySchema = z.object({
  text: z.string(),
  languages: z.array(z.string()),
  writtenDate: z
    .object({ year: z.number().nullable(), month: z.number(), day: z.number() })
    .nullable(),
});

export const recognitionSchema = recognitionReplySchema
  .extend({
    writtenDate: writtenDateSchema.nullable(),
    lowConfidenceSpans: z.array(textSpanSchema),
  })
  .meta({ id: 'Recognition' });

export type DateOrder = z.output<typeof dateOrderSchema>;
export type TextSpan = z.output<typeof textSpanSchema>;
export type WrittenDate = z.output<typeof writtenDateSchema>;
export type RecognitionReply = z.output<typeof recognitionReplySchema>;
export type Recognition = z.output<typeof recognitionSchema>;
