import { decodePolyline, getBounds, RADIANS_PER_DEGREE } from '@keelway/domain/geo';
import type { RouteThumbnail as Thumbnail } from '@keelway/domain/savedRoute';
import { memo, type ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme';

const WIDTH = 88;
const HEIGHT = 100;
const PADDING = 14;
const GRID_PATH = `M22 0V${HEIGHT}M44 0V${HEIGHT}M66 0V${HEIGHT}M0 28H${WIDTH}M0 50H${WIDTH}M0 72H${WIDTH}`;

interface Point {
  x: number;
  y: number;
}

/** Fits the line into the thumbnail, north up and undistorted at its middle latitude. */
function projectGeometry(encodedGeometry: string): Point[] {
  const positions = decodePolyline(encodedGeometry);
  const { west, south, east, north } = getBounds(positions);
  const lonScale = Math.cos(((south + north) / 2) * RADIANS_PER_DEGREE);
  const degreesPerPoint =
    Math.max(((east - west) * lonScale) / (WIDTH - 2 * PADDING), (north - south) / (HEIGHT - 2 * PADDING)) || 1;
  return positions.map(({ lat, lon }) => ({
    x: WIDTH / 2 + ((lon - (west + east) / 2) * lonScale) / degreesPerPoint,
    y: HEIGHT / 2 - (lat - (south + north) / 2) / degreesPerPoint,
  }));
}

function toPath(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

export const RouteThumbnail = memo(function RouteThumbnail({ thumbnail }: { thumbnail: Thumbnail }): ReactElement {
  const { colors, radii } = useTheme();
  const points = projectGeometry(thumbnail.encodedGeometry);
  const routePath = toPath(points);
  const blockedPath = thumbnail.blockedEdgeIndexes.map(index => toPath(points.slice(index, index + 2))).join('');
  const start = points[0];
  const end = points[points.length - 1];
  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      <Rect width={WIDTH} height={HEIGHT} rx={radii.control} fill={colors.map.waterOffshore} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={GRID_PATH} stroke={colors.map.shoreline} strokeOpacity={0.25} />
        <Path d={routePath} stroke={colors.map.routeCasing} strokeWidth={6.5} />
        <Path d={routePath} stroke={colors.map.route} strokeWidth={3} />
      </G>
      <Circle
        cx={start.x}
        cy={start.y}
        r={3.5}
        fill={colors.map.routeCasing}
        stroke={colors.map.route}
        strokeWidth={2}
      />
      <Circle cx={end.x} cy={end.y} r={4} fill={colors.text} stroke={colors.map.routeCasing} strokeWidth={1.5} />
      {blockedPath !== '' && (
        <Path d={blockedPath} stroke={colors.map.routeBlocked} strokeWidth={7} strokeLinecap="round" />
      )}
    </Svg>
  );
});
