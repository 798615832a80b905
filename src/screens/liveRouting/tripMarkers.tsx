import { getBearingDeg, METERS_PER_KM, slicePolyline } from '@keelway/domain/geo';
import { getRouteProgress, type GuidanceRoute, OFF_ROUTE_DISTANCE_M } from '@keelway/domain/guidance';
import type { ManeuverType } from '@keelway/domain/route';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';

import { MapLabel } from '../../components/map/MapLabel';
import { useMapViewport } from '../../components/map/MapViewportContext';
import { MarkerView } from '../../components/map/markerViews';
import { PositionMarker } from '../../components/map/PositionMarker';
import { MAP_Z_INDEX } from '../../components/map/zIndex';
import { useServices } from '../../services/ServicesContext';
import { useTripStore } from '../../stores/tripStore';
import { useTheme } from '../../theme';
import { getFindingName, STRUCTURE_ICONS } from '../../utils/findingText';
import { getMetersPerPoint } from '../../utils/mapCamera';

const BOAT_MARKER_SIZE = 72;
const WATERWAY_LABEL_ANCHOR = { x: 0.5, y: -1.6 };
const ARROW_ARM_POINTS = 32;
const ARROW_WIDTH = 4;
const TYPES_WITHOUT_ARROW: ManeuverType[] = ['depart', 'reachVia', 'arrive'];

/** The boat, above the name of the water that it is on. */
export function BoatMarker(): ReactElement | null {
  const { map } = useServices();
  const fix = useTripStore(({ trip }) => trip?.guidance.fix);
  const isStale = useTripStore(({ trip }) => trip?.guidance.signal !== 'ok');
  const waterwayName = useTripStore(({ trip }) =>
    trip && trip.guidance.offsetM <= OFF_ROUTE_DISTANCE_M
      ? getRouteProgress(trip.route, trip.guidance).segment.name
      : null,
  );
  const label = useMemo(() => waterwayName && <MapLabel text={waterwayName} color="primaryText" />, [waterwayName]);
  if (!fix) {
    return null;
  }
  return (
    <>
      <PositionMarker fix={fix} size={BOAT_MARKER_SIZE} isStale={isStale} />
      {waterwayName && (
        <map.Marker
          position={fix.position}
          anchor={WATERWAY_LABEL_ANCHOR}
          zIndex={MAP_Z_INDEX.alert}
          accessibilityLabel={waterwayName}
        >
          {label}
        </map.Marker>
      )}
    </>
  );
}

/** Draws the next bridge with its icon; the route's own markers show a bridge that the boat clears as a dot. */
export function NextStructureMarker({ route }: { route: GuidanceRoute }): ReactElement | null {
  const { t } = useTranslation();
  const { map } = useServices();
  const { colors } = useTheme();
  const structure = useTripStore(
    ({ trip }) => trip && route.response.structures[getRouteProgress(route, trip.guidance).nextStructureIndex],
  );
  if (!structure || structure.kind === 'lock' || structure.fit !== 'passable') {
    return null;
  }
  return (
    <map.Marker
      position={structure.position}
      zIndex={MAP_Z_INDEX.marker}
      accessibilityLabel={getFindingName(t, structure.name, structure.kind)}
    >
      <MarkerView icon={STRUCTURE_ICONS[structure.kind]} color={colors.poi.bridge} />
    </map.Marker>
  );
}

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
