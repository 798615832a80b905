/** The stacking order of map overlays. Markers are always above shapes and lines. */
export const MAP_Z_INDEX = {
  shape: 1,
  routeCasing: 10,
  routeTraveled: 11,
  route: 12,
  routeOverlay: 13,
  minorMarker: 20,
  marker: 21,
  stop: 30,
  alert: 31,
  position: 40,
} as const;
