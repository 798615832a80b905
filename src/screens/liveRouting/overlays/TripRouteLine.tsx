import type { RouteResponse } from '@keelway/domain/route';
import type { ReactElement } from 'react';

import { useMapViewport } from '../../../components/map/MapViewportContext';
import { RouteLine } from '../../../components/map/RouteLine';
import { useTripStore } from '../../../stores/tripStore';
import { useTheme } from '../../../theme';
import { getMetersPerPoint } from '../../../utils/mapCamera';

/** The grey part grows in steps that the boat's marker covers, so that most fixes do not redraw the line. */
const STEP_POINTS = 16;

/** The route, greyed behind the boat. */
export function TripRouteLine({ response }: { response: RouteResponse }): ReactElement {
  const { sizes } = useTheme();
  const viewport = useMapViewport();
  const stepM = viewport ? STEP_POINTS * getMetersPerPoint(viewport) : 1;
  const traveledM = useTripStore(({ trip }) => Math.floor((trip?.guidance.progressM ?? 0) / stepM) * stepM);
  return <RouteLine response={response} width={sizes.routeWidthUnderway} traveledM={traveledM} />;
}
