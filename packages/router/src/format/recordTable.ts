import type { LoadSectionRange } from './sections';

// A record table stores JSON values in one byte section: the record count, `count + 1` offsets, and UTF-8 text.

const UINT32_BYTES = 4;

/** Collects JSON values; equal values share one index. */
export class RecordTableWriter<Value> {
  private readonly indexesByText = new Map<string, number>();

  /** Returns the index that `RecordTable.getRecord` takes. */
  addRecord(value: Value): number {
    const text = JSON.stringify(value);
    const index = this.indexesByText.get(text) ?? this.indexesByText.size;
    this.indexesByText.set(text, index);
    return index;
  }

  encode(): Uint8Array {
    const texts = [...this.indexesByText.keys()];
    const header = new Uint32Array(texts.length + 2);
    header[0] = texts.length;
    header[1] = header.byteLength;
    texts.forEach((text, index) => {
      header[index + 2] = header[index + 1] + Buffer.byteLength(text);
    });
    return Buffer.concat([new Uint8Array(header.buffer), Buffer.from(texts.join(''))]);
  }
}

/** Parses each record on first use, so opening a table costs nothing. */
export class RecordTable<Value> {
  readonly recordCount: number;
  private readonly bytes: Buffer;
  private readonly records: (Value | undefined)[];

  /** @param loadRange Reads part of `section` on first use; omit it when the section is complete. */
  constructor(
    section: Uint8Array,
    private readonly loadRange?: LoadSectionRange,
  ) {
    this.bytes = Buffer.from(section.buffer, section.byteOffset, section.byteLength);
    this.recordCount = this.readUint32(0);
    this.records = new Array(this.recordCount);
  }

  getRecord(index: number): Value {
    return (this.records[index] ??= this.parseRecord(index));
  }

  /** Parses a record without retaining it, for tables too large to hold as objects. */
  parseRecord(index: number): Value {
    const start = this.readUint32(index + 1);
    const end = this.readUint32(index + 2);
    this.loadRange?.(this.bytes, start, end - start);
    return JSON.parse(this.bytes.toString('utf8', start, end));
  }

  private readUint32(index: number): number {
    this.loadRange?.(this.bytes, index * UINT32_BYTES, UINT32_BYTES);
    return this.bytes.readUInt32LE(index * UINT32_BYTES);
  }
}
