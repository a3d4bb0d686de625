import type { ByteReader } from '../byteReader.js';
import { FieldReader, type ItemId } from './fieldReader.js';
import { readPoints, type Point, type Stroke } from './strokes.js';
import { getAnchorY, parseTypedText, type TypedText } from './typedText.js';

export const BLOCK_TYPES = { group: 2, childGroup: 4, stroke: 5, typedText: 7 };
const ROOT_GROUP_KEY = '0:1';

/** A layer, or ink that moves with a character of the typed text. */
interface Group {
  isVisible: boolean;
  anchor?: { characterId: ItemId; x: number };
  children: Group[];
}

interface Scene {
  groups: Map<string, Group>;
  strokeItems: { id: ItemId; group: Group; stroke: Stroke }[];
  typedText?: TypedText;
}

/** Reads the blocks after the header, and returns the visible strokes in the order of writing. */
export function parseVersion6(reader: ByteReader): Stroke[] {
  const scene: Scene = { groups: new Map(), strokeItems: [] };
  while (reader.remainingByteCount > 0) {
    const byteCount = reader.readUint32();
    reader.skipBytes(2); // A reserved byte and the minimum version.
    const version = reader.readUint8();
    const type = reader.readUint8();
    const block = new FieldReader(reader.readBytes(byteCount));
    if (type === BLOCK_TYPES.group) readGroup(block, scene);
    if (type === BLOCK_TYPES.childGroup) readChildGroup(block, scene);
    if (type === BLOCK_TYPES.stroke) readStroke(block, version, scene);
    if (type === BLOCK_TYPES.typedText) scene.typedText = parseTypedText(block);
  }

  const origins = locateVisibleGroups(scene);
  return scene.strokeItems
    .sort((first, second) => first.id.counter - second.id.counter)
    .flatMap(({ group, stroke }) => {
      const origin = origins.get(group);
      if (!origin) return [];
      const points = stroke.points.map(({ x, y }) => ({ x: x + origin.x, y: y + origin.y }));
      return { ...stroke, points };
    });
}

/** A block can refer to a group before the block that describes it. */
function getOrCreateGroup({ groups }: Scene, id: ItemId): Group {
  const key = `${id.author}:${id.counter}`;
  const group = groups.get(key) ?? { isVisible: true, children: [] };
  groups.set(key, group);
  return group;
}

function readGroup(block: FieldReader, scene: Scene): void {
  const group = getOrCreateGroup(scene, block.readId(1));
  block.readRegister(2); // Label.
  group.isVisible = block.readRegister(3).openField(2, 'oneByte').readUint8() !== 0;
  if (!block.hasField(7, 'nested')) return;
  const characterId = block.readRegister(7).readId(2);
  block.readRegister(8); // Anchor type.
  block.readRegister(9); // Anchor threshold.
  group.anchor = { characterId, x: block.readRegister(10).openField(2, 'fourBytes').readFloat32() };
}

function readChildGroup(block: FieldReader, scene: Scene): void {
  const parent = getOrCreateGroup(scene, block.readId(1));
  const { value } = block.readSequenceItem();
  if (!value) return;
  value.skipBytes(1); // Item type.
  parent.children.push(getOrCreateGroup(scene, value.readId(2)));
}

function readStroke(block: FieldReader, version: number, scene: Scene): void {
  const group = getOrCreateGroup(scene, block.readId(1));
  const { id, value } = block.readSequenceItem();
  if (!value) return;
  value.skipBytes(1); // Item type.
  const tool = value.openField(1, 'fourBytes').readUint32();
  const color = value.openField(2, 'fourBytes').readUint32();
  value.openField(3, 'eightBytes').skipBytes(8); // Thickness scale.
  value.openField(4, 'fourBytes').skipBytes(4); // Starting length.
  const path = readPoints(value.readNested(5), version === 1 ? 'float' : 'packed');
  scene.strokeItems.push({ id, group, stroke: { tool, color, ...path } });
}

/** Returns the origin of each group that is reachable from the root through visible groups. */
function locateVisibleGroups({ groups, typedText }: Scene): Map<Group, Point> {
  const root = groups.get(ROOT_GROUP_KEY);
  const origins = new Map<Group, Point>(root ? [[root, { x: 0, y: 0 }]] : []);
  // The iteration also visits the entries that it adds.
  for (const [parent, { x, y }] of origins) {
    for (const group of parent.children) {
      if (!group.isVisible || origins.has(group)) continue;
      const { anchor } = group;
      const anchorY = anchor && typedText ? getAnchorY(typedText, anchor.characterId) : 0;
      origins.set(group, { x: x + (anchor?.x ?? 0), y: y + anchorY });
    }
  }
  return origins;
}
