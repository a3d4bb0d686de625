import type { MoodLabel } from '@/services/reflections/schemas';

/** A statement whose quotes are not yet linked to their pages. */
export type SampleStatement = [text: string, ...quotes: string[]];

/** One day's pages and their mirror. */
export interface SampleEntry {
  daysAgo: number;
  languages: string[];
  pages: string[];
  /** Marked as low-confidence where it occurs. */
  uncertainWord?: string;
  moodLabel: MoodLabel;
  moodScore: number;
  energy: number;
  /** The quote for each theme. */
  themes: Record<string, string>;
  reflection: SampleStatement[];
  question: SampleStatement;
}
