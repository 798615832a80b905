import type { LatLng } from '@keelway/domain/geo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { usePlannedBoatStatus } from '../../../hooks/account/usePlannedBoatStatus';
import { useFormat } from '../../../hooks/useFormat';
import type { PlannedRoute } from '../../../stores/plannedRouteStore';
import { describeVerdict, NAVIGABILITY_TONES } from '../../../utils/routeVerdict';
import { ObstacleCard } from './ObstacleCard';
import { OutdatedRouteNotice } from './OutdatedRouteNotice';

interface RouteVerdictProps {
  route: PlannedRoute;
  onShowDetails: () => void;
  onShowPosition: (position: LatLng) => void;
  onChangeBoat: () => void;
}

/** One verdict in words. It is withheld when the boat has changed. */
export function RouteVerdict({ route, onShowDetails, onShowPosition, onChangeBoat }: RouteVerdictProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { response, boat } = route;
  const isForCurrentBoat = usePlannedBoatStatus(boat).status === 'current';
  const obstacle = response.warnings.find(warning => warning.isBlocking);
  if (obstacle) {
    return (
      <>
        <OutdatedRouteNotice route={route} />
        <ObstacleCard
          route={route}
          warning={obstacle}
          onPress={() => onShowPosition(obstacle.position)}
          onChangeBoat={onChangeBoat}
        />
      </>
    );
  }
  return (
    <>
      {isForCurrentBoat && (
        <Banner
          tone={NAVIGABILITY_TONES[response.navigability]}
          {...describeVerdict(t, format, response, boat.profile.airDraftM)}
          onPress={onShowDetails}
        />
      )}
      <OutdatedRouteNotice route={route} />
    </>
  );
}
