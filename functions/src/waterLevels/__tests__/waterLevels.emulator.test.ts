import { waterLevelsEndpoint } from '@keelway/domain/waterLevel';

import { AMERICAN_GAUGES, EUROPEAN_GAUGES } from '../../../../dev/feeds/sampleGauges';
import { callFunction, createGuest } from '../../../../tests/support';

test.each([
  ['PEGELONLINE', EUROPEAN_GAUGES[0]],
  ['USGS', AMERICAN_GAUGES[0]],
])('a guest gets a named level with a trend from %s', async (source, { id, name, lat, lon }) => {
  const { levels } = await callFunction(
    waterLevelsEndpoint,
    { position: { lat, lon }, radiusKm: 1 },
    await createGuest(),
  );

  expect(levels).toMatchObject([{ source, gaugeId: id, name, trend: expect.any(String) }]);
});
