import { z } from 'zod';
import { dateSchema, idSchema, languageSchema } from '../http/schemas.js';
import { MAX_PAGE_TEXT_LENGTH, MAX_PAGES_PER_ENTRY_DATE } from '../limits.js';
import * as limits from './limits.js';
import { MOOD_LABELS } from './moods.js';

const themeNameSchema = z.string().min(1).max(limits.MAX_THEME_LENGTH);

const citationSchema = z
  .object({ pageId: idSchema, quote: z.string().min(1).max(limits.MAX_QUOTE_LENGTH) })
  .meta({ id: 'Citation' });

const statementSchema = z
  .object({
    text: z.string().min(1).max(limits.MAX_STATEMENT_LENGTH),
    citations: z.array(citationSchema).min(1).max(limits.MAX_CITATION_COUNT),
  })
  .meta({ id: 'Statement' });

export const assessmentShape = {
  moodLabel: z.enum(MOOD_LABELS),
  moodScore: z.int().min(-2).max(2),
  energy: z.int().min(1).max(5),
};

const mirrorShape = {
  themes: z.array(statementSchema).max(limits.MAX_THEME_COUNT),
  reflection: z.array(statementSchema).max(limits.MAX_PARAGRAPH_COUNT),
  ...assessmentShape,
};

const mirrorSummarySchema = z
  .object({ date: dateSchema, ...mirrorShape })
  .meta({ id: 'MirrorSummary' });

const pageTextSchema = z.object({
  pageId: idSchema,
  text: z.string().min(1).max(MAX_PAGE_TEXT_LENGTH),
});

const themeCountsSchema = z
  .array(z.object({ theme: themeNameSchema, count: z.int().min(0).max(31) }))
  .max(limits.MAX_THEME_FIGURE_COUNT);

export const dayRequestSchema = z.object({
  language: languageSchema,
  knownThemes: z.array(themeNameSchema).max(limits.MAX_KNOWN_THEME_COUNT),
  pages: z.array(pageTextSchema).min(1).max(MAX_PAGES_PER_ENTRY_DATE),
});

export const dayReflectionSchema = z
  .object({ ...mirrorShape, question: statementSchema, hasCrisisIndicators: z.boolean() })
  .meta({ id: 'DayReflection' });

export const weekRequestSchema = z.object({
  language: languageSchema,
  mirrors: z.array(mirrorSummarySchema).min(2).max(7),
  figures: z.object({ themeCounts: themeCountsSchema, averageEnergy: z.number() }),
});

export const weekReflectionSchema = z
  .object({ patternNote: statementSchema })
  .meta({ id: 'WeekReflection' });

export const monthRequestSchema = z.object({
  language: languageSchema,
  mirrors: z.array(mirrorSummarySchema).min(5).max(31),
  figures: z.object({
    themeCounts: themeCountsSchema,
    energyTrend: z.number(),
    themeShifts: z
      .array(z.object({ theme: themeNameSchema, delta: z.int().min(-31).max(31) }))
      .max(limits.MAX_THEME_FIGURE_COUNT),
  }),
});

export const monthReflectionSchema = z
  .object({
    growthNotes: z
      .array(statementSchema)
      .max(limits.MAX_GROWTH_NOTE_COUNT)
      .describe('Each has two citations: one from an earlier date, then one from a later date'),
    perspectiveChecks: z
      .array(statementSchema)
      .min(limits.MIN_PERSPECTIVE_CHECK_COUNT)
      .max(limits.MAX_PERSPECTIVE_CHECK_COUNT),
  })
  .meta({ id: 'MonthReflection' });

export type Citation = z.output<typeof citationSchema>;
export type Statement = z.output<typeof statementSchema>;
export type PageText = z.output<typeof pageTextSchema>;
export type MirrorSummary = z.output<typeof mirrorSummarySchema>;
export type DayRequest = z.output<typeof dayRequestSchema>;
export type DayReflection = z.output<typeof dayReflectionSchema>;
export type WeekRequest = z.output<typeof weekRequestSchema>;
export type WeekReflection = z.output<typeof weekReflectionSchema>;
export type MonthRequest = z.output<typeof monthRequestSchema>;
export type MonthReflection = z.output<typeof monthReflectionSchema>;
