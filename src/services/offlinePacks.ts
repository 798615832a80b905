import {
  createOfflinePackEndpoint,
  OFFLINE_PACK_TIMEOUT_SEC,
  type OfflinePack,
  offlinePackSchema,
} from '@keelway/domain/offlinePack';
import { MS_PER_SECOND } from '@keelway/domain/time';

import { useSessionStore } from '../stores/accountStore';
import {
  getPackRecord,
  type PackRecord,
  setPackDownload,
  setPackRecord,
  usePackDownloadStore,
  usePackRecordStore,
} from '../stores/offlinePackStore';
import type { AppServices } from './AppServices';
import type { FileService } from './files';

const FILE_PREFIX = 'pack-';

export class DiskFullError extends Error {
  constructor(readonly requiredBytes: number) {
    super(`The device has less than the ${requiredBytes} free bytes that the pack needs`);
    this.name = 'DiskFullError';
  }
}

/** Writes a new file and then switches the record to it, so an interruption leaves the previous pack intact. */
async function storePack(files: FileService, pack: OfflinePack, nowMs: number): Promise<void> {
  const text = JSON.stringify(pack);
  const fileName = `${FILE_PREFIX}${pack.routeId}-${nowMs}.json`;
  try {
    await files.writeText(fileName, text);
  } catch (error) {
    await files.deleteFile(fileName);
    // iOS reports every failed write as ENOENT, so the free space determines the cause.
    throw (await files.getFreeBytes()) < text.length ? new DiskFullError(text.length) : error;
  }
  const checksum = await files.getChecksum(fileName);
  const previousRecord = getPackRecord(pack.routeId);
  setPackRecord(pack.routeId, { fileName, checksum, sizeBytes: text.length, downloadedAtMs: nowMs, isDamaged: false });
  if (previousRecord) {
    await files.deleteFile(previousRecord.fileName);
  }
}

/**
 * Downloads and stores a route's pack, unless that download is already running. Rejects with an `ApiError`, a
 * `DiskFullError` or the file system's error.
 */
export async function downloadPack(
  { backend, clock, files }: Pick<AppServices, 'backend' | 'clock' | 'files'>,
  routeId: string,
): Promise<void> {
  if (usePackDownloadStore.getState().downloadsByRouteId[routeId]) {
    return;
  }
  const uid = useSessionStore.getState().account?.uid;
  let isDownloading = true;
  setPackDownload(routeId, { loadedBytes: 0 });
  try {
    const { pack } = await backend.api.call(
      createOfflinePackEndpoint,
      { routeId },
      {
        timeoutMs: OFFLINE_PACK_TIMEOUT_SEC * MS_PER_SECOND,
        // axios throttles progress events, so the last one can follow the response.
        onDownloadProgress: (loadedBytes, totalBytes) =>
          isDownloading && setPackDownload(routeId, { loadedBytes, totalBytes }),
      },
    );
    // The user can sign out during the download.
    if (useSessionStore.getState().account?.uid === uid) {
      await storePack(files, pack, clock.getTimeMs());
    }
  } finally {
    isDownloading = false;
    setPackDownload(routeId, undefined);
  }
}

function markDamaged(routeId: string, record: PackRecord): void {
  // A download can replace the file while it is being read.
  if (getPackRecord(routeId) === record) {
    setPackRecord(routeId, { ...record, isDamaged: true });
  }
}

async function isFileIntact(files: FileService, { fileName, checksum }: PackRecord): Promise<boolean> {
  return (await files.getChecksum(fileName).catch(() => null)) === checksum;
}

async function parsePackFile(files: FileService, record: PackRecord): Promise<OfflinePack> {
  if (!(await isFileIntact(files, record))) {
    throw new Error(`${record.fileName} does not have the checksum ${record.checksum}`);
  }
  return offlinePackSchema.parse(JSON.parse(await files.readText(record.fileName)));
}

/** Resolves to null when the device has no usable pack. One that cannot be read is marked as damaged. */
export async function readPack(files: FileService, routeId: string): Promise<OfflinePack | null> {
  const record = getPackRecord(routeId);
  if (!record || record.isDamaged) {
    return null;
  }
  return parsePackFile(files, record).catch(() => {
    markDamaged(routeId, record);
    return null;
  });
}

export async function removePack(files: FileService, routeId: string): Promise<void> {
  const record = getPackRecord(routeId);
  setPackRecord(routeId, null);
  if (record) {
    await files.deleteFile(record.fileName);
  }
}

/**
 * Removes the packs of routes other than `routeIds` and the files of interrupted downloads, and marks the packs whose
 * file has changed, so that the skipper learns of it while a new download is still possible.
 */
export async function checkPacks(files: FileService, routeIds: readonly string[]): Promise<void> {
  for (const [routeId, record] of Object.entries(usePackRecordStore.getState().recordsByRouteId)) {
    if (!routeIds.includes(routeId)) {
      await removePack(files, routeId);
    } else if (record && !(await isFileIntact(files, record))) {
      markDamaged(routeId, record);
    }
  }

  const fileNames = await files.listFileNames();
  const isDownloading = Object.values(usePackDownloadStore.getState().downloadsByRouteId).some(Boolean);
  if (!isDownloading) {
    const usedFileNames = Object.values(usePackRecordStore.getState().recordsByRouteId).map(record => record?.fileName);
    const strayFileNames = fileNames.filter(name => name.startsWith(FILE_PREFIX) && !usedFileNames.includes(name));
    await Promise.all(strayFileNames.map(name => files.deleteFile(name)));
  }
}
