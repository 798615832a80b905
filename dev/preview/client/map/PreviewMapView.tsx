import { Map as MapLibreMap, type MapMouseEvent } from 'maplibre-gl';
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

import type { MapViewProps } from '../../../../src/services/map';
import { useTheme } from '../../../../src/theme';
import { applyBaseColors, createBaseStyle, loadBaseMap } from './baseStyle';
import { MapContext, toLonLat, ZOOM_OFFSET } from './MapContext';
import { mountedMaps } from './mapDriver';

const LONG_PRESS_MS = 500;

/** Reports a held mouse button, a held finger or a right click as a long press, and any other click as a press. */
function listenForPresses(
  map: MapLibreMap,
  onPress: () => void,
  onLongPress: (event: Pick<MapMouseEvent, 'lngLat'>) => void,
): void {
  let timer: number | undefined;
  let wasLongPress = false;
  for (const type of ['mousedown', 'touchstart'] as const) {
    map.on(type, event => {
      wasLongPress = false;
      window.clearTimeout(timer);
      timer = window.setTimeout(() => {
        wasLongPress = true;
        onLongPress(event);
      }, LONG_PRESS_MS);
    });
  }
  for (const type of ['mouseup', 'mouseout', 'touchend', 'movestart'] as const) {
    map.on(type, () => window.clearTimeout(timer));
  }
  map.on('contextmenu', onLongPress);
  map.on('click', () => wasLongPress || onPress());
}

export function PreviewMapView({ ref, insets, accessibilityLabel, children, ...props }: MapViewProps): ReactElement {
  const colors = useTheme().colors.map;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);

  const handlePress = useEffectEvent(() => props.onPress?.());
  const handleLongPress = useEffectEvent(({ lngLat }: Pick<MapMouseEvent, 'lngLat'>) =>
    props.onLongPress?.({ lat: lngLat.lat, lon: lngLat.lng }),
  );
  const handleDrag = useEffectEvent(() => props.onUserPan?.());
  const handleMoveEnd = useEffectEvent((movedMap: MapLibreMap) => {
    // A screen under another one has no size.
    if (movedMap.getContainer().clientWidth === 0) {
      return;
    }
    const { lat, lng } = movedMap.getCenter();
    const [[west, south], [east, north]] = movedMap.getBounds().toArray();
    loadBaseMap(movedMap);
    props.onViewportChange({
      center: { lat, lon: lng },
      zoom: movedMap.getZoom() + ZOOM_OFFSET,
      headingDeg: movedMap.getBearing(),
      bounds: { west: Math.max(-180, west), south, east: Math.min(180, east), north },
    });
  });
  const handleLoad = useEffectEvent((loadedMap: MapLibreMap) => {
    setMap(loadedMap);
    props.onReady();
    handleMoveEnd(loadedMap);
    loadedMap.on('moveend', () => handleMoveEnd(loadedMap));
  });
  const createMap = useEffectEvent(
    (container: HTMLElement) =>
      new MapLibreMap({
        container,
        style: createBaseStyle(colors),
        center: toLonLat(props.initialCamera.center),
        zoom: props.initialCamera.zoom - ZOOM_OFFSET,
        bearing: props.initialCamera.headingDeg ?? 0,
        attributionControl: false,
        dragRotate: false,
        renderWorldCopies: false,
        fadeDuration: 0,
        locale: { 'Map.Title': accessibilityLabel },
      }),
  );

  useEffect(() => {
    if (!containerRef.current) {
      return undefined;
    }
    const newMap = createMap(containerRef.current);
    mountedMaps.add(newMap);
    listenForPresses(newMap, handlePress, handleLongPress);
    newMap.on('drag', handleDrag);
    newMap.on('load', () => handleLoad(newMap));
    return () => {
      mountedMaps.delete(newMap);
      // The overlays' effects are cleaned up after this one, and still need the map.
      queueMicrotask(() => newMap.remove());
    };
  }, []);

  useEffect(() => void (map && applyBaseColors(map, colors)), [map, colors]);
  useEffect(() => void map?.setPadding(insets), [map, insets]);
  useImperativeHandle(
    ref,
    () => ({
      moveCamera({ center, zoom, headingDeg }, duration) {
        map?.easeTo({
          center: center ? toLonLat(center) : map.getCenter(),
          zoom: zoom === undefined ? map.getZoom() : zoom - ZOOM_OFFSET,
          bearing: headingDeg ?? map.getBearing(),
          duration,
        });
      },
    }),
    [map],
  );

  return (
    <div ref={containerRef} style={{ position: 'absolute', inset: 0, isolation: 'isolate' }}>
      {map && <MapContext value={map}>{children}</MapContext>}
    </div>
  );
}
