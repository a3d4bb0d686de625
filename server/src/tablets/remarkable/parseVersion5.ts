import { ByteReader } from '../byteReader.js';
import {
  FLOAT_POINT_BYTES,
  readPoints,
  SCREEN_HEIGHT,
  SCREEN_WIDTH,
  type Point,
  type Stroke,
} from './strokes.js';

/** Reads the layers after the header. Points are stored from the portrait screen's top left. */
export function parseVersion5(reader: ByteReader, isLandscape: boolean): Stroke[] {
  const convertPoint = ({ x, y }: Point): Point =>
    isLandscape ? { x: SCREEN_HEIGHT / 2 - y, y: x } : { x: x - SCREEN_WIDTH / 2, y };

  const strokes: Stroke[] = [];
  const layerCount = reader.readUint32();
  for (let layerIndex = 0; layerIndex < layerCount; layerIndex += 1) {
    const strokeCount = reader.readUint32();
    for (let strokeIndex = 0; strokeIndex < strokeCount; strokeIndex += 1) {
      const tool = reader.readUint32();
      const color = reader.readUint32();
      reader.skipBytes(12); // The brush size, between two unknown fields.
      const pointBytes = reader.readBytes(reader.readUint32() * FLOAT_POINT_BYTES);
      const { points, width } = readPoints(new ByteReader(pointBytes), 'float');
      strokes.push({ tool, color, width, points: points.map(convertPoint) });
    }
  }
  return strokes;
}
