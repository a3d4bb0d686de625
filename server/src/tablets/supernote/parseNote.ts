import { createHash } from 'node:crypto';
import { z } from 'zod';
import { ByteReader } from '../byteReader.js';
import { parseJson } from '../json.js';
import { NotebookError } from '../notebookError.js';

const MAX_PAGE_COUNT = 10_000;
/** Blocks do not overlap, so a file that makes the parser read much more than its size is corrupt. */
const MAX_READ_FACTOR = 4;
const LANDSCAPE_ORIENTATIONS = ['1090', '1270'];

const layerInfoSchema = z.array(
  z.object({ layerId: z.int(), isVisible: z.boolean(), isBackgroundLayer: z.boolean().optional() }),
);

type Metadata = Partial<Record<string, string>>;
type BlockReader = (address: string | undefined) => Buffer;

export interface NoteInk {
  isLandscape: boolean;
  /** The visible layers from bottom to top, without the template. */
  layers: { protocol: string; bitmap: Uint8Array }[];
}

export interface NotePage {
  id: string;
  /** Changes when `ink` does. */
  version: string;
  /** The tablet's local time, without a zone. */
  createdAt: string | null;
  /** Null when the page's blocks are corrupt. */
  ink: NoteInk | null;
}

/** Returns the pages of a `.note` file in order. An unknown format version is attempted. */
export function parseNote(bytes: Uint8Array): NotePage[] {
  const signature = new ByteReader(bytes).readBytes(24).toString();
  if (signature.startsWith('SN_FILE_ASA_')) {
    throw new NotebookError('The file predates the X series', 'file_unsupported');
  }
  if (!signature.includes('SN_FILE_VER_')) throw new NotebookError('The file has no .note header');

  const readBlock = createBlockReader(bytes);
  const footerAddress = new ByteReader(bytes, bytes.length - 4).readUint32();
  const footer = parseMetadata(readBlock(String(footerAddress)));
  const pageKeys = Object.keys(footer)
    .filter((key) => /^PAGE\d+$/.test(key))
    .sort(new Intl.Collator('en', { numeric: true }).compare);
  if (pageKeys.length === 0) throw new NotebookError('The footer lists no pages');
  if (pageKeys.length > MAX_PAGE_COUNT) {
    throw new NotebookError(`The file exceeds ${MAX_PAGE_COUNT} pages`, 'file_too_large');
  }

  return pageKeys.map((key) => {
    try {
      const page = parseMetadata(readBlock(footer[key]));
      const ink = readInk(page, readBlock);
      // Old firmware writes no PAGEID, which leaves only the position to identify a page.
      const id = page.PAGEID ?? key;
      return { id, version: hashInk(ink), createdAt: parseCreationTime(id), ink };
    } catch (error) {
      if (!(error instanceof NotebookError)) throw error;
      return { id: key, version: 'corrupt', createdAt: null, ink: null };
    }
  });
}

function createBlockReader(bytes: Uint8Array): BlockReader {
  let readByteCount = 0;
  return (address = '') => {
    if (!/^\d+$/.test(address)) throw new NotebookError('A block address is not an integer');
    const reader = new ByteReader(bytes, Number(address));
    const block = reader.readBytes(reader.readUint32());
    readByteCount += block.length;
    if (readByteCount > MAX_READ_FACTOR * bytes.length) throw new NotebookError('Blocks overlap');
    return block;
  };
}

function parseMetadata(block: Buffer): Metadata {
  const matches = block.toString().matchAll(/<(\w+):([^<>]*)>/g);
  return Object.fromEntries(Array.from(matches, ([, key = '', value]) => [key, value]));
}

function readInk(page: Metadata, readBlock: BlockReader): NoteInk {
  if (!page.LAYERSEQ) throw new NotebookError('The page has no LAYERSEQ');
  const skippedNames = ['BGLAYER', ...listHiddenLayerNames(page.LAYERINFO ?? '')];
  // Address 0 marks a layer or bitmap that does not exist.
  const layers = [...new Set(page.LAYERSEQ.split(','))]
    .filter((name) => !skippedNames.includes(name) && page[name] !== '0')
    .reverse()
    .map((name) => parseMetadata(readBlock(page[name])))
    .filter((layer) => layer.LAYERBITMAP !== '0')
    .map((layer) => ({
      protocol: layer.LAYERPROTOCOL ?? '',
      // A copy: sending a view to another thread would send the whole file.
      bitmap: new Uint8Array(readBlock(layer.LAYERBITMAP)),
    }));
  return { isLandscape: LANDSCAPE_ORIENTATIONS.includes(page.ORIENTATION ?? ''), layers };
}

/** `layerInfo` is JSON with `#` for each colon, or JSON in base64. */
function listHiddenLayerNames(layerInfo: string): string[] {
  const json = layerInfo.startsWith('[')
    ? layerInfo.replaceAll('#', ':')
    : Buffer.from(layerInfo, 'base64').toString();
  return (parseJson(layerInfoSchema, json) ?? [])
    .filter((layer) => !layer.isVisible && !layer.isBackgroundLayer)
    .map(({ layerId }) => (layerId === 0 ? 'MAINLAYER' : `LAYER${layerId}`));
}

function hashInk({ isLandscape, layers }: NoteInk): string {
  const hash = createHash('sha256').update(String(isLandscape));
  for (const { bitmap } of layers) hash.update(bitmap);
  return hash.digest('hex');
}

function parseCreationTime(pageId: string): string | null {
  const time = pageId.replace(/^P(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d).*/, '$1-$2-$3T$4:$5:$6');
  return z.iso.datetime({ local: true }).safeParse(time).data ?? null;
}
