import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import type { MapMarkerProps } from '../../services/map';
import { useServices } from '../../services/ServicesContext';

const PLACEMENTS = {
  above: { anchor: { x: 0.5, y: 1 }, paddingProperty: 'paddingBottom' },
  below: { anchor: { x: 0.5, y: 0 }, paddingProperty: 'paddingTop' },
  right: { anchor: { x: 0, y: 0.5 }, paddingProperty: 'paddingLeft' },
} as const;

interface LabelMarkerProps extends Pick<MapMarkerProps, 'position' | 'zIndex' | 'accessibilityLabel' | 'children'> {
  placement: keyof typeof PLACEMENTS;
  /** The distance between `position` and the label, in points. */
  offset: number;
}

/** A marker beside its position. The offset is padding, because Google Maps defines anchors only from 0 to 1. */
export function LabelMarker({ placement, offset, children, ...markerProps }: LabelMarkerProps): ReactElement {
  const { map } = useServices();
  const { anchor, paddingProperty } = PLACEMENTS[placement];
  const view = useMemo(
    () => <View style={{ [paddingProperty]: offset }}>{children}</View>,
    [paddingProperty, offset, children],
  );
  return (
    <map.Marker {...markerProps} anchor={anchor}>
      {view}
    </map.Marker>
  );
}
