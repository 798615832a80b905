import { getBounds, isWithinBounds, type LatLng, padBounds, projectOntoSegment } from '@keelway/domain/geo';
import { type Notice, NOTICE_SNAP_DISTANCE_M } from '@keelway/domain/notice';

/** Bounds around this many edges rule out most of a long route without measuring it. */
const CHUNK_EDGE_COUNT = 128;

/** Returns a test for whether one of a notice's positions lies on the route with these `points`. */
export function createRouteProximityTest(points: readonly LatLng[]): (notice: Notice) => boolean {
  const chunks = Array.from({ length: Math.ceil(points.length / CHUNK_EDGE_COUNT) }, (_, index) => {
    const line = points.slice(index * CHUNK_EDGE_COUNT, (index + 1) * CHUNK_EDGE_COUNT + 1);
    return { line, bounds: padBounds(getBounds(line), NOTICE_SNAP_DISTANCE_M) };
  });

  function isOnRoute(position: LatLng): boolean {
    return chunks.some(
      ({ line, bounds }) =>
        isWithinBounds(position, bounds) &&
        line
          .slice(1)
          .some((end, index) => projectOntoSegment(position, line[index], end).offsetM <= NOTICE_SNAP_DISTANCE_M),
    );
  }

  return notice => notice.positions.some(isOnRoute);
}
