import { screen } from '@testing-library/react-native';

import { launchToMap, moveMap, pressMarker } from './support';

test("a gauge shows its level, its trend and the reading's age", async () => {
  await launchToMap();
  moveMap({ lat: 53.5452, lon: 9.969 }, 16);

  await pressMarker(/^Pegel Hamburg St\. Pauli/);

  expect(await screen.findByText(/^\d+ cm$/)).toBeOnTheScreen();
  expect(screen.getByText(/^(Rising|Falling)$/)).toBeOnTheScreen();
  expect(screen.getByText(/^Measured (just now|\d+ min ago)$/)).toBeOnTheScreen();
});

test('a fuel station shows its prices with their currency and date', async () => {
  await launchToMap();
  moveMap({ lat: 54.435, lon: 10.1725 }, 16);

  await pressMarker(/^Bootstankstelle Strande/);

  expect(await screen.findByLabelText('Diesel: 1.89 EUR')).toBeOnTheScreen();
  expect(screen.getByText(/^Per litre, as of \d+ \w+ \d{4}$/)).toBeOnTheScreen();
});
