import { BLOCK_TYPES } from '../../src/tablets/remarkable/parseVersion6.js';
import type { Stroke } from '../../src/tablets/remarkable/strokes.js';
import { encodeFloat32, encodeUint32, joinBytes } from './binary.js';

const ROOT_GROUP_ID = 1;
const FIRST_LAYER_ID = 10;
const FIRST_CHARACTER_ID = 100;
const FIRST_STROKE_ID = 100_000;

interface Layer {
  strokes: Stroke[];
  isHidden?: boolean;
  /** Marks the strokes as deleted items. */
  isErased?: boolean;
  /** The index in the typed text of the character that the strokes move with. */
  anchorIndex?: number;
}

/** The coordinates of `strokes` are from the top left of the portrait screen. */
export function encodeVersion5Page(strokes: Stroke[]): Buffer {
  const encodedStrokes = strokes.map(({ tool, color, width, points }) =>
    joinBytes(
      encodeUint32(tool, color, 0, 0, 0, points.length),
      ...points.map(({ x, y }) => encodeFloat32(x, y, 0, 0, width, 1)),
    ),
  );
  return joinBytes(encodeHeader(5), encodeUint32(1, strokes.length), ...encodedStrokes);
}

export function encodeVersion6Page(layers: Layer[], typedText = ''): Buffer {
  let strokeId = FIRST_STROKE_ID;
  const blocks = layers.flatMap((layer, index) => {
    const layerId = FIRST_LAYER_ID + index;
    const layerItem = encodeItem(layerId, joinBytes(2, encodeId(2, layerId)));
    return [
      encodeGroup(layerId, layer),
      encodeBlock(BLOCK_TYPES.childGroup, encodeId(1, ROOT_GROUP_ID), layerItem),
      ...layer.strokes.map((stroke) => {
        const item = encodeItem(strokeId++, layer.isErased ? undefined : encodeStroke(stroke));
        return encodeBlock(BLOCK_TYPES.stroke, encodeId(1, layerId), item);
      }),
    ];
  });
  return joinBytes(encodeHeader(6), encodeTypedText(typedText), ...blocks);
}

function encodeHeader(version: number): Buffer {
  return Buffer.from(`reMarkable .lines file, version=${version}`.padEnd(43));
}

function encodeBlock(type: number, ...fields: Buffer[]): Buffer {
  const body = joinBytes(...fields);
  return joinBytes(encodeUint32(body.length), 0, 2, 2, type, body);
}

function encodeVarint(value: number): Buffer {
  return value < 0x80
    ? Buffer.of(value)
    : joinBytes((value & 0x7f) | 0x80, encodeVarint(value >> 7));
}

/** The type of a number field is its size in bytes. */
function encodeNumber(index: number, value: Buffer): Buffer {
  return joinBytes(encodeVarint(index * 16 + value.length), value);
}

function encodeId(index: number, counter: number): Buffer {
  return joinBytes(encodeVarint(index * 16 + 0xf), 0, encodeVarint(counter));
}

function encodeNested(index: number, ...fields: Buffer[]): Buffer {
  const body = joinBytes(...fields);
  return joinBytes(encodeVarint(index * 16 + 0xc), encodeUint32(body.length), body);
}

function encodeRegister(index: number, value: Buffer): Buffer {
  return encodeNested(index, encodeId(1, 0), value);
}

function encodeString(text: string): Buffer {
  return joinBytes(encodeVarint(Buffer.byteLength(text)), 1, Buffer.from(text));
}

function encodeItem(id: number, value: Buffer | undefined): Buffer {
  const deletedLength = encodeNumber(5, encodeUint32(value ? 0 : 1));
  const item = joinBytes(encodeId(2, id), encodeId(3, 0), encodeId(4, 0), deletedLength);
  return value ? joinBytes(item, encodeNested(6, value)) : item;
}

function encodeGroup(id: number, { isHidden, anchorIndex }: Layer): Buffer {
  const fields = [
    encodeId(1, id),
    encodeRegister(2, encodeNested(2, encodeString('Layer'))),
    encodeRegister(3, encodeNumber(2, Buffer.of(isHidden ? 0 : 1))),
  ];
  if (anchorIndex !== undefined) {
    fields.push(
      encodeRegister(7, encodeId(2, FIRST_CHARACTER_ID + anchorIndex)),
      encodeRegister(8, encodeNumber(2, Buffer.of(2))),
      encodeRegister(9, encodeNumber(2, encodeFloat32(0))),
      encodeRegister(10, encodeNumber(2, encodeFloat32(0))),
    );
  }
  return encodeBlock(BLOCK_TYPES.group, ...fields);
}

function encodeStroke({ tool, color, width, points }: Stroke): Buffer {
  const encodedPoints = points.map(({ x, y }) =>
    joinBytes(encodeFloat32(x, y), Buffer.of(0, 0, width * 4, 0, 0, 255)),
  );
  return joinBytes(
    3,
    encodeNumber(1, encodeUint32(tool)),
    encodeNumber(2, encodeUint32(color)),
    encodeNumber(3, Buffer.alloc(8)),
    encodeNumber(4, encodeFloat32(0)),
    encodeNested(5, Buffer.concat(encodedPoints)),
  );
}

function encodeTypedText(text: string): Buffer {
  const run = encodeNested(0, encodeItem(FIRST_CHARACTER_ID, encodeString(text)));
  return encodeBlock(
    BLOCK_TYPES.typedText,
    encodeId(1, 0),
    encodeNested(2, encodeNested(1, encodeNested(1, encodeVarint(1), run))),
    encodeNested(3, Buffer.alloc(16)),
    encodeNumber(4, encodeFloat32(936)),
  );
}
