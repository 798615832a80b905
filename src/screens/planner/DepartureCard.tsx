import { getSunTimes } from '@keelway/domain/sun';
import { MS_PER_HOUR } from '@keelway/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider } from '../../components/Card';
import { DepartureFields, getDeviceUtcOffsetMin } from '../../components/DepartureFields';
import { IconLabel } from '../../components/IconLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Column } from '../../components/Stack';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { useFormat } from '../../hooks/useFormat';
import { setDeparture, usePlannerStore } from '../../stores/plannerStore';
import { createStyles } from '../../theme';

/** No time zone is known before a route is calculated, so this card uses the device's. */
export function DepartureCard(): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const styles = useStyles();
  const nowMs = useCurrentTimeMs();
  const { stops, departureMs } = usePlannerStore();
  const destination = stops[stops.length - 1];
  const dayMs = departureMs ?? nowMs;
  const sunsetMs = destination && getSunTimes(destination.position, dayMs, getDeviceUtcOffsetMin(dayMs)).sunsetMs;
  return (
    <Card>
      <Column gap="sm" style={styles.section}>
        <SegmentedControl
          accessibilityLabel={t('trip.departure.title')}
          options={[
            { value: 'now', label: t('trip.departure.now') },
            { value: 'later', label: t('trip.departure.later') },
          ]}
          value={departureMs === null ? 'now' : 'later'}
          onChange={value =>
            setDeparture(value === 'now' ? null : (departureMs ?? Math.ceil(nowMs / MS_PER_HOUR) * MS_PER_HOUR))
          }
        />
        {departureMs !== null && (
          <DepartureFields departureMs={departureMs} getOffsetMin={getDeviceUtcOffsetMin} onChange={setDeparture} />
        )}
      </Column>
      {sunsetMs !== null && (
        <>
          <Divider />
          <Column style={styles.section}>
            <IconLabel
              icon="weather-sunset-down"
              variant="subhead"
              color="textSecondary"
              label={t('trip.departure.sunset', { time: formatTime(sunsetMs) })}
            />
          </Column>
        </>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({ section: { padding: spacing.md } }));
