import { type GpxWaypoint, writeGpx } from '@keelway/domain/gpx';
import type { TFunction } from 'i18next';

import type { Format } from '../../hooks/useFormat';
import type { SharedFile } from '../../services/sharing';
import type { PlannedRoute } from '../../stores/plannedRouteStore';
import { describeBoat, getBoatName } from '../../utils/boatLabels';
import { describeWarning, getFindingName } from '../../utils/findingText';
import { getRouteTitle, getStopName } from '../../utils/routeLabels';
import { describeVerdict, getStructureKind } from '../../utils/routeVerdict';
import { getStopRoleLabel } from '../../utils/stopLabels';
import { describePassage } from './passage/passageText';

const MAX_FILE_NAME_LENGTH = 60;

function listWaypoints(t: TFunction, format: Format, route: PlannedRoute): GpxWaypoint[] {
  const { stops, structures } = route.response;
  return [
    ...stops.map((stop, index) => ({
      position: stop.snapped,
      name: getStopName(t, route, index),
      description: getStopRoleLabel(t, index, stops.length),
      type: 'stop',
    })),
    ...structures.map(structure => ({
      position: structure.position,
      name: getFindingName(t, structure.name, structure.kind),
      description: describePassage(t, format, structure),
      type: structure.kind,
    })),
  ];
}

/** The file carries the boat and the verdict, because a plotter shows the line without them. */
export function createGpxFile(t: TFunction, format: Format, route: PlannedRoute): SharedFile {
  const { response, boat } = route;
  const title = getRouteTitle(t, route);
  const obstacle = response.warnings.find(warning => warning.isBlocking);
  const verdict = obstacle
    ? describeWarning(t, format, obstacle, getStructureKind(response, obstacle))
    : describeVerdict(t, format, response, boat.profile.airDraftM);
  const name = obstacle ? `${t('result.blocked')}: ${title}` : title;
  const notes = [
    `${getBoatName(t, boat)}: ${describeBoat(t, format, boat.profile)}`,
    `${verdict.title}: ${verdict.message}`,
    response.isSampleData ? t('map.sampleData') : t('safety.introduction'),
  ];
  const baseName = name.replace(/[^\p{L}\p{N}]+/gu, '-').slice(0, MAX_FILE_NAME_LENGTH);
  return {
    fileName: `${baseName}.gpx`,
    mimeType: 'application/gpx+xml',
    text: writeGpx({
      name,
      description: notes.join('\n'),
      encodedGeometry: response.encodedGeometry,
      waypoints: listWaypoints(t, format, route),
    }),
  };
}
