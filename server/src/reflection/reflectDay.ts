import { ApiError } from '../http/errors.js';
import type { Model } from '../model/modelClient.js';
import { estimateJsonTokens, groupByTokens } from '../model/tokens.js';
import { hasLetter } from '../recognition/words.js';
import { createCitationFinder } from './citations.js';
import { buildDayPrompt } from './dayPrompt.js';
import { digestMirror, type Digest } from './digests.js';
import { getInputBudget, limitThemeList, requestVerifiedReply } from './requestVerifiedReply.js';
import type { DayReflection, DayRequest, PageText } from './schemas.js';
import { splitText } from './splitText.js';
import { verifyDayReply } from './verifyDayReply.js';

const MAX_PARALLEL_REQUEST_COUNT = 4;
const MAX_PARTS_PER_MERGE = 10;

export type DayInput = { pages: string[] } | { parts: Digest[]; hasCrisisIndicators: boolean };

/**
 * A day that fits the context takes one model request. Of a longer day, each group of pages gets
 * a mirror, and those mirrors are merged, so the model reads every page in full.
 */
export async function reflectDay(
  model: Model,
  request: DayRequest,
  signal: AbortSignal,
): Promise<DayReflection> {
  const pagesPrompt = buildDayPrompt(request.language, 'pages');
  const partsPrompt = buildDayPrompt(request.language, 'parts');
  const knownThemes = limitThemeList(model, request.knownThemes);
  const pagesBudget = getInputBudget(model, pagesPrompt) - estimateJsonTokens(knownThemes);
  const partsBudget = getInputBudget(model, partsPrompt) - estimateJsonTokens(knownThemes);
  const findCitation = createCitationFinder(request.pages);
  const controller = new AbortController();
  // Set by any reply, so that neither a second attempt nor a merge can lose it.
  let hasCrisisIndicators = false;

  function requestMirror(input: DayInput): Promise<DayReflection> {
    return requestVerifiedReply(
      model,
      {
        prompt: 'pages' in input ? pagesPrompt : partsPrompt,
        input: { knownThemes, ...input },
        findCitation,
        verifyReply(reply, verification) {
          hasCrisisIndicators ||= reply.hasCrisisIndicators;
          return verifyDayReply(reply, request, verification);
        },
      },
      AbortSignal.any([signal, controller.signal]),
    );
  }

  function mergeMirrors(mirrors: DayReflection[]): Promise<DayReflection> {
    const parts = mirrors.map((mirror) => digestMirror(mirror, partsBudget / mirrors.length));
    return requestMirror({ parts, hasCrisisIndicators });
  }

  try {
    const pageGroups = groupPages(request.pages, pagesBudget);
    let mirrors = await mapInBatches(pageGroups, (pages) => requestMirror({ pages }));
    while (mirrors.length > 1) {
      mirrors = await mapInBatches(chunkItems(mirrors, MAX_PARTS_PER_MERGE), mergeMirrors);
    }
    const [mirror] = mirrors;
    if (!mirror) throw new ApiError('no_citation', 'No item of pages has a word to quote');
    return { ...mirror, hasCrisisIndicators };
  } finally {
    // Cancels the rest of a batch in which one request failed.
    controller.abort();
  }
}

/** Omits a group without any word, since no statement about it could have a quote. */
function groupPages(pages: PageText[], maxTokens: number): string[][] {
  const texts = pages.flatMap(({ text }) => splitText(text, maxTokens));
  return groupByTokens(texts, maxTokens).filter((group) => group.some(hasLetter));
}

async function mapInBatches<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of chunkItems(items, MAX_PARALLEL_REQUEST_COUNT)) {
    results.push(...(await Promise.all(batch.map(mapItem))));
  }
  return results;
}

function chunkItems<Item>(items: Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_item, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
