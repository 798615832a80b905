import { readFileSync, writeFileSync } from 'node:fs';

import { assertFormatVersion, NETWORK_FORMAT_VERSION } from './manifest';
import { PAGE_BYTE_LENGTH, PagedFile } from './PagedFile';

// A section container is a 4-byte header length, a JSON header, and typed arrays aligned to 8 bytes, little-endian.

type SectionConstructor =
  | Uint8ArrayConstructor
  | Int16ArrayConstructor
  | Uint16ArrayConstructor
  | Int32ArrayConstructor
  | Uint32ArrayConstructor
  | Float32ArrayConstructor
  | Float64ArrayConstructor;

/** Maps each section's name to its array type, as in `{ lengthsM: Float32Array }`. */
export type SectionLayout = Record<string, SectionConstructor>;
export type Sections<Layout extends SectionLayout> = { [Name in keyof Layout]: Layout[Name]['prototype'] };

interface Header {
  formatVersion: number;
  bodyByteLength: number;
  /** Offsets are relative to the start of the body. */
  sections: Record<string, { byteOffset: number; byteLength: number }>;
}

const ALIGNMENT_BYTES = 8;
const HEADER_OFFSET = 4;

function alignOffset(byteOffset: number): number {
  return Math.ceil(byteOffset / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
}

/** The result's length is a multiple of 8, so concatenated containers stay aligned. */
export function encodeSections(sections: Record<string, ArrayBufferView>): Uint8Array {
  const header: Header = { formatVersion: NETWORK_FORMAT_VERSION, bodyByteLength: 0, sections: {} };
  for (const [name, { byteLength }] of Object.entries(sections)) {
    header.sections[name] = { byteOffset: header.bodyByteLength, byteLength };
    header.bodyByteLength += alignOffset(byteLength);
  }
  const headerBytes = Buffer.from(JSON.stringify(header));
  const bodyOffset = alignOffset(HEADER_OFFSET + headerBytes.length);
  const bytes = Buffer.alloc(bodyOffset + header.bodyByteLength);
  bytes.writeUInt32LE(headerBytes.length);
  bytes.set(headerBytes, HEADER_OFFSET);
  for (const [name, { buffer, byteOffset, byteLength }] of Object.entries(sections)) {
    bytes.set(new Uint8Array(buffer, byteOffset, byteLength), bodyOffset + header.sections[name].byteOffset);
  }
  return bytes;
}

/** Returns views into `bytes`, whose `byteOffset` must be a multiple of 8. Errors name `sourceName`. */
export function decodeSections<Layout extends SectionLayout>(
  bytes: Uint8Array,
  layout: Layout,
  sourceName: string,
): Sections<Layout> {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const headerEnd = buffer.length < HEADER_OFFSET ? Infinity : HEADER_OFFSET + buffer.readUInt32LE();
  if (headerEnd > buffer.length) {
    throw new Error(`${sourceName} is truncated or is not a network file`);
  }
  const header: Header = JSON.parse(buffer.toString('utf8', HEADER_OFFSET, headerEnd));
  assertFormatVersion(header.formatVersion, sourceName);
  const bodyOffset = alignOffset(headerEnd);
  const expectedByteLength = bodyOffset + header.bodyByteLength;
  if (buffer.length < expectedByteLength) {
    throw new Error(`${sourceName} is truncated: it has ${buffer.length} bytes, expected ${expectedByteLength}`);
  }
  const entries = Object.entries(layout).map(([name, ArrayType]) => {
    const section = header.sections[name];
    if (section === undefined) {
      throw new Error(`${sourceName} has no section "${name}"; rebuild the network`);
    }
    const byteOffset = bytes.byteOffset + bodyOffset + section.byteOffset;
    const length = section.byteLength / ArrayType.BYTES_PER_ELEMENT;
    return [name, new ArrayType(bytes.buffer as ArrayBuffer, byteOffset, length)];
  });
  return Object.fromEntries(entries);
}

export function writeSectionFile(filePath: string, sections: Record<string, ArrayBufferView>): void {
  writeFileSync(filePath, encodeSections(sections));
}

export function readSectionFile<Layout extends SectionLayout>(filePath: string, layout: Layout): Sections<Layout> {
  return decodeSections(readFileSync(filePath), layout, filePath);
}

/** Makes a range of `section` valid; `byteOffset` is relative to the section. */
export type LoadSectionRange = (section: ArrayBufferView, byteOffset: number, byteLength: number) => void;

/** Reads every section except those in `deferredNames`, whose content is zero until `loadRange` has covered it. */
export function openSectionFile<Layout extends SectionLayout>(
  filePath: string,
  layout: Layout,
  deferredNames: readonly (keyof Layout)[],
): { sections: Sections<Layout>; loadRange: LoadSectionRange } {
  const file = new PagedFile(filePath);
  // The header is far shorter than a page.
  file.loadRange(0, PAGE_BYTE_LENGTH);
  const sections = decodeSections(file.bytes, layout, filePath);
  for (const name of Object.keys(layout).filter(candidate => !deferredNames.includes(candidate))) {
    file.loadRange(sections[name].byteOffset, sections[name].byteLength);
  }
  return {
    sections,
    loadRange: (section, byteOffset, byteLength) => file.loadRange(section.byteOffset + byteOffset, byteLength),
  };
}
