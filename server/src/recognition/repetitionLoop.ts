const MAX_PERIOD_LENGTH = 1000;

/**
 * People fill a page with one affirmation 20, 55 or 108 times, so a run of repetitions is a loop
 * only when it has more repetitions or more characters than a handwritten page holds.
 */
const LOOP_THRESHOLDS = [
  { minRepetitionCount: 120, minRunLength: 500 },
  { minRepetitionCount: 4, minRunLength: 4000 },
];

/** Returns true if `replyText` contains a run that a looping model generated. */
export function hasRepetitionLoop(replyText: string): boolean {
  // A looping model often numbers its repetitions.
  const text = replyText.replace(/\b\d+\b/g, '0');
  for (let periodLength = 1; periodLength <= MAX_PERIOD_LENGTH; periodLength += 1) {
    const loopLength = Math.min(
      ...LOOP_THRESHOLDS.map(({ minRepetitionCount, minRunLength }) =>
        Math.max(minRepetitionCount * periodLength, minRunLength),
      ),
    );
    if (loopLength > text.length) return false;
    if (measureLongestRun(text, periodLength) >= loopLength) return true;
  }
  return false;
}

/** Returns the length of the longest substring that repeats every `periodLength` characters. */
function measureLongestRun(text: string, periodLength: number): number {
  let runLength = periodLength;
  let longestRunLength = periodLength;
  for (let index = periodLength; index < text.length; index += 1) {
    const isRepeated = text.charCodeAt(index) === text.charCodeAt(index - periodLength);
    runLength = isRepeated ? runLength + 1 : periodLength;
    longestRunLength = Math.max(longestRunLength, runLength);
  }
  return longestRunLength;
}
