import type { OfflinePack } from '@keelway/domain/offlinePack';
import type { CorridorPoi } from '@keelway/domain/places';
import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useOfflinePack } from '../../hooks/queries/useOfflinePack';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme';
import { thinMarkers } from '../../utils/markerThinning';
import { createChartModel, isServicePoi } from '../../utils/packChart';
import { getPlaceTitle } from '../../utils/placeLabels';
import { useMapViewport } from '../map/MapViewportContext';
import { MAP_Z_INDEX } from '../map/zIndex';
import { PlaceSymbol } from '../PlaceSymbol';

const MAX_POI_MARKER_COUNT = 40;
const POI_MARKER_RADIUS = 16;

/** Stands in for the base map, which may not be stored. Land is drawn only where the pack has data. */
function PackChart({ pack }: { pack: OfflinePack }): ReactElement | null {
  const { map } = useServices();
  const { land, water } = useTheme().colors.map;
  const viewport = useMapViewport();
  const model = useMemo(() => createChartModel(pack.chartTiles), [pack]);
  const shapes = useMemo(() => viewport && model.selectShapes(viewport), [model, viewport]);
  if (!shapes) {
    return null;
  }
  // Outlines have the fill colour, because the rings are cut at tile borders.
  return (
    <>
      {shapes.tiles.map(({ key, rings }) => (
        <map.Polygon key={key} outerRing={rings[0]} fillColor={land} strokeColor={land} zIndex={MAP_Z_INDEX.shape} />
      ))}
      {shapes.waters.map(({ key, rings: [outerRing, ...holes] }) => (
        <map.Polygon
          key={key}
          outerRing={outerRing}
          holes={holes}
          fillColor={water}
          strokeColor={water}
          zIndex={MAP_Z_INDEX.shape + 1}
        />
      ))}
      {shapes.waterways.map(({ key, rings }) => (
        <map.Polyline
          key={key}
          points={rings[0]}
          color={water}
          width={shapes.waterwayWidth}
          zIndex={MAP_Z_INDEX.shape + 2}
        />
      ))}
    </>
  );
}

function PackPoiMarkers({ pois }: { pois: readonly CorridorPoi[] }): ReactElement | null {
  const { t } = useTranslation();
  const { map } = useServices();
  const viewport = useMapViewport();
  const candidates = useMemo(
    () =>
      pois
        .filter(isServicePoi)
        .map(poi => ({ poi, position: { lat: poi.lat, lon: poi.lon }, radius: POI_MARKER_RADIUS })),
    [pois],
  );
  if (!viewport) {
    return null;
  }
  return (
    <>
      {thinMarkers(candidates, viewport, MAX_POI_MARKER_COUNT).map(({ poi, position }) => (
        <map.Marker
          key={poi.id}
          position={position}
          zIndex={MAP_Z_INDEX.minorMarker}
          accessibilityLabel={getPlaceTitle(t, { kind: poi.type, name: poi.name })}
        >
          <PlaceSymbol kind={poi.type} />
        </map.Marker>
      ))}
    </>
  );
}

/** Draws the POIs of a saved route's pack and, while offline, its shoreline and waterways. */
export const PackLayer = memo(function PackLayer({ savedRouteId }: { savedRouteId?: string }): ReactElement | null {
  const pack = useOfflinePack(savedRouteId);
  const isOnline = useIsOnline();
  return (
    pack && (
      <>
        {!isOnline && <PackChart pack={pack} />}
        <PackPoiMarkers pois={pack.pois} />
      </>
    )
  );
});
