import type { LatLng } from '@keelway/domain/geo';
import type { DayStage, StageEnd } from '@keelway/domain/trip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { RowGroup } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { StopSymbol } from '../../../components/map/markerViews';
import { PlaceSymbol } from '../../../components/PlaceSymbol';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Toggle } from '../../../components/Toggle';
import { useFormat } from '../../../hooks/useFormat';
import { createStyles } from '../../../theme';
import { DetailSection } from '../DetailSection';
import { formatArrival, useRouteTime } from '../useRouteTime';
import type { TripPlanning } from '../useTrip';
import { getStageEndName } from './stageEndName';

const HOURS_PER_DAY = { min: 2, initial: 6, max: 14 };

interface DayStagesProps {
  planning: TripPlanning;
  onShowPosition: (position: LatLng) => void;
}

export function DayStages({ planning, onShowPosition }: DayStagesProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { trip, hoursPerDay, setHoursPerDay, mooringQuery } = planning;
  const getRouteTime = useRouteTime(trip.route);
  const { stops } = trip.route;

  function renderSymbol({ kind }: StageEnd): ReactElement {
    if (kind === 'destination') {
      return <StopSymbol stopIndex={stops.length - 1} stopCount={stops.length} />;
    }
    return <PlaceSymbol kind={kind === 'unmoored' ? 'waterway' : kind} />;
  }

  function renderStage(stage: DayStage, index: number): ReactElement {
    const { startKm, end, departureMs, arrivalMs, lockCount } = stage;
    const departure = getRouteTime(startKm, departureMs);
    const arrival = getRouteTime(end.distanceKm, arrivalMs);

    const arrivalTime = formatArrival(departure, arrival);
    return (
      <Column key={index}>
        <ListRow
          isEmphasized
          leading={renderSymbol(end)}
          title={t('trip.stages.day', { number: index + 1, name: getStageEndName(t, format, end) })}
          subtitle={[
            `${departure.weekday} ${departure.date} · ${departure.time}–${arrivalTime}`,
            `${format.formatDistance(end.distanceKm - startKm).text} · ${t('trip.breakdown.locks', { count: lockCount })}`,
          ].join('\n')}
          onPress={() => onShowPosition(end.position)}
        />
        {!stage.hasMooringInReach && (
          <Row style={styles.warning}>
            <Badge tone="warning" label={t('trip.stages.noMooring')} />
          </Row>
        )}
      </Column>
    );
  }

  return (
    <DetailSection
      title={t('trip.stages.title')}
      accessory={
        <Toggle
          accessibilityLabel={t('trip.stages.title')}
          isOn={hoursPerDay !== null}
          onChange={isOn => setHoursPerDay(isOn ? HOURS_PER_DAY.initial : null)}
        />
      }
      footnote={t(hoursPerDay === null ? 'trip.stages.hint' : 'trip.stages.note')}
    >
      {hoursPerDay !== null && (
        <>
          <Row>
            <Text style={styles.hours}>{t('trip.stages.hoursPerDay', { count: hoursPerDay })}</Text>
            <IconButton
              variant="muted"
              icon="minus"
              accessibilityLabel={t('trip.stages.fewerHours')}
              isDisabled={hoursPerDay <= HOURS_PER_DAY.min}
              onPress={() => setHoursPerDay(hoursPerDay - 1)}
            />
            <IconButton
              variant="muted"
              icon="plus"
              accessibilityLabel={t('trip.stages.moreHours')}
              isDisabled={hoursPerDay >= HOURS_PER_DAY.max}
              onPress={() => setHoursPerDay(hoursPerDay + 1)}
            />
          </Row>
          {mooringQuery.data ? (
            <RowGroup>{trip.stages.map(renderStage)}</RowGroup>
          ) : (
            <QueryPlaceholder query={mooringQuery} errorTitle={t('trip.stages.failed')} />
          )}
        </>
      )}
    </DetailSection>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  hours: { flex: 1 },
  warning: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
