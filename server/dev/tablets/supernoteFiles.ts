import { encodeUint32, joinBytes } from './binary.js';

const BLACK = 0x61;
const TRANSPARENT = 0x62;
const LONGEST_RUN = 0x4000;

interface NotePageInput {
  id?: string;
  isLandscape?: boolean;
  /** From bottom to top. */
  layers: { bitmap: Buffer; isHidden?: boolean }[];
}

/** Run-length encodes gray levels as black ink on a transparent layer. */
export function encodeLayer(pixels: Uint8Array): Buffer {
  const colors = pixels.map((level) => (level < 128 ? BLACK : TRANSPARENT));
  const bytes: number[] = [];
  let start = 0;
  while (start < colors.length) {
    const color = colors[start] ?? TRANSPARENT;
    let length = 1;
    while (length < LONGEST_RUN && colors[start + length] === color) length += 1;
    start += length;
    if (length === LONGEST_RUN) {
      bytes.push(color, 0xff);
      continue;
    }
    if (length > 128) bytes.push(color, 0x80 | (((length - 1) >> 7) - 1));
    bytes.push(color, (length - 1) & 0x7f);
  }
  return Buffer.from(bytes);
}

export function encodeNote(pages: NotePageInput[]): Buffer {
  const signature = Buffer.from('noteSN_FILE_VER_20230015');
  const chunks: Buffer[] = [signature];
  let byteCount = signature.length;

  /** Returns the address of the block. */
  function appendBlock(body: Buffer): number {
    const address = byteCount;
    chunks.push(encodeUint32(body.length), body);
    byteCount += 4 + body.length;
    return address;
  }

  function appendMetadata(metadata: Record<string, string | number | undefined>): number {
    const tags = Object.entries(metadata).map(([key, value]) => (value ? `<${key}:${value}>` : ''));
    return appendBlock(Buffer.from(tags.join('')));
  }

  function appendPage({ id, isLandscape, layers }: NotePageInput): number {
    const layerAddresses = Object.fromEntries(
      layers.map(({ bitmap }, index) => [
        index === 0 ? 'MAINLAYER' : `LAYER${index}`,
        appendMetadata({ LAYERPROTOCOL: 'RATTA_RLE', LAYERBITMAP: appendBlock(bitmap) }),
      ]),
    );
    const layerInfo = layers.map(({ isHidden }, layerId) => ({ layerId, isVisible: !isHidden }));
    return appendMetadata({
      ...layerAddresses,
      LAYERSEQ: [...Object.keys(layerAddresses).reverse(), 'BGLAYER'].join(),
      LAYERINFO: JSON.stringify(layerInfo).replaceAll(':', '#'),
      ORIENTATION: isLandscape ? 1090 : 1000,
      PAGEID: id,
    });
  }

  const footer = Object.fromEntries(
    pages.map((page, index) => [`PAGE${index + 1}`, appendPage(page)]),
  );
  const footerAddress = appendMetadata(footer);
  return joinBytes(Buffer.concat(chunks), encodeUint32(footerAddress));
}
