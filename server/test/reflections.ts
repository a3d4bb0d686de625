import { randomUUID } from 'node:crypto';
import { buildSystemMessage } from '../src/model/modelClient.js';
import { estimateTokens } from '../src/model/tokens.js';
import * as limits from '../src/reflection/limits.js';

export function createDayRequest(texts, overrides = {}) {
  const pages = texts.map((text) => ({ pageId: randomUUID(), text }));
  return { language: 'en', knownThemes: [], pages, ...overrides };
}

/** Returns one mirror for each quote, on consecutive dates from Tuesday 2026-12-01. */
export function createMirrors(quotes) {
  return quotes.map((quote, index) => {
    const citations = [{ pageId: randomUUID(), quote }];
    return {
      date: `2026-12-${String(index + 1).padStart(2, '0')}`,
      moodLabel: 'calm',
      moodScore: 1,
      energy: (index % 5) + 1,
      themes: [{ text: 'Rest', citations }],
      reflection: [{ text: 'You give this one line.', citations }],
    };
  });
}

export function createWeekRequest(mirrors) {
  return { language: 'en', mirrors, figures: { themeCounts: [], averageEnergy: 3 } };
}

export function createMonthRequest(mirrors) {
  return { language: 'en', mirrors, figures: { themeCounts: [], energyTrend: 0, themeShifts: [] } };
}

export function getLargestRequestTokens({ requests }) {
  return Math.max(
    ...requests.map(({ prompt, content }) => estimateTokens(buildSystemMessage(prompt) + content)),
  );
}

/** Returns 31 days in Chinese, with every list and text at the limit of what `/reflect` returns. */
export function createLargestMonthRequest() {
  let textCount = 0;
  const createText = (length) => `${(textCount += 1)}`.padEnd(length, '今天很累但是很开心');
  const createStatement = (length) => ({
    text: createText(length),
    citations: Array.from({ length: limits.MAX_CITATION_COUNT }, () => ({
      pageId: randomUUID(),
      quote: createText(limits.MAX_QUOTE_LENGTH),
    })),
  });
  const mirrors = createMirrors(Array(31).fill('')).map((mirror) => ({
    ...mirror,
    themes: Array(limits.MAX_THEME_COUNT).fill(limits.MAX_THEME_LENGTH).map(createStatement),
    reflection: Array(limits.MAX_PARAGRAPH_COUNT)
      .fill(limits.MAX_STATEMENT_LENGTH)
      .map(createStatement),
  }));
  const themes = Array(limits.MAX_THEME_FIGURE_COUNT).fill(limits.MAX_THEME_LENGTH).map(createText);
  const themeCounts = themes.map((theme) => ({ theme, count: 31 }));
  const themeShifts = themes.map((theme) => ({ theme, delta: -31 }));
  return { language: 'zh', mirrors, figures: { themeCounts, themeShifts, energyTrend: -1 / 30 } };
}
