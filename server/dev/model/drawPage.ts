import { fileURLToPath } from 'node:url';
import escapeHtml from 'escape-html';
import sharp from 'sharp';

const FONT_PATH = fileURLToPath(
  new URL('../../../assets/fonts/Caveat_500Medium.ttf', import.meta.url),
);
const PAGE_WIDTH = 900;
const PAGE_HEIGHT = 1200;
const MARGIN = 70;

/** Draws `text` in a handwriting font on paper, and returns a JPEG. */
export function drawPage(text: string): Promise<Buffer> {
  const handwriting = {
    text: `<span foreground="#2B2F4C">${escapeHtml(text)}</span>`,
    font: 'Caveat Medium 50',
    fontfile: FONT_PATH,
    width: PAGE_WIDTH - 2 * MARGIN,
    rgba: true,
  };
  return sharp({
    create: { width: PAGE_WIDTH, height: PAGE_HEIGHT, channels: 3, background: '#EFE7D6' },
  })
    .composite(text ? [{ input: { text: handwriting }, left: MARGIN, top: MARGIN }] : [])
    .jpeg()
    .toBuffer();
}
