import { NotebookError } from './notebookError.js';

const MAX_VARINT_BYTES = 10;

/** Reads little-endian values in sequence. A read past the end throws a `NotebookError`. */
export class ByteReader {
  private readonly buffer: Buffer;

  constructor(
    bytes: Uint8Array,
    public offset = 0,
  ) {
    this.buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  }

  get remainingByteCount(): number {
    return this.buffer.length - this.offset;
  }

  /** Advances by `byteCount`, and returns the previous offset. */
  skipBytes(byteCount: number): number {
    if (byteCount > this.remainingByteCount) {
      throw new NotebookError(
        `Expected ${byteCount} bytes at offset ${this.offset} of ${this.buffer.length}`,
      );
    }
    this.offset += byteCount;
    return this.offset - byteCount;
  }

  readBytes(byteCount: number): Buffer {
    const start = this.skipBytes(byteCount);
    return this.buffer.subarray(start, start + byteCount);
  }

  readUint8(): number {
    return this.buffer.readUInt8(this.skipBytes(1));
  }

  readUint16(): number {
    return this.buffer.readUInt16LE(this.skipBytes(2));
  }

  readUint32(): number {
    return this.buffer.readUInt32LE(this.skipBytes(4));
  }

  readFloat32(): number {
    return this.buffer.readFloatLE(this.skipBytes(4));
  }

  readFloat64(): number {
    return this.buffer.readDoubleLE(this.skipBytes(8));
  }

  /** Reads an unsigned LEB128 integer. */
  readVarint(): number {
    let value = 0;
    for (let index = 0; index < MAX_VARINT_BYTES; index += 1) {
      const byte = this.readUint8();
      value += (byte & 0x7f) * 128 ** index;
      if (byte < 0x80) return value;
    }
    throw new NotebookError(`A varint exceeds ${MAX_VARINT_BYTES} bytes`);
  }
}
