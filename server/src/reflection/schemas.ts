import { z } from 'zod';
import { idSchema, languageSchema } from '../http/schemas.js';
import { MAX_PAGE_TEXT_LENGTH, MAX_PAGES_PER_ENTRY_DATE } from '../limits.js';

const MOOD_LABELS = [
  'drained',
  'sad',
  'angry',
  'anxious',
  'restless',
  'neutral',
  'thoughtful',
  'calm',
  'hopeful',
  'grateful',
  'proud',
  'joyful',
] as const;

const citationSchema = z.object({ pageId: idSchema, quote: z.string() }).meta({ id: 'Citation' });

const statementSchema = z
  .object({ text: z.string(), citations: z.array(citationSchema).min(1) })
  .meta({ id: 'Statement' });

/** A statement as the model writes it, before its quotes are verified. */
const draftStatementSchema = z.object({ text: z.string(), quotes: z.array(z.string()) });

const pageTextSchema = z.object({
  pageId: idSchema,
  text: z.string().min(1).max(MAX_PAGE_TEXT_LENGTH),
});

const assessmentShape = {
  moodLabel: z.enum(MOOD_LABELS),
  moodScore: z.int().min(-2).max(2),
  energy: z.int().min(1).max(5),
  hasCrisisIndicators: z.boolean(),
};

export const dayRequestSchema = z.object({
  language: languageSchema,
  knownThemes: z.array(z.string().max(80)).max(50),
  pages: z.array(pageTextSchema).min(1).max(MAX_PAGES_PER_ENTRY_DATE),
});

export const dayReplySchema = z.object({
  themes: z.array(draftStatementSchema),
  reflection: z.array(draftStatementSchema),
  question: draftStatementSchema,
  ...assessmentShape,
});

export const dayReflectionSchema = z
  .object({
    themes: z.array(statementSchema),
    reflection: z.array(statementSchema),
    question: statementSchema,
    ...assessmentShape,
  })
  .meta({ id: 'DayReflection' });

export type Citation = z.output<typeof citationSchema>;
export type Statement = z.output<typeof statementSchema>;
export type DraftStatement = z.output<typeof draftStatementSchema>;
export type PageText = z.output<typeof pageTextSchema>;
export type DayRequest = z.output<typeof dayRequestSchema>;
export type DayReply = z.output<typeof dayReplySchema>;
export type DayReflection = z.output<typeof dayReflectionSchema>;
