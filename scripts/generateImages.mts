// Draws the icons, the splash image and the background glow into assets/images.
import { mkdirSync } from 'node:fs';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = 'assets/images';
const ACCENT = '#E6B47A';

/** A handwritten "l" with a long exit stroke. */
const LETTER_PATH =
  'M250 600 C400 560 610 380 612 238 C613 160 540 156 502 232 C456 324 420 520 462 590 C504 658 640 620 774 540';

function drawLetter(color: string): string {
  return `<path d="${LETTER_PATH}" fill="none" stroke="${color}" stroke-width="40" stroke-linecap="round"/>`;
}

/** The letter above a line, with its reflection beneath. */
function drawLogo(scale: number): string {
  return `
    <linearGradient id="reflection" gradientUnits="userSpaceOnUse" x1="0" y1="640" x2="0" y2="440">
      <stop stop-color="${ACCENT}" stop-opacity="0.32"/><stop offset="1" stop-color="${ACCENT}" stop-opacity="0"/>
    </linearGradient>
    <linearGradient id="line">
      <stop stop-color="${ACCENT}" stop-opacity="0"/><stop offset="0.5" stop-color="${ACCENT}"/>
      <stop offset="1" stop-color="${ACCENT}" stop-opacity="0"/>
    </linearGradient>
    <g transform="translate(512 512) scale(${scale}) translate(-512 -500)">
      ${drawLetter(ACCENT)}
      <rect x="132" y="682" width="760" height="6" fill="url(#line)"/>
      <g transform="translate(0 1370) scale(1 -1)">${drawLetter('url(#reflection)')}</g>
    </g>`;
}

function drawGlow(centerY: number, radius: number, opacity: number): string {
  return `
    <radialGradient id="glow" cy="${centerY}" r="${radius}">
      <stop stop-color="#E6A03C" stop-opacity="${opacity}"/><stop offset="1" stop-color="#E6A03C" stop-opacity="0"/>
    </radialGradient>
    <rect width="1024" height="1024" fill="#0A0A0F"/><rect width="1024" height="1024" fill="url(#glow)"/>`;
}

const IMAGES = [
  { name: 'icon', size: 1024, markup: drawGlow(0.42, 0.6, 0.2) + drawLogo(1), isOpaque: true },
  { name: 'adaptive-icon', size: 1024, markup: drawLogo(0.68) },
  { name: 'splash-icon', size: 600, markup: drawLogo(0.9) },
  {
    name: 'notification-icon',
    size: 96,
    markup: `<g transform="translate(-307 -130) scale(1.6)">${drawLetter('white')}</g>`,
  },
  { name: 'glow', size: 512, markup: drawGlow(0.2, 0.8, 0.085), isOpaque: true },
];

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const { name, size, markup, isOpaque = false } of IMAGES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${markup}</svg>`;
  await sharp(Buffer.from(svg))
    .resize(size)
    .flatten(isOpaque)
    .png({ compressionLevel: 9 })
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}
