import { hasErrorCode } from '@keelway/domain/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../utils/errorMessage';
import { getStopRoleLabel } from '../utils/stopLabels';
import { Banner } from './Banner';

/** Says why a route could not be calculated, and names the stops concerned. */
export function RouteErrorBanner({ error, stopCount }: { error: unknown; stopCount: number }): ReactElement {
  const { t } = useTranslation();
  if (hasErrorCode(error, 'POINT_OFF_WATERWAY')) {
    const stop = getStopRoleLabel(t, error.context.stopIndex ?? 0, stopCount);
    return <Banner tone="danger" title={t('planner.moveStopTitle', { stop })} message={t('planner.moveStopMessage')} />;
  }
  if (hasErrorCode(error, 'NO_ROUTE')) {
    const legIndex = error.context.legIndex ?? 0;
    const leg = { from: getStopRoleLabel(t, legIndex, stopCount), to: getStopRoleLabel(t, legIndex + 1, stopCount) };
    return <Banner tone="danger" title={t('planner.noRouteTitle', leg)} message={t('planner.noRouteMessage')} />;
  }
  return (
    <Banner
      tone="danger"
      icon="cloud-alert-outline"
      title={t('planner.failedTitle')}
      message={getErrorMessage(t, error)}
    />
  );
}
