import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
} from 'react-native-permissions';

import { createLocationPermission } from '../locationPermission';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

function setPromptResult(status) {
  jest.mocked(request).mockResolvedValue(status);
  jest.mocked(requestMultiple).mockResolvedValue({ [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION]: status });
}

describe.each(['ios', 'android'])('permission on %s', os => {
  beforeEach(() => {
    Platform.OS = os;
    jest.mocked(checkLocationAccuracy).mockResolvedValue('full');
    jest.mocked(requestLocationAccuracy).mockResolvedValue('full');
    jest.mocked(check).mockResolvedValue('denied');
  });

  it('is undetermined before the first request', async () => {
    expect(await createLocationPermission().getPermission()).toBe('undetermined');
  });

  it.each(['granted', 'denied', 'blocked'])('is %s when the prompt ends that way', async status => {
    setPromptResult(status);
    expect(await createLocationPermission().requestPermission()).toBe(status);
  });

  it('stays blocked although the check only returns "denied"', async () => {
    const location = createLocationPermission();
    setPromptResult('blocked');
    await location.requestPermission();
    expect(await location.getPermission()).toBe('blocked');
  });

  it('is granted once the settings allow it', async () => {
    const location = createLocationPermission();
    setPromptResult('blocked');
    await location.requestPermission();
    jest.mocked(check).mockResolvedValue('granted');
    expect(await location.getPermission()).toBe('granted');
  });
});

describe('approximate location on iOS', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
    jest.mocked(check).mockResolvedValue('granted');
    setPromptResult('granted');
    jest.mocked(checkLocationAccuracy).mockResolvedValue('reduced');
  });

  it('does not count as granted', async () => {
    expect(await createLocationPermission().getPermission()).toBe('undetermined');
  });

  it.each([
    ['full', 'granted'],
    ['reduced', 'denied'],
  ])('with the accuracy %s after the prompt is %s', async (accuracy, expectedPermission) => {
    jest.mocked(requestLocationAccuracy).mockResolvedValue(accuracy);
    expect(await createLocationPermission().requestPermission()).toBe(expectedPermission);
  });

  it('is denied when iOS declines to show the prompt', async () => {
    jest.mocked(requestLocationAccuracy).mockRejectedValue(new Error('kCLErrorPromptDeclined'));
    expect(await createLocationPermission().requestPermission()).toBe('denied');
  });
});
