import { weatherEndpoint } from '@keelway/domain/weather';

import { callFunction, createGuest } from '../../../../tests/support';

const KIEL_BAY = { lat: 54.6, lon: 10.4 };
const RENDSBURG = { lat: 54.3, lon: 9.67 };

test('a guest gets wind everywhere and waves at sea', async () => {
  const { forecasts } = await callFunction(weatherEndpoint, { positions: [KIEL_BAY, RENDSBURG] }, await createGuest());

  expect(forecasts).toMatchObject([
    { waveStatus: 'available', current: { windKmh: expect.any(Number), waveHeightM: expect.any(Number) } },
    { waveStatus: 'notCovered', current: { windKmh: expect.any(Number), waveHeightM: null } },
  ]);
});
