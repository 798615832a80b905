import type { LatLng } from '@keelway/domain/geo';
import { fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export function getMapCamera() {
  return screen.getByTestId('map').props.camera;
}

export function longPressMap(position: LatLng) {
  fireEvent(screen.getByTestId('map'), 'longPress', position);
}

export function moveMap(center: LatLng, zoom: number) {
  fireEvent(screen.getByTestId('map'), 'moveCamera', { center, zoom });
}

/** Sets two stops from the Map tab, which opens the planner. */
export async function setStops(start: LatLng, end: LatLng) {
  longPressMap(start);
  await pressButton('Set as start');
  longPressMap(end);
  await pressButton('Set as destination');
  await screen.findByRole('button', { name: 'Calculate' });
}

/** Chooses a boat by its name, from the planner. */
export async function chooseBoat(name: string) {
  await pressButton(/Air draft/);
  fireEvent.press(await screen.findByRole('radio', { name: new RegExp(name) }));
}

/** Goes from the Map tab to a route's result. */
export async function planRoute(start: LatLng, end: LatLng, boatName?: string) {
  await setStops(start, end);
  if (boatName) {
    await chooseBoat(boatName);
  }
  await pressButton('Calculate');
  await screen.findByLabelText(/^Distance:/);
}

export function openTab(name: string) {
  fireEvent.press(screen.getByLabelText(new RegExp(`^${name}, tab`)));
}

export async function pressMarker(label: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(label));
}

export async function searchFor(query: string) {
  await pressButton(/Search places/);
  fireEvent.changeText(await screen.findByLabelText('Search'), query);
}
