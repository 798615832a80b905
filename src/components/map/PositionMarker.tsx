import type { LocationFix } from '@keelway/domain/guidance';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path } from 'react-native-svg';

import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme';
import { MAP_Z_INDEX } from './zIndex';

interface PositionMarkerProps {
  fix: Pick<LocationFix, 'position' | 'headingDeg'>;
  size?: number;
  /** Greys the marker while the fix is out of date. */
  isStale?: boolean;
}

/** The user's position: an arrow when the heading is known, else a dot. */
export function PositionMarker({ fix, size = 52, isStale = false }: PositionMarkerProps): ReactElement {
  const { t } = useTranslation();
  const { map } = useServices();
  const { colors } = useTheme();
  const hasHeading = fix.headingDeg !== null;
  const color = isStale ? colors.map.routeTraveled : colors.map.position;
  const symbol = useMemo(
    () => (
      <Svg width={size} height={size} viewBox="-26 -26 52 52">
        <Circle r={26} fill={color} opacity={0.2} />
        <Circle r={hasHeading ? 15 : 10} fill={colors.map.routeCasing} />
        {hasHeading ? (
          <Path d="M0 -9L7 8L0 4.500L-7 8Z" fill={color} stroke={color} strokeWidth={2} strokeLinejoin="round" />
        ) : (
          <Circle r={7} fill={color} />
        )}
      </Svg>
    ),
    [size, color, hasHeading, colors.map.routeCasing],
  );
  return (
    <map.Marker
      position={fix.position}
      rotationDeg={fix.headingDeg ?? 0}
      zIndex={MAP_Z_INDEX.position}
      accessibilityLabel={t('map.yourPosition')}
    >
      {symbol}
    </map.Marker>
  );
}
