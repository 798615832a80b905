import { screen } from '@testing-library/react-native';

import { updateSettings } from '../../src/stores/settingsStore';
import { killApp, launchApp, launchToMap, pressButton } from './support';

test('acceptance 1: a fresh install reaches the map only after "I understand"', async () => {
  await launchApp();
  expect(await screen.findByText(/only a supplementary aid/)).toBeOnTheScreen();
  expect(screen.queryByTestId('map', { includeHiddenElements: true })).toBeNull();

  await pressButton('I understand');

  expect(await screen.findByTestId('map')).toBeOnTheScreen();
});

test('the usage instructions can be read before the notice is accepted', async () => {
  await launchApp();
  await pressButton('Read the usage instructions');
  expect(await screen.findByText('Measure your boat')).toBeOnTheScreen();
});

test('an accepted notice is not shown on the next launch', async () => {
  await launchToMap();
  await launchApp();
  expect(await screen.findByTestId('map')).toBeOnTheScreen();
});

test('the notice returns when another version of it was accepted', async () => {
  await launchToMap();
  await killApp();
  updateSettings({ safetyAckVersion: '0.1' });
  await launchApp();
  expect(await screen.findByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});
