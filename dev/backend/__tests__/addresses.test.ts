import { getConnectHost } from '../addresses';

test.each([
  ['0.0.0.0', '127.0.0.1'],
  ['192.0.2.7', '192.0.2.7'],
])('a server that binds %s is reached at %s', (boundHost, expectedHost) => {
  expect(getConnectHost(boundHost)).toBe(expectedHost);
});
