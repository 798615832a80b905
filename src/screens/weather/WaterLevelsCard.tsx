import { getDistanceM, type LatLng, METERS_PER_KM } from '@keelway/domain/geo';
import type { WaterLevel } from '@keelway/domain/waterLevel';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider } from '../../components/Card';
import { CardFootnote, CardHeader } from '../../components/feeds/cardParts';
import { WaterLevelRow } from '../../components/feeds/WaterLevelRow';
import { useFormat } from '../../hooks/useFormat';

/** The nearest gauges; `levels` is not empty. */
export function WaterLevelsCard({ levels, position }: { levels: WaterLevel[]; position: LatLng }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const datumNotes = levels.some(level => level.datum === 'gaugeZero') ? [t('waterLevels.datum.gaugeZero')] : [];
  return (
    <Card>
      <CardHeader title={t('waterLevels.title')} />
      {levels.map(level => (
        <Fragment key={level.gaugeId}>
          <Divider />
          <WaterLevelRow
            level={level}
            title={level.name ?? t('waterLevels.unnamedGauge')}
            location={[level.waterwayName, formatDistance(getDistanceM(position, level.position) / METERS_PER_KM).text]
              .filter(Boolean)
              .join(', ')}
          />
        </Fragment>
      ))}
      <CardFootnote lines={[...datumNotes, t('waterLevels.credit', { source: levels[0].source })]} />
    </Card>
  );
}
