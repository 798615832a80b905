import { getAisFreshness } from '@keelway/domain/ais';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { StatisticRow } from '../../../components/Figure';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useAisTraffic } from './useAisTraffic';

/** The latest report of one vessel; it follows the polls. */
export function AisTargetDetail({ mmsi }: { mmsi: string }): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatCourse, formatNumber } = useFormat();
  const { targets, nowMs } = useAisTraffic();
  const target = targets.find(candidate => candidate.mmsi === mmsi);
  if (!target) {
    return <Banner tone="neutral" title={t('ais.gone')} />;
  }
  const { sogKn, cogDeg, headingDeg, receivedAt } = target;
  const unknown = { value: t('common.unknown') };
  const received = t('ais.received', { age: formatAge(nowMs - Date.parse(receivedAt)) });

  return (
    <>
      <Card isPadded>
        <StatisticRow
          statistics={[
            {
              label: t('ais.speed'),
              ...(sogKn === null ? unknown : { value: formatNumber(sogKn, 1), unit: t('units.kn') }),
            },
            { label: t('ais.course'), ...(cogDeg === null ? unknown : { value: formatCourse(cogDeg) }) },
            { label: t('ais.heading'), ...(headingDeg === null ? unknown : { value: formatCourse(headingDeg) }) },
          ]}
        />
      </Card>
      {getAisFreshness(target, nowMs) === 'stale' ? (
        <Banner tone="warning" icon="history" title={received} message={t('ais.stale')} />
      ) : (
        <Text variant="subheadStrong">{received}</Text>
      )}
      <Text variant="footnote" color="textSecondary">
        {t('ais.caveat')}
      </Text>
    </>
  );
}
