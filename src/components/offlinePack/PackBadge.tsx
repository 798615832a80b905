import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { usePackDownloadStore, usePackRecordStore } from '../../stores/offlinePackStore';
import { describeDownload } from '../../utils/packText';
import { Badge } from '../Badge';

/** The state of a saved route's pack on this device; nothing without one. */
export function PackBadge({ routeId }: { routeId: string }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const record = usePackRecordStore(state => state.recordsByRouteId[routeId]);
  const download = usePackDownloadStore(state => state.downloadsByRouteId[routeId]);
  if (download) {
    return <Badge tone="neutral" icon="progress-download" label={describeDownload(t, format, download)} />;
  }
  if (!record) {
    return null;
  }
  return record.isDamaged ? (
    <Badge tone="danger" icon="file-alert" label={t('offlinePack.damaged')} />
  ) : (
    <Badge tone="info" icon="download-circle" label={t('offlinePack.badge')} />
  );
}
