import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { killApp, launchApp, launchToMap, pressButton } from './support';

const renderError = new Error('Simulated render error');

/** Makes a service that components read while they render throw, and goes offline to cause a render. */
async function crashApp({ connectivity }) {
  const isOnlineSpy = jest.spyOn(connectivity, 'isOnline').mockImplementation(() => {
    throw renderError;
  });
  // React logs every error that a boundary catches.
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  await act(async () => connectivity.setOnline(false));
  isOnlineSpy.mockRestore();
  consoleSpy.mockRestore();
}

test('a render error shows the recovery screen', async () => {
  await crashApp(await launchToMap());
  expect(screen.getByText('Keelway ran into a problem')).toBeOnTheScreen();
});

test('a render error is reported', async () => {
  const services = await launchToMap();
  await crashApp(services);
  expect(services.crashReporter.capturedErrors).toContain(renderError);
});

test('restarting from the recovery screen returns to the map', async () => {
  await crashApp(await launchToMap());
  await pressButton('Restart Keelway');
  expect(await screen.findByTestId('map')).toBeOnTheScreen();
});

test('a cached response that cannot be rendered does not crash the app again after the restart', async () => {
  await launchToMap();
  await waitFor(async () => expect(await AsyncStorage.getItem('keelway.queries')).toContain('"credits":'));
  await killApp();
  const cacheText = await AsyncStorage.getItem('keelway.queries');
  await AsyncStorage.setItem('keelway.queries', cacheText.replace('"credits":', '"renamed":'));
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  await launchApp();

  await pressButton('Restart Keelway');

  consoleSpy.mockRestore();
  expect(await screen.findByTestId('map-tiles')).toBeOnTheScreen();
});
