import { getRouteProgress, type GuidanceRoute } from '@keelway/domain/guidance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StructureSymbol } from '../../../components/map/markerViews';
import { MAP_Z_INDEX } from '../../../components/map/zIndex';
import { useServices } from '../../../services/ServicesContext';
import { useTripStore } from '../../../stores/tripStore';
import { getFindingName } from '../../../utils/findingText';

/** Draws the next bridge with its icon; the route's own markers show a bridge that the boat clears as a dot. */
export function NextStructureMarker({ route }: { route: GuidanceRoute }): ReactElement | null {
  const { t } = useTranslation();
  const { map } = useServices();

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
      <StructureSymbol kind={structure.kind} />
    </map.Marker>
  );
}
