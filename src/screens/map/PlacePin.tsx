import { isPoiType, type Place } from '@keelway/domain/places';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pin } from '../../components/map/Pin';
import { MAP_Z_INDEX } from '../../components/map/zIndex';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme';
import { PLACE_ICONS } from '../../utils/placeLabels';

/** Marks the place that the sheet describes. */
export const PlacePin = memo(function PlacePin({ place: { kind, name, position } }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const { map } = useServices();
  const { colors } = useTheme();
  return (
    <map.Marker position={position} zIndex={MAP_Z_INDEX.alert} accessibilityLabel={name ?? t('map.pressedPoint')}>
      {isPoiType(kind) ? <Pin symbol={{ icon: PLACE_ICONS[kind], color: colors.poi[kind] }} /> : <Pin />}
    </map.Marker>
  );
});
