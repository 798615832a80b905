import type { Notice } from '@keelway/domain/notice';

import { type Manifest, readManifest } from './format/manifest';
import { type OpenWaterModel, readOpenWater } from './format/mesh/openWaterFile';
import { readWaterways, type Waterways } from './format/Waterways';
import { NoticeIndex } from './notices/NoticeIndex';
import { OpenWater } from './openWater/OpenWater';
import { LineSearch } from './search/LineSearch';

/** A loaded network, with the state that requests share. Searches are synchronous, so they never overlap. */
export class Network {
  readonly lineSearch: LineSearch;
  /** Null for a network without seas and lakes. */
  readonly openWater: OpenWater | null;
  private readonly noticeIndexes = new WeakMap<readonly Notice[], NoticeIndex>();

  constructor(
    readonly manifest: Manifest,
    readonly waterways: Waterways,
    openWaterModel: OpenWaterModel | null = null,
  ) {
    this.openWater = openWaterModel && new OpenWater(waterways, openWaterModel);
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
  return new Network(readManifest(networkDirectory), readWaterways(networkDirectory), readOpenWater(networkDirectory));
}
