import { getEmulatorAddresses } from '../emulatorAddresses';

test("uses Metro's host", () => {
  const { authUrl } = getEmulatorAddresses('http://192.168.1.20:8081/dev/phone/index.bundle?platform=ios');
  expect(authUrl).toBe('http://192.168.1.20:9400');
});

test("applies Metro's port offset", () => {
  expect(getEmulatorAddresses('http://localhost:8281/dev/phone/index.bundle').firestorePort).toBe(9601);
});

test('says what to do when the bundle did not come from Metro', () => {
  expect(() => getEmulatorAddresses('file:///Keelway.app/main.jsbundle')).toThrow('Start "npm run dev"');
});
