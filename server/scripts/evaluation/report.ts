import type { SampleResult } from './evaluateSample.js';

export function formatResult(name: string, result: SampleResult): string {
  if (result.error) return `${name}: ${result.error.code} (${result.error.message})`;
  const characterRate = formatPercentage(result.characterEditCount, result.referenceCharacterCount);
  const wordRate = formatPercentage(result.wordEditCount, result.referenceWordCount);
  return `${name}: CER ${characterRate}, WER ${wordRate}, ${result.durationSeconds.toFixed(2)} s`;
}

/** Rates are totals over all pages, so a long page counts for more than a short one. */
export function formatSummary(results: SampleResult[]): string {
  type Measure = Exclude<keyof SampleResult, 'error'>;
  const getTotal = (measure: Measure): number =>
    results.reduce((total, result) => total + result[measure], 0);
  const formatRate = (part: Measure, whole: Measure): string =>
    `${formatPercentage(getTotal(part), getTotal(whole))} (${getTotal(part)} of ${getTotal(whole)})`;

  return [
    `Pages: ${results.length} (${results.filter(({ error }) => error).length} failed)`,
    `Character error rate: ${formatRate('characterEditCount', 'referenceCharacterCount')}`,
    `Word error rate: ${formatRate('wordEditCount', 'referenceWordCount')}`,
    `Wrong words underlined: ${formatRate('underlinedWrongWordCount', 'wrongWordCount')}`,
    `Seconds a page: ${(getTotal('durationSeconds') / results.length).toFixed(2)}`,
  ].join('\n');
}

function formatPercentage(count: number, totalCount: number): string {
  return totalCount === 0 ? 'n/a' : `${((100 * count) / totalCount).toFixed(1)} %`;
}
