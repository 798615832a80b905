import type { ServerResponse } from 'node:http';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_TRIPS } from '../../dev/sampleRegion';
import { insertFaultProxy, killApp, launchApp, launchToMap, pressButton, setStops } from './support';

const { start, end } = SAMPLE_TRIPS.lauenburgToMoelln;

async function openPlanner(timeoutMs?: number) {
  const services = await launchToMap();
  const proxy = await insertFaultProxy(services, 'route', timeoutMs);
  await setStops(start, end);
  return proxy;
}

const findResult = () => screen.findByLabelText('Duration: 3:40 h');

test.each([
  ['a dropped connection', (response: ServerResponse) => response.destroy(), /Check your connection/],
  [
    'a gateway error page',
    (response: ServerResponse) => response.writeHead(502).end('<html>Bad gateway</html>'),
    /went wrong on our side/,
  ],
  ['a truncated body', (response: ServerResponse) => response.end('{"result":{"distanceKm":3'), /cannot read/],
  [
    'a result of another shape',
    (response: ServerResponse) => response.end('{"result":{"distanceKm":"far"}}'),
    /cannot read/,
  ],
])('after %s, the planner explains it and a retry succeeds', async (_name, fault, message) => {
  const proxy = await openPlanner();
  proxy.faults.push(fault);
  await pressButton('Calculate');
  expect(await screen.findByText(message)).toBeOnTheScreen();

  await pressButton('Try again');

  expect(await findResult()).toBeOnTheScreen();
});

test('a timeout offers a retry', async () => {
  const proxy = await openPlanner(3000);
  proxy.faults.push(() => undefined);
  await pressButton('Calculate');
  expect(await screen.findByText(/took too long/)).toBeOnTheScreen();

  await pressButton('Try again');

  expect(await findResult()).toBeOnTheScreen();
});

test('an expired token is refreshed without troubling the user', async () => {
  const proxy = await openPlanner();
  proxy.faults.push(response => response.writeHead(401).end('{"error":{"status":"UNAUTHENTICATED"}}'));

  await pressButton('Calculate');

  expect(await findResult()).toBeOnTheScreen();
});

test('a double tap on Calculate shows one result', async () => {
  await openPlanner();
  const button = screen.getByRole('button', { name: 'Calculate' });

  fireEvent.press(button);
  fireEvent.press(button);
  await findResult();

  expect(screen.getAllByLabelText('Duration: 3:40 h', { includeHiddenElements: true })).toHaveLength(1);
});

test('a response that arrives after the stops changed is not shown', async () => {
  const proxy = await openPlanner();
  let forwardRequest: (() => Promise<void>) | undefined;
  proxy.faults.push((_response, forward) => (forwardRequest = forward));
  await pressButton('Calculate');
  await waitFor(() => expect(forwardRequest).toBeDefined());

  await pressButton('Reverse');
  await forwardRequest?.();

  await expect(screen.findByLabelText(/^Distance:/, {}, { timeout: 1000 })).rejects.toThrow('Unable to find');
});

test('Calculate is disabled offline and enabled again on reconnect', async () => {
  const { connectivity } = await launchToMap();
  await setStops(start, end);

  connectivity.setOnline(false);
  expect(await screen.findByRole('button', { name: 'Calculate', disabled: true })).toBeOnTheScreen();
  connectivity.setOnline(true);
  expect(await screen.findByRole('button', { name: 'Calculate', disabled: false })).toBeOnTheScreen();
});

test('corrupt stored data is reported, and the app starts', async () => {
  await launchToMap();
  await killApp();
  await AsyncStorage.multiSet([
    ['keelway.mapCamera', '{"state":{"cam'],
    ['keelway.queries', '\u0000garbage'],
  ]);

  await launchApp();

  expect(await screen.findByText('Some data on this phone could not be read')).toBeOnTheScreen();
  expect(screen.getByTestId('map')).toBeOnTheScreen();
});

test('a full disk is reported, and the app goes on', async () => {
  await launchApp();
  const acceptButton = await screen.findByRole('button', { name: 'I understand' });
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('ENOSPC'));

  fireEvent.press(acceptButton);

  expect(await screen.findByText('Changes could not be stored on this phone')).toBeOnTheScreen();
  expect(screen.getByTestId('map')).toBeOnTheScreen();
});
