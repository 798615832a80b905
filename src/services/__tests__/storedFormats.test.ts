import { MS_PER_DAY, MS_PER_HOUR } from '@keelway/domain/time';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeFiles } from '../../../dev/fakes/files';
import { getPackRecord } from '../../stores/offlinePackStore';
import { loadPersistedStores } from '../../stores/persistedStore';
import { endTrip, getTrip } from '../../stores/tripStore';
import { checkPacks, readPack } from '../offlinePacks';
import { resumeStoredTrip } from '../trip/tripStorage';
import packV1 from './fixtures/offlinePack.v1.json';
import tripV1 from './fixtures/trip.v1.json';

// The fixtures are what version 1 wrote. Never regenerate them: phones still hold such data.

const files = createFakeFiles();

beforeEach(() => AsyncStorage.clear());
afterEach(endTrip);

describe('an offline pack', () => {
  async function storePack(pack: object) {
    await files.writeText('pack-1.json', JSON.stringify(pack));
    const checksum = await files.getChecksum('pack-1.json');
    const record = { fileName: 'pack-1.json', checksum, sizeBytes: 1, downloadedAtMs: 0, isDamaged: false };
    await AsyncStorage.setItem(
      'keelway.offlinePacks',
      JSON.stringify({ version: 1, state: { recordsByRouteId: { route: record } } }),
    );
    await loadPersistedStores();
  }

  it('of format version 1 opens', async () => {
    await storePack(packV1);
    expect(await readPack(files, 'route')).toMatchObject(packV1);
  });

  it('of an unknown format version is marked as damaged', async () => {
    await storePack({ ...packV1, formatVersion: 2 });
    await readPack(files, 'route');
    expect(getPackRecord('route').isDamaged).toBe(true);
  });

  it('that an interrupted download left behind is deleted', async () => {
    await storePack(packV1);
    await files.writeText('pack-2.json', '{"formatVer');
    await checkPacks(files, ['route']);
    expect(await files.listFileNames()).toEqual(['pack-1.json']);
  });
});

describe('a stored trip', () => {
  const { routeFileName, savedAtMs, guidance } = tripV1.state.record;

  beforeEach(async () => {
    await files.writeText(routeFileName, JSON.stringify(packV1.content.response));
    await AsyncStorage.setItem('keelway.trip', JSON.stringify(tripV1));
    await loadPersistedStores();
  });

  it('of format version 1 resumes', async () => {
    await resumeStoredTrip(files, savedAtMs + MS_PER_HOUR);
    expect(getTrip().guidance).toMatchObject({ signal: 'searching', progressM: guidance.progressM });
  });

  it('is discarded after a day', async () => {
    await resumeStoredTrip(files, savedAtMs + 2 * MS_PER_DAY);
    expect([getTrip(), await files.listFileNames()]).toEqual([null, []]);
  });

  it('with a damaged route is reported and discarded', async () => {
    await files.writeText(routeFileName, '{"encodedGeo');
    await expect(resumeStoredTrip(files, savedAtMs)).rejects.toThrow();
    expect(await files.listFileNames()).toEqual([]);
  });
});
