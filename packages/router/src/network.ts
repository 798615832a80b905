import type { Notice } from '@keelway/domain/notice';

import { type Manifest, readManifest } from './format/manifest';
import { readWaterways, type Waterways } from './format/Waterways';
import { NoticeIndex } from './notices/NoticeIndex';
import { LineSearch } from './search/LineSearch';

/** A loaded network, with the state that requests share. Searches are synchronous, so they never overlap. */
export class Network {
  readonly lineSearch: LineSearch;
  private readonly noticeIndexes = new WeakMap<readonly Notice[], NoticeIndex>();

  constructor(
    readonly manifest: Manifest,
    readonly waterways: Waterways,
  ) {
    this.lineSearch = new LineSearch(waterways);
  }

  /** Resolves each array of notices once, so the array must not change afterwards. */
  getNoticeIndex(notices: readonly Notice[]): NoticeIndex {
    const index = this.noticeIndexes.get(notices) ?? new NoticeIndex(this.waterways, this.lineSearch, notices);
    this.noticeIndexes.set(notices, index);
    return index;
  }
}

export function loadNetwork(networkDirectory: string): Network {
  return new Network(readManifest(networkDirectory), readWaterways(networkDirectory));
}
