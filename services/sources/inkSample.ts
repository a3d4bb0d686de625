// A tablet page's inkSample is a comment segment of its JPEG, so the two are encrypted, uploaded
// and replaced together.
import { concatBytes } from '@noble/hashes/utils.js';
import { Buffer } from 'buffer';

const MARKER_BYTES = 2;
const LENGTH_BYTES = 2;
const APPLICATION_MARKER = 0xffe0;
const COMMENT_MARKER = 0xfffe;
const COMMENT_PREFIX = 'inkSample:';

export function embedInkSample(jpeg: Uint8Array, inkSample: number[]): Uint8Array {
  const bytes = Buffer.from(jpeg);
  const comment = Buffer.from(COMMENT_PREFIX + inkSample.join());
  const header = Buffer.alloc(MARKER_BYTES + LENGTH_BYTES);
  header.writeUInt16BE(COMMENT_MARKER, 0);
  header.writeUInt16BE(LENGTH_BYTES + comment.length, MARKER_BYTES);
  const offset = findCommentOffset(bytes);
  return concatBytes(jpeg.subarray(0, offset), header, comment, jpeg.subarray(offset));
}

/** Returns null for a JPEG that has no sample. */
export function extractInkSample(jpeg: Uint8Array): number[] | null {
  const bytes = Buffer.from(jpeg);
  const offset = findCommentOffset(bytes);
  const commentStart = offset + MARKER_BYTES + LENGTH_BYTES;
  const comment = bytes.toString('latin1', commentStart, findSegmentEnd(bytes, offset));
  if (!comment.startsWith(COMMENT_PREFIX)) return null;
  return comment.slice(COMMENT_PREFIX.length).split(',').map(Number);
}

/** False when under half of the sampled ink is left, which means that the page was reused. */
export function isInkKept<Mark>(inkSample: Mark[], inkMarks: Mark[]): boolean {
  const marks = new Set(inkMarks);
  return 2 * inkSample.filter((mark) => marks.has(mark)).length >= inkSample.length;
}

/** JFIF and Exif require their application segments (APP0 to APP15) to come first. */
function findCommentOffset(jpeg: Buffer): number {
  let offset = MARKER_BYTES;
  while ((jpeg.readUInt16BE(offset) & 0xfff0) === APPLICATION_MARKER) {
    offset = findSegmentEnd(jpeg, offset);
  }
  return offset;
}

function findSegmentEnd(jpeg: Buffer, offset: number): number {
  return offset + MARKER_BYTES + jpeg.readUInt16BE(offset + MARKER_BYTES);
}
