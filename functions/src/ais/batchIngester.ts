import type { AisTarget } from '@keelway/domain/ais';
import { LRUCache } from 'lru-cache';

import { decodeAisBatch } from '../feeds/nmea';
import { mergeTargets } from './aisCells';

const MAX_REMEMBERED_NAME_COUNT = 100_000;

/** Decodes and stores one batch of sentences; resolves to the number of vessels with a current position in it. */
type IngestBatch = (text: string, nowMs: number) => Promise<number>;

/** A name arrives minutes apart from the positions, so it is remembered and stored with the vessel's next position. */
export function createBatchIngester(storeTargets: (targets: AisTarget[], nowMs: number) => Promise<void>): IngestBatch {
  const nameByMmsi = new LRUCache<string, string>({ max: MAX_REMEMBERED_NAME_COUNT });

  return async (text, nowMs) => {
    const batch = decodeAisBatch(text, nowMs);
    batch.nameByMmsi.forEach((name, mmsi) => nameByMmsi.set(mmsi, name));
    const namedReports = batch.reports.map(report => ({ ...report, name: nameByMmsi.get(report.mmsi) ?? null }));
    const targets = mergeTargets(namedReports, nowMs);
    await storeTargets(targets, nowMs);
    return targets.length;
  };
}
