import { Buffer } from 'buffer';

export type ImageFormat = 'jpeg' | 'png' | 'heic';
export type FileFormat = ImageFormat | 'pdf';

/** PDF readers accept the signature anywhere in this many leading bytes. */
const HEADER_BYTES = 1024;
const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
/** The length, type and checksum fields. */
const PNG_CHUNK_OVERHEAD_BYTES = 12;
const JPEG_SIGNATURE = '\xff\xd8\xff';
const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = Buffer.from([JPEG_MARKER_PREFIX, 0xd9]);
/** An `ftyp` box that lists an HEVC brand. */
const HEIC_PATTERN = /^[^]{4}ftyp([^]{4}){0,12}(hei[cxms]|hev[cx])/;
/** The size, type and 64-bit size fields. */
const HEIC_BOX_HEADER_BYTES = 16;

/** Returns the format that the leading bytes of `content` declare, or null for any other format. */
export function detectFileFormat(content: Uint8Array): FileFormat | null {
  const header = wrapBytes(content).toString('latin1', 0, HEADER_BYTES);
  if (header.startsWith(JPEG_SIGNATURE)) return 'jpeg';
  if (header.startsWith(PNG_SIGNATURE)) return 'png';
  if (HEIC_PATTERN.test(header)) return 'heic';
  return header.includes('%PDF-') ? 'pdf' : null;
}

/** False for a truncated image, which a phone's decoder would pad instead of rejecting. */
export function isImageComplete(content: Uint8Array, format: ImageFormat): boolean {
  const isComplete = { jpeg: isJpegComplete, png: isPngComplete, heic: isHeicComplete }[format];
  return isComplete(wrapBytes(content));
}

/** An embedded thumbnail has its own end marker before the scan; a motion photo has data after it. */
function isJpegComplete(jpeg: Buffer): boolean {
  let offset = 2;
  while (offset + 4 <= jpeg.length) {
    const marker = jpeg[offset + 1];
    const isPadding =
      jpeg[offset] !== JPEG_MARKER_PREFIX || marker === JPEG_MARKER_PREFIX || marker === 0;
    if (isPadding) offset += 1;
    else if (marker === JPEG_START_OF_SCAN) return jpeg.lastIndexOf(JPEG_END_OF_IMAGE) > offset;
    else offset += 2 + jpeg.readUInt16BE(offset + 2);
  }
  return false;
}

function isPngComplete(png: Buffer): boolean {
  let offset = PNG_SIGNATURE.length;
  while (offset + PNG_CHUNK_OVERHEAD_BYTES <= png.length) {
    if (readChunkType(png, offset) === 'IEND') return true;
    offset += PNG_CHUNK_OVERHEAD_BYTES + png.readUInt32BE(offset);
  }
  return false;
}

/** The pixels are in the `mdat` box. A size of 1 refers to the 64-bit field, and 0 to the file's end. */
function isHeicComplete(heic: Buffer): boolean {
  let offset = 0;
  while (offset + HEIC_BOX_HEADER_BYTES <= heic.length) {
    const sizeField = heic.readUInt32BE(offset);
    const byteCount = sizeField === 1 ? heic.readUIntBE(offset + 10, 6) : sizeField;
    if (readChunkType(heic, offset) === 'mdat') return offset + byteCount <= heic.length;
    if (byteCount === 0) return false;
    offset += byteCount;
  }
  return false;
}

function readChunkType(content: Buffer, chunkOffset: number): string {
  return content.toString('latin1', chunkOffset + 4, chunkOffset + 8);
}

function wrapBytes({ buffer, byteOffset, byteLength }: Uint8Array): Buffer {
  return Buffer.from(buffer, byteOffset, byteLength);
}
