import { isTackingExpected, skipNextVia } from '@keelway/domain/guidance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocationPermission } from '../../hooks/useLocationPermission';
import { useServices } from '../../services/ServicesContext';
import { type Trip, updateTrip } from '../../stores/tripStore';
import { createStyles } from '../../theme';
import { describeRecalculation } from '../../utils/guidanceText';

/** The one most urgent thing that keeps guidance from working as usual. */
export function TripBanners({ trip }: { trip: Trip }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { location } = useServices();
  const { permission, requestAccess } = useLocationPermission();
  const isOnline = useIsOnline();
  const styles = useStyles();
  const { route, guidance, plan, recalculation } = trip;

  async function restoreLocation(): Promise<void> {
    if (!(await requestAccess())) {
      await location.openSettings();
    }
  }

  if (guidance.hasArrived) {
    return null;
  }
  if (permission !== null && permission !== 'granted') {
    return (
      <Banner
        tone="danger"
        icon="crosshairs-off"
        title={t('live.locationOff')}
        message={t('live.locationOffMessage')}
        onPress={restoreLocation}
        style={styles.banner}
      />
    );
  }
  if (guidance.signal === 'lost') {
    return (
      <Banner
        tone="danger"
        icon="crosshairs-off"
        title={t('live.noSignal')}
        message={t('live.noSignalMessage')}
        style={styles.banner}
      />
    );
  }
  if (guidance.signal === 'searching') {
    return <Banner tone="info" icon="crosshairs-question" title={t('live.searching')} style={styles.banner} />;
  }

  const isBlocked = recalculation.status === 'blocked';
  if (guidance.offRouteSinceMs !== null && (isBlocked || !isTackingExpected(route, guidance, plan.boat))) {
    const hasViaAhead = guidance.nextStopIndex < route.response.stops.length - 1;
    return (
      <>
        <Banner
          tone={isBlocked ? 'danger' : 'warning'}
          {...describeRecalculation(t, format, recalculation)}
          style={styles.banner}
        />
        {hasViaAhead && (
          <Button
            variant="outline"
            icon="debug-step-over"
            label={t('live.skipVia')}
            onPress={() => updateTrip({ guidance: skipNextVia(guidance) })}
            style={styles.banner}
          />
        )}
      </>
    );
  }
  if (!trip.canNotify) {
    return (
      <Banner
        tone="warning"
        icon="bell-off-outline"
        title={t('live.notificationsOff')}
        message={t('live.notificationsOffMessage')}
        onPress={location.openSettings}
        style={styles.banner}
      />
    );
  }
  // Being offline can last the whole trip, so it must not cover the water ahead as a banner would.
  return isOnline ? null : (
    <Row>
      <Badge tone="warning" icon="cloud-off-outline" label={t('common.offlineTitle')} />
    </Row>
  );
}

const useStyles = createStyles(({ colors, isDark, shadows, sizes }) => ({
  banner: {
    minHeight: sizes.minTouchTargetUnderway,
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.border,
    ...shadows.floating,
  },
}));
