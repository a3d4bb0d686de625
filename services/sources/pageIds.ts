// The id of a tablet page is a version 8 UUID: `pppppppp-pppp-8ppp-8ggg-mmmmmmmmmmmm`.
//   p  A keyed hash of `externalId`, shared by all generations of the tablet page.
//   g  The generation: how often the page was erased and reused before.
//   m  Three masked marks of the ink at its first import. They remain in a tombstone, and they keep
//      two phones that import different writing at once from giving it the same id.
import type { ApiSchemas } from '../api/types';
import { computeKeyedHash, type JournalKeys } from '../crypto/keys';
import { isInkKept } from './inkSample';

type PageInk = Pick<ApiSchemas['TabletPage'], 'externalId' | 'inkMarks' | 'inkSample'>;

const MAX_GENERATION = 0xfff;
const GENERATION_OFFSET = 20;
const MARKS_OFFSET = 24;
/** Fractions of `inkSample`, which is in writing order. */
const MARK_POSITIONS = [1 / 6, 3 / 6, 5 / 6];

export function getPageIdPrefix(keys: JournalKeys, externalId: string): string {
  const hash = computeKeyedHash(keys, ['tabletPage', externalId]);
  return `${hash.slice(0, 8)}-${hash.slice(8, 12)}-8${hash.slice(12, 15)}-8`;
}

export function derivePageId(keys: JournalKeys, page: PageInk, generation: number): string {
  const { externalId, inkSample } = page;
  const marks = MARK_POSITIONS.map(
    (position) => inkSample[Math.floor(position * inkSample.length)] ?? 0,
  );
  const generationDigits = formatHex(Math.min(generation, MAX_GENERATION), 3);
  const markDigits = shortenMarks(keys, externalId, marks).join('');
  return `${getPageIdPrefix(keys, externalId)}${generationDigits}-${markDigits}`;
}

export function getGeneration(pageId: string): number {
  return parseInt(pageId.slice(GENERATION_OFFSET, MARKS_OFFSET - 1), 16);
}

/** Applies the reuse rule to the marks in `pageId`, for a page whose image no longer exists. */
export function isFirstInkKept(keys: JournalKeys, pageId: string, page: PageInk): boolean {
  const firstMarks = pageId.slice(MARKS_OFFSET).match(/.{4}/g) ?? [];
  return isInkKept(firstMarks, shortenMarks(keys, page.externalId, page.inkMarks));
}

/** Returns the low 16 bits of each mark, under a mask that the server does not know. */
function shortenMarks(keys: JournalKeys, externalId: string, marks: number[]): string[] {
  const mask = parseInt(computeKeyedHash(keys, ['inkMask', externalId]).slice(0, 4), 16);
  return marks.map((mark) => formatHex((mark ^ mask) & 0xffff, 4));
}

function formatHex(value: number, digitCount: number): string {
  return value.toString(16).padStart(digitCount, '0');
}
