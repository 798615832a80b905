import type { ApiError } from '@keelway/domain/api';
import type { LatLng } from '@keelway/domain/geo';
import { MAX_VIA_COUNT } from '@keelway/domain/route';
import type { RouteContent } from '@keelway/domain/savedRoute';

import { createMemoryStore } from './memoryStore';

export type Stop = RouteContent['stops'][number];

/** Where a chosen point goes: a role, or the index of the stop that it replaces. */
export type StopTarget = 'start' | 'via' | 'destination' | number;

interface PlannerState {
  /** The start, the via points and the destination. Only the first and the last can be null. */
  stops: (Stop | null)[];
  /** Null means "leave now". */
  departureMs: number | null;
  /** Why the router refused these stops; cleared when they change. */
  refusal: ApiError | null;
}

export const usePlannerStore = createMemoryStore<PlannerState>({
  stops: [null, null],
  departureMs: null,
  refusal: null,
});

function updateStops(update: (stops: (Stop | null)[]) => (Stop | null)[]): void {
  usePlannerStore.setState(({ stops }) => ({ stops: update([...stops]), refusal: null }));
}

export function canAddVia(stops: PlannerState['stops']): boolean {
  return stops.length - 2 < MAX_VIA_COUNT;
}

/** Returns the stops when both the start and the destination are set, else null. */
export function getCompleteStops(stops: PlannerState['stops']): Stop[] | null {
  return stops.every(stop => stop !== null) ? stops : null;
}

export function setStop(target: StopTarget, stop: Stop): void {
  updateStops(stops => {
    const lastIndex = stops.length - 1;
    if (target === 'via') {
      stops.splice(lastIndex, 0, ...(canAddVia(stops) ? [stop] : []));
    } else {
      stops[typeof target === 'number' ? target : { start: 0, destination: lastIndex }[target]] = stop;
    }
    return stops;
  });
}

export function replaceStops(stops: Stop[]): void {
  updateStops(() => stops);
}

export function clearStops(): void {
  updateStops(() => [null, null]);
}

export function removeVia(stopIndex: number): void {
  updateStops(stops => stops.filter((_stop, index) => index !== stopIndex));
}

/** Moves a stop to another index. All stops must be set. */
export function moveStop(stopIndex: number, targetIndex: number): void {
  updateStops(stops => {
    stops.splice(targetIndex, 0, ...stops.splice(stopIndex, 1));
    return stops;
  });
}

export function setDeparture(departureMs: number | null): void {
  usePlannerStore.setState({ departureMs });
}

export function reverseStops(): void {
  updateStops(stops => stops.reverse());
}

/** Names every unnamed stop at `position`, for a name that arrives after the stop was set. */
export function nameStop(position: LatLng, name: string): void {
  usePlannerStore.setState(({ stops }) => ({
    stops: stops.map(stop => (stop?.position === position && stop.name === null ? { position, name } : stop)),
  }));
}
