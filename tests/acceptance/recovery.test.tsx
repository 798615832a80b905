import { act, screen } from '@testing-library/react-native';

import { launchToMap, pressButton } from './support';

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
