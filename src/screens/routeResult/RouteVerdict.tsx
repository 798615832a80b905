import type { LatLng } from '@keelway/domain/geo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Row } from '../../components/Stack';
import { usePlannedBoatStatus } from '../../hooks/account/usePlannedBoatStatus';
import { useFormat } from '../../hooks/useFormat';
import type { PlannedRoute } from '../../stores/plannedRouteStore';
import { describeVerdict, NAVIGABILITY_TONES } from '../../utils/routeVerdict';
import { ObstacleCard } from './ObstacleCard';
import { OutdatedRouteNotice } from './OutdatedRouteNotice';

const CAUTIONS = [
  { code: 'CURRENT', icon: 'waves-arrow-left' },
  { code: 'NIGHT', icon: 'weather-night' },
  { code: 'TIDE', icon: 'waves' },
] as const;

interface RouteVerdictProps {
  route: PlannedRoute;
  onShowDetails: () => void;
  onShowPosition: (position: LatLng) => void;
}

/** One verdict in words, with a badge for each kind of warning that does not block. It is withheld when the boat has changed. */
export function RouteVerdict({ route, onShowDetails, onShowPosition }: RouteVerdictProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { response, boat } = route;
  const isForCurrentBoat = usePlannedBoatStatus(boat).status === 'current';
  const obstacle = response.warnings.find(warning => warning.isBlocking);
  if (obstacle) {
    return (
      <>
        <OutdatedRouteNotice route={route} />
        <ObstacleCard route={route} warning={obstacle} onPress={() => onShowPosition(obstacle.position)} />
      </>
    );
  }
  const cautions = CAUTIONS.filter(({ code }) => response.warnings.some(warning => warning.code === code));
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
      {cautions.length > 0 && (
        <Row gap="sm" isWrapping>
          {cautions.map(({ code, icon }) => (
            <Badge key={code} tone="warning" icon={icon} label={t(`result.cautions.${code}`)} />
          ))}
        </Row>
      )}
    </>
  );
}
