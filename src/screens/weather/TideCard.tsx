import { getDistanceM, type LatLng, METERS_PER_KM } from '@keelway/domain/geo';
import {
  getTideState,
  MAX_TIDE_STATION_DISTANCE_KM,
  type TideExtreme,
  type TidePrediction,
} from '@keelway/domain/tide';
import { getUtcOffsetMin, type UtcOffsetPeriods } from '@keelway/domain/time';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { CardFootnote, CardHeader } from '../../components/feeds/cardParts';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { createStyles } from '../../theme';
import { TideCurve } from './TideCurve';

const COLUMN_COUNT = 4;
const SMALL_RANGE_M = 0.4;

interface ExtremeRowProps {
  extremes: TideExtreme[];
  utcOffsets: UtcOffsetPeriods;
  nowMs: number;
}

function ExtremeRow({ extremes, utcOffsets, nowMs }: ExtremeRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatHeight, formatTime, formatWeekday } = useFormat();
  const styles = useStyles();
  const today = formatDate(nowMs, getUtcOffsetMin(utcOffsets, nowMs));
  return (
    <Row isWrapping style={styles.extremes}>
      {extremes.map(({ type, timeMs, heightM }, index) => {
        const offsetMin = getUtcOffsetMin(utcOffsets, timeMs);
        const title =
          t(`tides.${type}`) +
          (formatDate(timeMs, offsetMin) === today ? '' : ` · ${formatWeekday(timeMs, offsetMin)}`);
        const time = formatTime(timeMs, offsetMin);
        const height = formatHeight(heightM).text;
        return (
          <Column
            key={timeMs}
            accessible
            aria-label={`${title}: ${time}, ${height}`}
            style={[styles.extreme, index > 0 && styles.separated]}
          >
            <Text variant="footnote" color="textSecondary">
              {title}
            </Text>
            <Text variant="headline" isTabular>
              {time}
            </Text>
            <Text variant="subhead" color="textSecondary" isTabular>
              {height}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

interface TideCardProps {
  prediction: TidePrediction;
  position: LatLng;
  nowMs: number;
}

/** Whether the prediction still has a height and an extreme at `nowMs`. */
export function coversPresent(prediction: TidePrediction, nowMs: number): boolean {
  return getTideState(prediction, nowMs) !== null && prediction.extremes.some(extreme => extreme.timeMs > nowMs);
}

/** The next four tides, in the station's time zone. Renders nothing once `prediction` has ended. */
export function TideCard({ prediction, position, nowMs }: TideCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance, formatHeight } = useFormat();
  const [isWeekVisible, setIsWeekVisible] = useState(false);
  const { station, curve } = prediction;
  const state = getTideState(prediction, nowMs);
  const upcoming = prediction.extremes.filter(extreme => extreme.timeMs > nowMs);
  if (!state || upcoming.length === 0) {
    return null;
  }
  const rowCount = isWeekVisible ? Math.max(1, Math.floor(upcoming.length / COLUMN_COUNT)) : 1;
  const rows = Array.from({ length: rowCount }, (_, index) =>
    upcoming.slice(index * COLUMN_COUNT, (index + 1) * COLUMN_COUNT),
  );
  const heightsM = curve.map(sample => sample.heightM);
  const stationText = t('tides.station', {
    name:
      station.area === null || station.area.includes(station.name) ? station.name : `${station.name} (${station.area})`,
    distance: formatDistance(getDistanceM(position, station.position) / METERS_PER_KM).text,
  });
  const datumText =
    station.datum === 'MSL' ? t('tides.aboveMeanSeaLevel') : t('tides.aboveChartDatum', { datum: station.datum });
  const rangeNotes = Math.max(...heightsM) - Math.min(...heightsM) < SMALL_RANGE_M ? [t('tides.smallRange')] : [];

  return (
    <Card>
      <CardHeader title={t('tides.title')}>
        <Badge
          tone="info"
          icon={state.isRising ? 'arrow-top-right' : 'arrow-bottom-right'}
          label={t(state.isRising ? 'tides.rising' : 'tides.falling', { height: formatHeight(state.heightM).text })}
        />
      </CardHeader>
      <TideCurve curve={curve} extremes={rows[0]} present={{ timeMs: nowMs, heightM: state.heightM }} />
      {rows.map((extremes, index) => (
        <Fragment key={extremes[0].timeMs}>
          {index > 0 && <Divider />}
          <ExtremeRow extremes={extremes} utcOffsets={station.utcOffsets} nowMs={nowMs} />
        </Fragment>
      ))}
      <CardFootnote lines={[`${stationText} · ${datumText}`, ...rangeNotes]} />
      {upcoming.length >= 2 * COLUMN_COUNT && (
        <>
          <Divider />
          <Button
            variant="text"
            label={t(isWeekVisible ? 'tides.hideWeek' : 'tides.showWeek')}
            onPress={() => setIsWeekVisible(!isWeekVisible)}
          />
        </>
      )}
    </Card>
  );
}

export function NoTideStationCard(): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  return (
    <Card>
      <ListRow
        isEmphasized
        leading={<IconTile icon="waves" tone="neutral" />}
        title={t('tides.noStation')}
        subtitle={t('tides.noStationHint', { distance: formatDistance(MAX_TIDE_STATION_DISTANCE_KM).text })}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  extremes: { paddingVertical: spacing.sm, rowGap: spacing.sm },
  extreme: { flexGrow: 1, minWidth: `${100 / COLUMN_COUNT}%`, alignItems: 'center' },
  separated: { borderLeftWidth: 1, borderColor: colors.border },
}));
