import type { LatLng } from '@keelway/domain/geo';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/SegmentedControl';
import type { PlannedRoute } from '../../stores/plannedRouteStore';
import { DataGapList } from './findings/DataGapList';
import { WarningList } from './findings/WarningList';
import { ClearanceChart } from './passage/ClearanceChart';
import { DetourBanner } from './passage/DetourBanner';
import { DurationSection } from './passage/DurationSection';
import { Timeline } from './passage/Timeline';
import { ScheduleTab } from './schedule/ScheduleTab';
import type { TripPlanning } from './useTrip';
import type { RouteWind } from './wind/useRouteWind';
import { WindTab } from './wind/WindTab';

const TABS = ['passage', 'wind', 'schedule'] as const;

interface RouteDetailsProps {
  route: PlannedRoute;
  planning: TripPlanning;
  wind: RouteWind;
  onChangeDeparture: (departureMs: number) => void;
  onShowPosition: (position: LatLng) => void;
}

/** The part of the result sheet below the summary. */
export function RouteDetails({
  route,
  planning,
  wind,
  onChangeDeparture,
  onShowPosition,
}: RouteDetailsProps): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('passage');
  const { trip } = planning;
  const response = trip.route;
  const { type: boatType, airDraftM, cruiseKmh } = route.boat.profile;
  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('map.sheet')}
        options={TABS.map(value => ({ value, label: t(`trip.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'passage' && (
        <>
          <WarningList response={response} onShowPosition={onShowPosition} />
          <DataGapList response={response} onShowPosition={onShowPosition} />
          {response.detour && <DetourBanner detour={response.detour} onShowPosition={onShowPosition} />}
          <DurationSection response={response} cruiseKmh={cruiseKmh} />
          <ClearanceChart response={response} airDraftM={airDraftM} onShowPosition={onShowPosition} />
          <Timeline route={route} trip={trip} onShowPosition={onShowPosition} />
        </>
      )}
      {tab === 'wind' && <WindTab trip={trip} wind={wind} boatType={boatType} onShowPosition={onShowPosition} />}
      {tab === 'schedule' && (
        <ScheduleTab
          planning={planning}
          forecasts={wind.forecasts}
          boatType={boatType}
          onChangeDeparture={onChangeDeparture}
          onShowPosition={onShowPosition}
        />
      )}
    </>
  );
}
