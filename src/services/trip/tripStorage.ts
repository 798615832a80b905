import { guidanceStateSchema, resumeGuidanceState } from '@keelway/domain/guidance';
import { type RouteResponse, routeResponseSchema } from '@keelway/domain/route';
import { MS_PER_DAY } from '@keelway/domain/time';
import { z } from 'zod';

import { createPersistedStore } from '../../stores/persistedStore';
import { tripPlanSchema } from '../../stores/tripPlan';
import { getTrip, startTrip } from '../../stores/tripStore';
import type { FileService } from '../files';

const FILE_PREFIX = 'trip-';
/** An older trip was abandoned, not interrupted. */
const MAX_RESUME_AGE_MS = MS_PER_DAY;

/** The route can exceed AsyncStorage's size limit, so it is in a file, which this record names once it is complete. */
const tripRecordSchema = z.object({
  plan: tripPlanSchema,
  routeFileName: z.string(),
  guidance: guidanceStateSchema,
  savedAtMs: z.number(),
});

const tripRecordStore = createPersistedStore<{ record: z.infer<typeof tripRecordSchema> | null }>({
  name: 'trip',
  version: 1,
  schema: z.object({ record: tripRecordSchema.nullable() }),
  initialState: { record: null },
});

async function deleteUnusedRouteFiles(files: FileService): Promise<void> {
  const usedFileName = tripRecordStore.getState().record?.routeFileName;
  const fileNames = await files.listFileNames();
  const unusedFileNames = fileNames.filter(name => name.startsWith(FILE_PREFIX) && name !== usedFileName);
  await Promise.all(unusedFileNames.map(name => files.deleteFile(name)));
}

export function discardStoredTrip(files: FileService): Promise<void> {
  tripRecordStore.setState({ record: null });
  return deleteUnusedRouteFiles(files);
}

/** Returns a function that stores the current trip's progress, and its route when that has changed. */
export function createTripSaver(files: FileService): (nowMs: number) => Promise<void> {
  let routeFile: { response: RouteResponse; name: string; written: Promise<void> } | undefined;

  return async nowMs => {
    const response = getTrip()?.route.response;
    if (response && response !== routeFile?.response) {
      const name = `${FILE_PREFIX}${nowMs}.json`;
      const written = deleteUnusedRouteFiles(files).then(() => files.writeText(name, JSON.stringify(response)));
      routeFile = { response, name, written };
    }
    const file = routeFile;
    await file?.written;
    // The trip can end or change its route during the write.
    const trip = getTrip();
    if (file && trip?.route.response === file.response && !trip.guidance.hasArrived) {
      const { plan, guidance } = trip;
      tripRecordStore.setState({ record: { plan, routeFileName: file.name, guidance, savedAtMs: nowMs } });
    }
  };
}

/** Continues the trip that was under way when the app stopped. Rejects, and discards it, when its file is damaged. */
export async function resumeStoredTrip(files: FileService, nowMs: number): Promise<void> {
  const { record } = tripRecordStore.getState();
  if (!record) {
    return;
  }
  if (nowMs - record.savedAtMs > MAX_RESUME_AGE_MS) {
    await discardStoredTrip(files);
    return;
  }
  try {
    const response = routeResponseSchema.parse(JSON.parse(await files.readText(record.routeFileName)));
    startTrip(record.plan, response, resumeGuidanceState(record.guidance, nowMs), nowMs);
  } catch (error) {
    await discardStoredTrip(files);
    throw error;
  }
}
