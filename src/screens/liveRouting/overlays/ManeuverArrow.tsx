import { getBearingDeg, METERS_PER_KM, slicePolyline } from '@keelway/domain/geo';
import { getRouteProgress, type GuidanceRoute } from '@keelway/domain/guidance';
import type { ManeuverType } from '@keelway/domain/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';

import { useMapViewport } from '../../../components/map/MapViewportContext';
import { MAP_Z_INDEX } from '../../../components/map/zIndex';
import { useServices } from '../../../services/ServicesContext';
import { useTripStore } from '../../../stores/tripStore';
import { useTheme } from '../../../theme';
import { getMetersPerPoint } from '../../../utils/mapCamera';

const ARROW_ARM_POINTS = 32;
const ARROW_WIDTH = 4;
const TYPES_WITHOUT_ARROW: ManeuverType[] = ['depart', 'reachVia', 'arrive'];

/** An arrow on the route line through the next turn. */
export function ManeuverArrow({ route }: { route: GuidanceRoute }): ReactElement | null {
  const { t } = useTranslation();
  const { map } = useServices();
  const { colors } = useTheme();
  const viewport = useMapViewport();
  const maneuver = useTripStore(({ trip }) => trip && getRouteProgress(route, trip.guidance).maneuver);
  if (!viewport || !maneuver || TYPES_WITHOUT_ARROW.includes(maneuver.type)) {
    return null;
  }
  const turnM = maneuver.distanceKm * METERS_PER_KM;
  const armM = ARROW_ARM_POINTS * getMetersPerPoint(viewport);
  const points = slicePolyline(route.points, route.distancesM, turnM - armM, turnM + armM);
  const [beforeTip, tip] = points.slice(-2);
  return (
    <>
      <map.Polyline
        points={points}
        color={colors.map.routeCasing}
        width={ARROW_WIDTH}
        zIndex={MAP_Z_INDEX.routeOverlay}
      />
      <map.Marker
        position={tip}
        rotationDeg={getBearingDeg(beforeTip, tip)}
        zIndex={MAP_Z_INDEX.minorMarker}
        accessibilityLabel={t('live.nextTurn')}
      >
        <Svg width={26} height={26} viewBox="-13 -13 26 26">
          <Path
            d="M0 -11L10 6H-10Z"
            fill={colors.map.routeCasing}
            stroke={colors.map.route}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      </map.Marker>
    </>
  );
}
