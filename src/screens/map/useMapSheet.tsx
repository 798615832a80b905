import { createPoiPlace, type Place } from '@keelway/domain/places';
import { useTranslation } from 'react-i18next';

import type { MapSheetContent } from '../../components/map/MapSheet';
import { PlaceRow } from '../../components/PlaceRow';
import { SheetHeader } from '../../components/SheetHeader';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getCompleteStops, setStop, type StopTarget, usePlannerStore } from '../../stores/plannerStore';

import { AisTargetDetail } from './ais/AisTargetDetail';
import { LayersPanel } from './LayersPanel';
import { type MapPanel, PLAN_PANEL } from './mapPanel';
import { PlanSummary } from './PlanSummary';
import { PoiActions } from './poiDetail/PoiActions';
import { PoiHeader, PoiSummary } from './poiDetail/PoiDetail';
import { PointHeader } from './PointHeader';
import { PressedPointActions } from './PressedPointActions';
import { SheetRows } from './SheetRows';

/** Returns the sheet's content for `panel`. */
export function useMapSheet(panel: MapPanel, setPanel: (panel: MapPanel) => void): MapSheetContent {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const closePanel = (): void => setPanel(PLAN_PANEL);

  /** A POI leads straight to the planner; points on the map do so once the plan has both ends. */
  function chooseStop(target: StopTarget, { name, position, poiId }: Place): void {
    setStop(target, { name, position });
    closePanel();
    if (poiId !== null || (target !== 'via' && getCompleteStops(usePlannerStore.getState().stops))) {
      navigation.navigate('Planner');
    }
  }

  switch (panel.kind) {
    case 'plan':
      return { header: <PlanSummary /> };
    case 'layers':
      return { header: <SheetHeader title={t('layers.title')} onClose={closePanel} />, summary: <LayersPanel /> };
    case 'vessel':
      return {
        header: (
          <SheetHeader
            title={panel.name ?? t('ais.unnamedVessel')}
            subtitle={t('ais.mmsi', { mmsi: panel.mmsi })}
            onClose={closePanel}
          />
        ),
        summary: <AisTargetDetail mmsi={panel.mmsi} />,
      };
    case 'poiList':
      return {
        header: <SheetHeader title={t('poi.cluster', { count: panel.pois.length })} onClose={closePanel} />,
        summary: (
          <SheetRows>
            {panel.pois.map(poi => (
              <PlaceRow
                key={poi.id}
                place={createPoiPlace(poi)}
                onPress={place => setPanel({ kind: 'place', place, markerPoi: poi })}
              />
            ))}
          </SheetRows>
        ),
      };
    case 'place': {
      const { place, markerPoi } = panel;
      const onChoose = (target: StopTarget): void => chooseStop(target, place);
      return place.poiId === null
        ? {
            header: <PointHeader place={place} onClose={closePanel} />,
            footer: <PressedPointActions onChoose={onChoose} />,
          }
        : {
            header: <PoiHeader place={place} markerPoi={markerPoi} onClose={closePanel} />,
            summary: <PoiSummary place={place} markerPoi={markerPoi} />,
            footer: <PoiActions onChoose={onChoose} />,
          };
    }
  }
}
