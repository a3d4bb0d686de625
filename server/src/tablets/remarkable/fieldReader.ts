import { ByteReader } from '../byteReader.js';
import { NotebookError } from '../notebookError.js';

const FIELD_TYPES = { oneByte: 0x1, fourBytes: 0x4, eightBytes: 0x8, nested: 0xc, id: 0xf };

type FieldType = keyof typeof FIELD_TYPES;

/** Identifies a group, stroke or character. `counter` grows with each edit of the page. */
export interface ItemId {
  author: number;
  counter: number;
}

/** Reads the fields of a version 6 block. Each starts with a varint of its index and type. */
export class FieldReader extends ByteReader {
  hasField(index: number, type: FieldType): boolean {
    if (this.remainingByteCount < 2) return false;
    const { offset } = this;
    const tag = this.readVarint();
    this.offset = offset;
    return tag === index * 16 + FIELD_TYPES[type];
  }

  /** Consumes the tag of a required field, so that its value can be read. */
  openField(index: number, type: FieldType): this {
    if (!this.hasField(index, type)) {
      throw new NotebookError(`Expected field ${index} of type ${type} at offset ${this.offset}`);
    }
    this.readVarint();
    return this;
  }

  readId(index: number): ItemId {
    this.openField(index, 'id');
    return { author: this.readUint8(), counter: this.readVarint() };
  }

  readNested(index: number): FieldReader {
    return new FieldReader(this.readBytes(this.openField(index, 'nested').readUint32()));
  }

  /** Opens a last-write-wins register and skips its timestamp. The value is field 2. */
  readRegister(index: number): FieldReader {
    const register = this.readNested(index);
    register.readId(1);
    return register;
  }

  /** Reads an item of a sequence of strokes, groups or text runs. A deleted item has no value. */
  readSequenceItem(): { id: ItemId; deletedLength: number; value?: FieldReader } {
    const id = this.readId(2);
    this.readId(3); // Left neighbor.
    this.readId(4); // Right neighbor.
    const deletedLength = this.openField(5, 'fourBytes').readUint32();
    const hasValue = deletedLength === 0 && this.hasField(6, 'nested');
    return { id, deletedLength, value: hasValue ? this.readNested(6) : undefined };
  }
}
