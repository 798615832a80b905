import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import { nativeKeepAwake } from '../keepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

it('keeps the screen on until it is released', () => {
  const release = nativeKeepAwake.activate();
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  release();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
