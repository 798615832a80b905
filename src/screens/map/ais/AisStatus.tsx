import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { MapLabel } from '../../../components/map/MapLabel';
import { useFormat } from '../../../hooks/useFormat';
import { useAisTraffic } from './useAisTraffic';

/** Says what the AIS layer leaves out, because empty water on the map must not read as clear water. */
export function AisStatus(): ReactElement | null {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const { status, targets, updatedAtMs, nowMs } = useAisTraffic();
  switch (status) {
    case 'off':
      return null;
    case 'zoomedOut':
      return <MapLabel text={t('ais.zoomIn')} />;
    case 'loading':
      return <MapLabel text={t('ais.loading')} />;
    case 'failed':
      return (
        <Badge
          tone="warning"
          label={
            updatedAtMs === null ? t('ais.unavailable') : t('ais.outdated', { age: formatAge(nowMs - updatedAtMs) })
          }
        />
      );
    case 'truncated':
      return <Badge tone="warning" label={t('ais.truncated', { shownCount: targets.length })} />;
    case 'ready':
      return <MapLabel text={t('ais.label')} />;
  }
}
