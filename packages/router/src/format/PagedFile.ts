import { fstatSync, openSync, readSync } from 'node:fs';

import { reserveArray } from './reserveArray';

export const PAGE_BYTE_LENGTH = 2 ** 16;

/** A file whose pages are read on first use. It stays open, so replacing it cannot mix the pages of two versions. */
export class PagedFile {
  /** Zero wherever a page has not been read. */
  readonly bytes: Uint8Array;
  private readonly descriptor: number;
  private readonly isPageLoaded: Uint8Array;

  constructor(filePath: string) {
    this.descriptor = openSync(filePath, 'r');
    this.bytes = reserveArray(Uint8Array, fstatSync(this.descriptor).size);
    this.isPageLoaded = new Uint8Array(Math.ceil(this.bytes.length / PAGE_BYTE_LENGTH));
  }

  /** Makes the given range of `bytes` valid. */
  loadRange(byteOffset: number, byteLength: number): void {
    const endPage = (byteOffset + byteLength) / PAGE_BYTE_LENGTH;
    for (let page = Math.floor(byteOffset / PAGE_BYTE_LENGTH); page < endPage; page += 1) {
      if (this.isPageLoaded[page] === 0) {
        const pageOffset = page * PAGE_BYTE_LENGTH;
        readSync(this.descriptor, this.bytes.subarray(pageOffset, pageOffset + PAGE_BYTE_LENGTH), {
          position: pageOffset,
        });
        this.isPageLoaded[page] = 1;
      }
    }
  }
}
