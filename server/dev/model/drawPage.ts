import { fileURLToPath } from 'node:url';
import escapeHtml from 'escape-html';
import sharp, { type OverlayOptions } from 'sharp';

const FONT_PATH = fileURLToPath(
  new URL('../../../assets/fonts/Caveat_500Medium.ttf', import.meta.url),
);
const PAPER_COLOR = '#EFE7D6';
const RULE_COLOR = '#D6CBB4';
const INK_COLOR = '#2B2F4C';
const PAGE_WIDTH = 900;
const PAGE_HEIGHT = 1200;
const MARGIN = 70;
const MAX_FONT_SIZE = 60;
const MIN_FONT_SIZE = 24;
/** The number of characters that fill a page at `MAX_FONT_SIZE`. */
const FULL_PAGE_LENGTH = 350;
const LINE_HEIGHT_RATIO = 1.45;
/** The position of the rule within a line, just below the baseline. */
const RULE_OFFSET_RATIO = 0.77;
const PANGO_UNITS_PER_PIXEL = 1024;

/**
 * Draws `text` in a handwriting font on ruled paper, and returns a JPEG. Longer text is drawn
 * smaller, and the page grows if it still does not fit.
 */
export async function drawPage(text: string): Promise<Buffer> {
  const fittingSize = Math.floor(MAX_FONT_SIZE * Math.sqrt(FULL_PAGE_LENGTH / text.length));
  const fontSize = Math.min(Math.max(fittingSize, MIN_FONT_SIZE), MAX_FONT_SIZE);
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  const handwriting = await drawHandwriting(text, fontSize, lineHeight);
  const height = Math.max(PAGE_HEIGHT, (handwriting.raw?.height ?? 0) + lineHeight);

  return sharp({ create: { width: PAGE_WIDTH, height, channels: 3, background: PAPER_COLOR } })
    .composite([{ input: drawRule(lineHeight), tile: true, gravity: 'northwest' }, handwriting])
    .jpeg({ optimizeCoding: false })
    .toBuffer();
}

function drawRule(lineHeight: number): Buffer {
  const top = Math.round(lineHeight * RULE_OFFSET_RATIO);
  return Buffer.from(
    `<svg width="${PAGE_WIDTH}" height="${lineHeight}"><rect y="${top}" width="100%" height="2" fill="${RULE_COLOR}"/></svg>`,
  );
}

async function drawHandwriting(
  text: string,
  fontSize: number,
  lineHeight: number,
): Promise<OverlayOptions> {
  // sharp crops text to its ink. An invisible first line keeps every baseline on a rule.
  const markup = `<span foreground="${INK_COLOR}" line_height="${lineHeight * PANGO_UNITS_PER_PIXEL}"><span alpha="1">|</span>\n${escapeHtml(text)}</span>`;
  const { data, info } = await sharp({
    text: {
      text: markup,
      font: `Caveat Medium ${fontSize}`,
      fontfile: FONT_PATH,
      width: PAGE_WIDTH - 2 * MARGIN,
      wrap: 'word-char',
      rgba: true,
    },
  })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const raw = { width: info.width, height: info.height, channels: info.channels };
  return { input: data, raw, left: MARGIN, top: Math.round((lineHeight - fontSize) / 2) };
}
