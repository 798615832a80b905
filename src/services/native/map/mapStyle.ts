import type { MapStyleElement } from 'react-native-maps';

import type { Palette } from '../../../theme';

/** Google's base map in the palette's colours, without the road and business details that a skipper does not need. */
export function createMapStyle(colors: Palette['map']): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.labelHalo }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{ color: colors.rail }] },
    { featureType: 'landscape.man_made', elementType: 'geometry', stylers: [{ color: colors.urban }] },
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.road }] },
    { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: colors.motorway }] },
    { featureType: 'road.highway', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    { featureType: 'transit', stylers: [{ visibility: 'off' }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.waterNearshore }] },
    { featureType: 'water', elementType: 'labels.text.fill', stylers: [{ color: colors.waterLabel }] },
  ];
}
