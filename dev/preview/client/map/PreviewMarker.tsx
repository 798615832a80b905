import { Marker } from 'maplibre-gl';
import { type ReactElement, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarkerProps } from '../../../../src/services/map';
import { useMapLibreMap } from './MapContext';

export function PreviewMarker({
  position,
  anchor = { x: 0.5, y: 0.5 },
  rotationDeg,
  zIndex = 0,
  accessibilityLabel,
  onPress,
  onDragEnd,
  children,
}: MapMarkerProps): ReactElement {
  const map = useMapLibreMap();
  const [marker] = useState(() =>
    new Marker({ element: document.createElement('div') }).setLngLat([position.lon, position.lat]),
  );
  const element = marker.getElement();

  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, marker]);

  useEffect(() => {
    marker
      .setLngLat([position.lon, position.lat])
      .setRotationAlignment(rotationDeg === undefined ? 'viewport' : 'map')
      .setRotation(rotationDeg ?? 0);
  }, [marker, position.lat, position.lon, rotationDeg]);

  useEffect(() => {
    element.style.zIndex = String(zIndex);
    element.setAttribute('role', onPress ? 'button' : 'img');
    element.setAttribute('aria-label', accessibilityLabel);
    element.onclick = event => {
      event.stopPropagation();
      onPress?.();
    };
    marker.setDraggable(onDragEnd !== undefined);
    return marker.on('dragend', () => onDragEnd?.({ lat: marker.getLngLat().lat, lon: marker.getLngLat().lng }))
      .unsubscribe;
  }, [marker, element, zIndex, accessibilityLabel, onPress, onDragEnd]);

  const transform = `translate(${(0.5 - anchor.x) * 100}%, ${(0.5 - anchor.y) * 100}%)`;
  return createPortal(<div style={{ display: 'flex', width: 'max-content', transform }}>{children}</div>, element);
}
