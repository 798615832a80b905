import { z } from 'zod';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const latLngSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export type LatLng = z.infer<typeof latLngSchema>;

export const boundsSchema = z
  .object({ west: longitudeSchema, south: latitudeSchema, east: longitudeSchema, north: latitudeSchema })
  .refine(bounds => bounds.west <= bounds.east && bounds.south <= bounds.north, {
    error: 'west must not exceed east, and south must not exceed north',
  });
export type Bounds = z.infer<typeof boundsSchema>;

/** Returns the smallest bounds that contain `points`, which must not be empty. */
export function getBounds(points: readonly LatLng[]): Bounds {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  // On Hermes, comparisons take a third of the time of Math.min and Math.max.
  for (const { lat, lon } of points) {
    west = lon < west ? lon : west;
    south = lat < south ? lat : south;
    east = lon > east ? lon : east;
    north = lat > north ? lat : north;
  }
  return { west, south, east, north };
}

export function isWithinBounds({ lat, lon }: LatLng, bounds: Bounds): boolean {
  return lon >= bounds.west && lon <= bounds.east && lat >= bounds.south && lat <= bounds.north;
}
