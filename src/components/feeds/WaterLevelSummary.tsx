import type { LatLng } from '@keelway/domain/geo';
import { type WaterLevel, waterLevelsEndpoint } from '@keelway/domain/waterLevel';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEndpointQuery } from '../../hooks/queries/useEndpointQuery';
import { useFormat } from '../../hooks/useFormat';
import { PERSISTED_QUERY_OPTIONS } from '../../services/queryPersistence';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { CardFootnote } from './cardParts';
import { QueryCard } from './QueryCard';
import { WaterLevelRow } from './WaterLevelRow';

/** The map and the feed position one gauge slightly differently. */
const MATCH_RADIUS_KM = 0.3;

function LevelCard({ level }: { level: WaterLevel }): ReactElement {
  const { t } = useTranslation();
  const { formatWaterLevel } = useFormat();
  const { datum, highestNavigableCm, name, source } = level;
  const lines = [
    ...(datum === 'gaugeZero' ? [t('waterLevels.datum.gaugeZero')] : []),
    ...(highestNavigableCm === null
      ? []
      : [t('waterLevels.highestNavigable', { level: formatWaterLevel(highestNavigableCm).text })]),
    t('waterLevels.credit', { source: name === null ? source : `${source} (${name})` }),
  ];
  return (
    <Card>
      <WaterLevelRow level={level} title={t('waterLevels.level')} />
      <CardFootnote lines={lines} />
    </Card>
  );
}

/** The live reading of the gauge at `position`. */
export function WaterLevelSummary({ position: { lat, lon } }: { position: LatLng }): ReactElement {
  const { t } = useTranslation();
  const query = useEndpointQuery(
    waterLevelsEndpoint,
    { position: { lat, lon }, radiusKm: MATCH_RADIUS_KM },
    PERSISTED_QUERY_OPTIONS,
  );
  return (
    <QueryCard query={query} errorTitle={t('waterLevels.loadError')}>
      {({ levels }) =>
        levels.length > 0 ? (
          <LevelCard level={levels[0]} />
        ) : (
          <Banner tone="neutral" title={t('waterLevels.noReading')} />
        )
      }
    </QueryCard>
  );
}
