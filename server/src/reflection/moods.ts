export const MOOD_LABELS = [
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

export type MoodLabel = (typeof MOOD_LABELS)[number];

export const SCORE_RANGE_BY_MOOD: Record<MoodLabel, [min: number, max: number]> = {
  drained: [-2, -1],
  sad: [-2, -1],
  angry: [-2, -1],
  anxious: [-2, -1],
  restless: [-1, 0],
  neutral: [0, 0],
  thoughtful: [0, 1],
  calm: [1, 1],
  hopeful: [1, 2],
  grateful: [1, 2],
  proud: [1, 2],
  joyful: [2, 2],
};

/** Returns the score nearest to `moodScore` that does not contradict `moodLabel`. */
export function clampMoodScore(moodLabel: MoodLabel, moodScore: number): number {
  const [min, max] = SCORE_RANGE_BY_MOOD[moodLabel];
  return Math.min(Math.max(moodScore, min), max);
}
