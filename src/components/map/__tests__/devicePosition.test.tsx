import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createFakeLocation } from '../../../../dev/fakes/location';
import { fakeMap } from '../../../../dev/fakes/map';
import { createI18n } from '../../../i18n';
import { ServicesContext } from '../../../services/ServicesContext';
import { DevicePositionMarker } from '../DevicePositionMarker';
import { LocateButton } from '../LocateButton';
import { PositionMarker } from '../PositionMarker';

const KIEL = { lat: 54.33, lon: 10.15 };
const LABOE = { lat: 54.4, lon: 10.22 };
const FOCUSED_NAVIGATION = { isFocused: () => true, addListener: () => jest.fn() };

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderAtKiel(element) {
  const location = createFakeLocation({ position: KIEL });
  render(
    <ServicesContext value={{ location, map: fakeMap }}>
      <I18nextProvider i18n={createI18n(['en'])}>
        <NavigationContext value={FOCUSED_NAVIGATION}>{element}</NavigationContext>
      </I18nextProvider>
    </ServicesContext>,
  );
  await advanceTime(0);
  return location;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the marker', () => {
  const isStale = () => screen.UNSAFE_getByType(PositionMarker).props.isStale;

  it('is stale after 30 s without a fix', async () => {
    await renderAtKiel(<DevicePositionMarker />);
    await advanceTime(30_000);
    expect(isStale()).toBe(true);
  });

  it('is current again with the next fix', async () => {
    const location = await renderAtKiel(<DevicePositionMarker />);
    await advanceTime(30_000);
    act(() => location.emitFix(LABOE));
    expect(isStale()).toBe(false);
  });
});

it('locates once for each press', async () => {
  const onLocate = jest.fn();
  const location = await renderAtKiel(<LocateButton onLocate={onLocate} />);
  fireEvent.press(screen.getByRole('button'));
  await advanceTime(0);
  act(() => location.emitFix(LABOE));
  expect(onLocate.mock.calls).toEqual([[KIEL]]);
});
