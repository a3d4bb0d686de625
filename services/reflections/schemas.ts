import { z } from 'zod';

const citationSchema = z.object({ pageId: z.string(), quote: z.string() });
const statementSchema = z.object({ text: z.string(), citations: z.array(citationSchema) });

const provenanceShape = {
  /** Null after statements were pruned, which makes the record stale for any input. */
  inputHash: z.string().nullable(),
  generatedAt: z.string(),
};

export const dailyMirrorSchema = z.object({
  ...provenanceShape,
  date: z.string(),
  pageIds: z.array(z.string()),
  themes: z.array(statementSchema),
  moodLabel: z.enum([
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
  ]),
  moodScore: z.number(),
  energy: z.number(),
  reflection: z.array(statementSchema),
  question: statementSchema.nullable(),
  hasCrisisIndicators: z.boolean(),
});

export const weeklyReportSchema = z.object({
  ...provenanceShape,
  patternNote: statementSchema.nullable(),
});

export const monthlyOverviewSchema = z.object({
  ...provenanceShape,
  growthNotes: z.array(statementSchema),
  perspectiveChecks: z.array(statementSchema),
});

export type Citation = z.output<typeof citationSchema>;
export type Statement = z.output<typeof statementSchema>;
export type DailyMirror = z.output<typeof dailyMirrorSchema>;
export type MoodLabel = DailyMirror['moodLabel'];
export type WeeklyReport = z.output<typeof weeklyReportSchema>;
export type MonthlyOverview = z.output<typeof monthlyOverviewSchema>;

export interface ReflectionByKind {
  dailyMirror: DailyMirror;
  weeklyReport: WeeklyReport;
  monthlyOverview: MonthlyOverview;
}

export type ReflectionKind = keyof ReflectionByKind;
export type ReportKind = Exclude<ReflectionKind, 'dailyMirror'>;
export type Reflection = ReflectionByKind[ReflectionKind];
