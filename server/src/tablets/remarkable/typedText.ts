import type { FieldReader, ItemId } from './fieldReader.js';

const FIRST_LINE_OFFSET = 34;
const PARAGRAPH_HEIGHT = 70;
const WRAPPED_LINE_HEIGHT = 46;
/** An estimate, since the tablet's font is not available to measure. */
const MEAN_CHARACTER_WIDTH = 15;
/** The anchor of ink that follows the end of the text. */
const END_ANCHOR_COUNTER = 0xffff_ffff_ffff;

/** Characters with consecutive ids. A deleted run keeps its ids, and has no characters. */
interface TextRun {
  id: ItemId;
  idCount: number;
  characters: string[];
}

export interface TypedText {
  runs: TextRun[];
  top: number;
  width: number;
}

export function parseTypedText(block: FieldReader): TypedText {
  block.readId(1);
  const runList = block.readNested(2).readNested(1).readNested(1);
  const runs: TextRun[] = [];
  const runCount = runList.readVarint();
  for (let index = 0; index < runCount; index += 1) {
    const { id, deletedLength, value } = runList.readNested(0).readSequenceItem();
    const characters = value ? Array.from(readString(value)) : [];
    // A formatting mark is an empty run that takes one id.
    runs.push({ id, idCount: Math.max(deletedLength, characters.length, 1), characters });
  }
  const position = block.readNested(3);
  position.readFloat64(); // Left edge.
  return {
    runs,
    top: position.readFloat64(),
    width: block.openField(4, 'fourBytes').readFloat32(),
  };
}

function readString(reader: FieldReader): string {
  const byteCount = reader.readVarint();
  reader.skipBytes(1); // Encoding flag.
  return reader.readBytes(byteCount).toString();
}

/** Returns the y of the line that holds the character `anchorId`. */
export function getAnchorY({ runs, top, width }: TypedText, anchorId: ItemId): number {
  const paragraphs = getTextBeforeAnchor(runs, anchorId).split('\n');
  const charactersPerLine = Math.max(1, width / MEAN_CHARACTER_WIDTH);
  const wrapCount = paragraphs.reduce(
    (sum, paragraph) => sum + Math.floor(paragraph.length / charactersPerLine),
    0,
  );
  const textHeight = (paragraphs.length - 1) * PARAGRAPH_HEIGHT + wrapCount * WRAPPED_LINE_HEIGHT;
  return top + FIRST_LINE_OFFSET + textHeight;
}

function getTextBeforeAnchor(runs: TextRun[], anchorId: ItemId): string {
  let text = '';
  for (const { id, idCount, characters } of runs) {
    const index = anchorId.counter - id.counter;
    if (id.author === anchorId.author && index >= 0 && index < idCount) {
      return text + characters.slice(0, index).join('');
    }
    text += characters.join('');
  }
  return anchorId.counter === END_ANCHOR_COUNTER ? text : '';
}
