import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { View } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';

import { googleMap } from '..';

jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  const createComponent = methods => {
    class NativeComponent extends Component {
      render() {
        return this.props.children;
      }
    }
    Object.assign(NativeComponent.prototype, methods);
    return NativeComponent;
  };
  return {
    __esModule: true,
    default: createComponent({ animateCamera: jest.fn(), getCamera: jest.fn(), getMapBoundaries: jest.fn() }),
    Marker: createComponent({ redraw: jest.fn() }),
    Polyline: createComponent({}),
  };
});

const KIEL = { lat: 54.33, lon: 10.15 };
const LABOE = { lat: 54.4, lon: 10.22 };
const mapRef = createRef();
const onViewportChange = jest.fn();

function createMap({ bottomInset = 0, children = null } = {}) {
  return (
    <googleMap.View
      ref={mapRef}
      initialCamera={{ center: KIEL, zoom: 10 }}
      insets={{ top: 0, right: 0, bottom: bottomInset, left: 0 }}
      accessibilityLabel="Map"
      onReady={jest.fn()}
      onViewportChange={onViewportChange}
    >
      {children}
    </googleMap.View>
  );
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function emitMapEvent(propName) {
  return act(async () => screen.UNSAFE_getByType(MapView).props[propName]());
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  const corner = { latitude: 54, longitude: 10 };
  MapView.prototype.getCamera.mockResolvedValue({ center: corner, zoom: 10, heading: 0 });
  MapView.prototype.getMapBoundaries.mockResolvedValue({ northEast: corner, southWest: corner });
});

afterEach(() => jest.useRealTimers());

describe('a camera animation of 450 ms', () => {
  it.each([
    { elapsedMs: 50, expectedCount: 2 },
    { elapsedMs: 1000, expectedCount: 1 },
  ])('starts $expectedCount times when the insets change after $elapsedMs ms', async ({ elapsedMs, expectedCount }) => {
    render(createMap());
    await advanceTime(1000);
    mapRef.current.moveCamera({ center: LABOE }, 450);
    await advanceTime(elapsedMs);
    screen.rerender(createMap({ bottomInset: 300 }));
    await advanceTime(1000);
    expect(MapView.prototype.animateCamera).toHaveBeenCalledTimes(expectedCount);
  });
});

it('replaces a native line when the map loads again', async () => {
  render(createMap({ children: <googleMap.Polyline points={[KIEL, LABOE]} color="blue" width={4} /> }));
  await emitMapEvent('onMapReady');
  const firstLine = screen.UNSAFE_getByType(Polyline).instance;
  await emitMapEvent('onMapReady');
  expect(screen.UNSAFE_getByType(Polyline).instance === firstLine).toBe(false);
});

it('reports no viewport when the native view is gone', async () => {
  MapView.prototype.getCamera.mockRejectedValue(new Error('E_MAP_CAMERA'));
  render(createMap());
  await emitMapEvent('onRegionChangeComplete');
  expect(onViewportChange).not.toHaveBeenCalled();
});

it('redraws a marker whose colour changes', async () => {
  const createMarker = backgroundColor => (
    <googleMap.Marker position={KIEL} accessibilityLabel="Boat">
      <View style={{ backgroundColor }} />
    </googleMap.Marker>
  );
  render(createMarker('blue'));
  await advanceTime(1000);
  Marker.prototype.redraw.mockClear();
  screen.rerender(createMarker('grey'));
  await advanceTime(1000);
  expect(Marker.prototype.redraw).toHaveBeenCalledTimes(1);
});
