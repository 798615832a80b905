import type { BoatType } from '@keelway/domain/boat';
import type { LatLng } from '@keelway/domain/geo';
import { getRouteUtcOffsetMin } from '@keelway/domain/timing';
import type { RouteForecast } from '@keelway/domain/trip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { DepartureFields } from '../../../components/DepartureFields';
import { useEntitlement } from '../../../hooks/account/useEntitlement';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { DetailSection } from '../DetailSection';
import type { TripPlanning } from '../useTrip';
import { CurrentStretches } from './CurrentStretches';
import { DayStages } from './DayStages';
import { DepartureComparison } from './DepartureComparison';

interface ScheduleTabProps {
  planning: TripPlanning;
  forecasts: RouteForecast[] | null;
  boatType: BoatType;
  onChangeDeparture: (departureMs: number) => void;
  onShowPosition: (position: LatLng) => void;
}

export function ScheduleTab({
  planning,
  forecasts,
  boatType,
  onChangeDeparture,
  onShowPosition,
}: ScheduleTabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isPremium } = useEntitlement();
  const { route, timing } = planning.trip;
  const isTravelable = route.navigability !== 'blocked';
  return (
    <>
      <DetailSection title={t('trip.departure.title')}>
        <DepartureFields
          departureMs={timing.departureMs}
          getOffsetMin={epochMs => getRouteUtcOffsetMin(route, 0, epochMs)}
          onChange={onChangeDeparture}
        />
      </DetailSection>
      {isPremium && isTravelable && (
        <DepartureComparison
          planning={planning}
          forecasts={forecasts}
          boatType={boatType}
          onChoose={onChangeDeparture}
        />
      )}
      {isTravelable && <DayStages planning={planning} onShowPosition={onShowPosition} />}
      {isPremium ? (
        <CurrentStretches segments={route.segments} />
      ) : (
        <Banner
          tone="info"
          icon="lock"
          title={t('trip.premium.title')}
          message={t('trip.premium.message')}
          onPress={() => navigation.navigate('Premium')}
        />
      )}
    </>
  );
}
