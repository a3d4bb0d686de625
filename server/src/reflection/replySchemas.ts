import { z } from 'zod';
import { assessmentShape } from './schemas.js';

/**
 * A statement as the model writes it, before its quotes are verified. A model generates properties
 * in schema order, so it selects its evidence before it makes a claim.
 */
const draftStatementSchema = z.object({ quotes: z.array(z.string()), text: z.string() });

const draftGrowthNoteSchema = z.object({
  earlierQuote: z.string(),
  laterQuote: z.string(),
  text: z.string(),
});

export const dayReplySchema = z.object({
  themes: z.array(draftStatementSchema),
  reflection: z.array(draftStatementSchema),
  question: draftStatementSchema,
  ...assessmentShape,
  hasCrisisIndicators: z.boolean(),
});

export const weekReplySchema = z.object({ patternNote: draftStatementSchema });

export const monthReplySchema = z.object({
  growthNotes: z.array(draftGrowthNoteSchema),
  perspectiveChecks: z.array(draftStatementSchema),
});

export type DraftStatement = z.output<typeof draftStatementSchema>;
export type DraftGrowthNote = z.output<typeof draftGrowthNoteSchema>;
export type DayReply = z.output<typeof dayReplySchema>;
export type WeekReply = z.output<typeof weekReplySchema>;
export type MonthReply = z.output<typeof monthReplySchema>;
