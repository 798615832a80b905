import { getBounds, getDistanceM, type LatLng, padBounds } from '@keelway/domain/geo';
import { getRouteProgress, type GuidanceRoute, type LocationFix } from '@keelway/domain/guidance';
import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { MapCamera, MapViewHandle, MapViewport } from '../../services/map';
import { getTrip, type Trip, useTripSettingsStore, useTripStore } from '../../stores/tripStore';
import { getMetersPerPoint } from '../../utils/mapCamera';

const ZOOM_BY_WATER = { waterway: 15, openWater: 13 };
/** Just under the interval between fixes. */
const FOLLOW_ANIMATION_MS = 900;
const MAX_ZOOM_DRIFT = 0.5;
/** The detail viewport moves when the camera has crossed this share of its radius. */
const MAX_CENTER_DRIFT_RATIO = 0.25;

interface FollowingCamera {
  mapRef: RefObject<MapViewHandle | null>;
  initialCamera: MapCamera;
  /** The area that overlays draw. It covers the screen at any heading and moves in steps, not with every fix. */
  detailViewport: MapViewport;
  onReady(): void;
  onViewportChange(camera: MapCamera): void;
}

function getZoom({ route, guidance }: Trip): number {
  return ZOOM_BY_WATER[getRouteProgress(route, guidance).segment.kind];
}

function getInitialCamera(route: GuidanceRoute): MapCamera {
  const trip = getTrip();
  return {
    center: trip?.guidance.fix?.position ?? route.points[0],
    zoom: trip ? getZoom(trip) : ZOOM_BY_WATER.waterway,
    headingDeg: useTripSettingsStore.getState().isNorthUp ? 0 : route.response.maneuvers[0].courseDeg,
  };
}

/** A moored boat keeps reporting its position, which must not keep the map animating. */
function hasBoatMoved(fix?: LocationFix | null, previousFix?: LocationFix | null): boolean {
  return fix?.position.lat !== previousFix?.position.lat || fix?.position.lon !== previousFix?.position.lon;
}

function createViewport(center: LatLng, zoom: number, radiusPoints: number): MapViewport {
  return { center, zoom, bounds: padBounds(getBounds([center]), radiusPoints * getMetersPerPoint({ center, zoom })) };
}

/** Moves the camera with the boat through the store, so that a fix renders nothing here. */
export function useFollowingCamera(route: GuidanceRoute, isFollowing: boolean): FollowingCamera {
  const { width, height } = useWindowDimensions();
  const radiusPoints = Math.max(width, height);
  const isNorthUp = useTripSettingsStore(settings => settings.isNorthUp);
  const mapRef = useRef<MapViewHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [initialCamera] = useState(() => getInitialCamera(route));
  const [detailViewport, setDetailViewport] = useState(() =>
    createViewport(initialCamera.center, initialCamera.zoom, radiusPoints),
  );
  const detailViewportRef = useRef(detailViewport);

  const updateDetailViewport = useCallback(
    ({ center, zoom = detailViewportRef.current.zoom }: { center: LatLng; zoom?: number }) => {
      const current = detailViewportRef.current;
      const maxDriftM = MAX_CENTER_DRIFT_RATIO * radiusPoints * getMetersPerPoint(current);
      if (Math.abs(zoom - current.zoom) > MAX_ZOOM_DRIFT || getDistanceM(center, current.center) > maxDriftM) {
        detailViewportRef.current = createViewport(center, zoom, radiusPoints);
        setDetailViewport(detailViewportRef.current);
      }
    },
    [radiusPoints],
  );

  useEffect(() => {
    if (!isReady || !isFollowing) {
      return undefined;
    }
    // The zoom is set only when the kind of water changes, so a zoom that the skipper chose lasts.
    let appliedZoom: number | undefined;
    function followBoat(trip: Trip | null): void {
      const fix = trip?.guidance.fix;
      if (trip && fix) {
        const zoom = getZoom(trip) === appliedZoom ? undefined : getZoom(trip);
        const headingDeg = isNorthUp ? 0 : fix.headingDeg;
        const camera = {
          center: fix.position,
          ...(zoom !== undefined && { zoom }),
          ...(headingDeg !== null && { headingDeg }),
        };
        appliedZoom = getZoom(trip);
        mapRef.current?.moveCamera(camera, FOLLOW_ANIMATION_MS);
        // A camera that never comes to rest reports no viewport.
        updateDetailViewport(camera);
      }
    }
    followBoat(getTrip());
    return useTripStore.subscribe(({ trip }, previous) => {
      if (hasBoatMoved(trip?.guidance.fix, previous.trip?.guidance.fix)) {
        followBoat(trip);
      }
    });
  }, [isReady, isFollowing, isNorthUp, updateDetailViewport]);

  return {
    mapRef,
    initialCamera,
    detailViewport,
    onReady: () => setIsReady(true),
    onViewportChange: updateDetailViewport,
  };
}
