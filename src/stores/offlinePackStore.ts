import { z } from 'zod';

import { createMemoryStore } from './memoryStore';
import { createPersistedStore } from './persistedStore';

/** A pack exists once its record names a completely written file. */
const packRecordSchema = z.object({
  fileName: z.string(),
  checksum: z.string(),
  sizeBytes: z.number(),
  downloadedAtMs: z.number(),
  isDamaged: z.boolean(),
});
export type PackRecord = z.infer<typeof packRecordSchema>;

export const usePackRecordStore = createPersistedStore<{ recordsByRouteId: Partial<Record<string, PackRecord>> }>({
  name: 'offlinePacks',
  version: 1,
  schema: z.object({ recordsByRouteId: z.record(z.string(), packRecordSchema) }),
  initialState: { recordsByRouteId: {} },
});

export interface PackDownload {
  loadedBytes: number;
  /** Unknown until the response starts, and for a compressed response. */
  totalBytes?: number;
}

export const usePackDownloadStore = createMemoryStore<{ downloadsByRouteId: Partial<Record<string, PackDownload>> }>({
  downloadsByRouteId: {},
});

export function getPackRecord(routeId: string): PackRecord | undefined {
  return usePackRecordStore.getState().recordsByRouteId[routeId];
}

/** Null removes the record. */
export function setPackRecord(routeId: string, record: PackRecord | null): void {
  usePackRecordStore.setState(({ recordsByRouteId: { [routeId]: _previous, ...otherRecords } }) => ({
    recordsByRouteId: record ? { ...otherRecords, [routeId]: record } : otherRecords,
  }));
}

export function setPackDownload(routeId: string, download: PackDownload | undefined): void {
  usePackDownloadStore.setState(({ downloadsByRouteId }) => ({
    downloadsByRouteId: { ...downloadsByRouteId, [routeId]: download },
  }));
}
