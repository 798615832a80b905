import { MS_PER_HOUR } from '@keelway/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FailureBanner } from '../../../components/FailureBanner';
import { usePlannedBoatStatus } from '../../../hooks/account/usePlannedBoatStatus';
import { useRouteCalculation } from '../../../hooks/queries/useRouteCalculation';
import { useActiveBoat } from '../../../hooks/useActiveBoat';
import { useCurrentTimeMs } from '../../../hooks/useCurrentTimeMs';
import { useFormat } from '../../../hooks/useFormat';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { type PlannedRoute, revisePlannedRoute } from '../../../stores/plannedRouteStore';
import { describeBoat, getBoatName } from '../../../utils/boatLabels';

const MAX_DEPARTURE_AGE_MS = MS_PER_HOUR;

/** Says when a route was planned for another boat or a past departure, and offers to calculate it again. */
export function OutdatedRouteNotice({ route }: { route: PlannedRoute }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const nowMs = useCurrentTimeMs();
  const isOnline = useIsOnline();
  const activeBoat = useActiveBoat();
  const { status, boat } = usePlannedBoatStatus(route.boat);
  const { mutate, isPending, error } = useRouteCalculation();
  const departureMs = Date.parse(route.response.departureAt);
  const hasDeparted = route.savedRouteId !== undefined && nowMs - departureMs > MAX_DEPARTURE_AGE_MS;

  if (status === 'current' && !hasDeparted) {
    return null;
  }
  const plan = { stops: route.stops, boat: activeBoat, departureMs: departureMs > nowMs ? departureMs : null };
  return (
    <>
      {status === 'current' ? (
        <Banner
          tone="neutral"
          icon="history"
          title={t('routes.outdated.departedTitle', {
            date: format.formatDate(departureMs, route.response.departureUtcOffsetMin),
          })}
          message={t('routes.outdated.departedMessage')}
        />
      ) : (
        <Banner
          tone="warning"
          title={t(`routes.outdated.${status}`, { name: getBoatName(t, boat) })}
          message={t('routes.outdated.boatMessage', { dimensions: describeBoat(t, format, boat.profile) })}
        />
      )}
      <FailureBanner title={t('planner.failedTitle')} error={error} />
      {status !== 'unchecked' && (
        <Button
          variant="outline"
          icon="refresh"
          label={t('routes.outdated.recalculate', { name: getBoatName(t, activeBoat) })}
          isLoading={isPending}
          isDisabled={!isOnline}
          onPress={() => mutate(plan, { onSuccess: revisePlannedRoute })}
        />
      )}
    </>
  );
}
