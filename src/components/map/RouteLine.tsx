import type { RouteResponse } from '@keelway/domain/route';
import { memo, type ReactElement, useMemo } from 'react';

import type { MapPolylineProps } from '../../services/map';
import { useServices } from '../../services/ServicesContext';
import { type Palette, useTheme } from '../../theme';
import { getMetersPerPoint, growBounds } from '../../utils/mapCamera';
import { createRouteLineModel, type LineStyle } from '../../utils/routeLinePieces';
import { useMapViewport } from './MapViewportContext';
import { MAP_Z_INDEX } from './zIndex';

/** A stop closer to the water than this gets no dashed line. */
export const MIN_DRAWN_GAP_M = 30;
const GAP_LINE_WIDTH = 3;

export type LineAppearance = Pick<MapPolylineProps, 'color' | 'dash'>;

export function getLineAppearance(style: LineStyle | 'gap', colors: Palette): LineAppearance {
  const appearances: Record<typeof style, LineAppearance> = {
    waterway: { color: colors.map.route },
    openWater: { color: colors.map.route, dash: [14, 6] },
    blocked: { color: colors.map.routeBlocked, dash: [5, 3] },
    traveled: { color: colors.map.routeTraveled },
    gap: { color: colors.textSecondary, dash: [4, 4] },
  };
  return appearances[style];
}

interface RouteLineProps {
  response: RouteResponse;
  width?: number;
  /** Greys the line up to this distance from the start. */
  traveledM?: number;
}

/** The route, simplified for the viewport, with its open-water and blocked parts and the gaps to the water. */
export const RouteLine = memo(function RouteLine({ response, width, traveledM }: RouteLineProps): ReactElement | null {
  const { map } = useServices();
  const { colors, sizes } = useTheme();
  const viewport = useMapViewport();
  const model = useMemo(() => createRouteLineModel(response), [response]);
  const line = useMemo(
    () =>
      viewport &&
      model.getPieces(growBounds(viewport.bounds, 1), viewport.zoom, getMetersPerPoint(viewport), traveledM),
    [model, viewport, traveledM],
  );
  if (!line) {
    return null;
  }
  const lineWidth = width ?? sizes.routeWidth;
  return (
    <>
      <map.Polyline
        points={line.casing}
        color={colors.map.routeCasing}
        width={lineWidth + 2 * sizes.routeCasingWidth}
        zIndex={MAP_Z_INDEX.routeCasing}
      />
      {line.pieces.map(({ style, points }, index) => (
        <map.Polyline
          key={`${style}-${index}`}
          points={points}
          width={lineWidth}
          // Where the route returns the way it came, the part ahead stays on top.
          zIndex={style === 'traveled' ? MAP_Z_INDEX.routeTraveled : MAP_Z_INDEX.route}
          {...getLineAppearance(style, colors)}
        />
      ))}
      {response.stops.map(
        ({ requested, snapped, gapM }, index) =>
          gapM >= MIN_DRAWN_GAP_M && (
            <map.Polyline
              key={index}
              points={[requested, snapped]}
              width={GAP_LINE_WIDTH}
              zIndex={MAP_Z_INDEX.route}
              {...getLineAppearance('gap', colors)}
            />
          ),
      )}
    </>
  );
});
