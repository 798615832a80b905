import { AIS_POLL_INTERVAL_MS, aisEndpoint, type AisTarget } from '@keelway/domain/ais';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';

import { useMapViewport } from '../../../components/map/MapViewportContext';
import { useEntitlement } from '../../../hooks/account/useEntitlement';
import { useEndpointQuery } from '../../../hooks/queries/useEndpointQuery';
import { useCurrentTimeMs } from '../../../hooks/useCurrentTimeMs';
import { useAisLayerStore } from '../../../stores/aisLayerStore';
import { getRequestBounds, selectVisibleTargets } from './aisArea';

interface AisTraffic {
  status: 'off' | 'zoomedOut' | 'loading' | 'failed' | 'truncated' | 'ready';
  /** After a failed poll these are the last known ones, which age as usual. */
  targets: AisTarget[];
  /** Null before the first answer for this area. */
  updatedAtMs: number | null;
  nowMs: number;
}

/** Polls the vessels in the enclosing map's view, for a premium user while that map is visible. */
export function useAisTraffic(): AisTraffic {
  const viewport = useMapViewport();
  const nowMs = useCurrentTimeMs(AIS_POLL_INTERVAL_MS);
  const isFocused = useIsFocused();
  const { isPremium } = useEntitlement();
  const isOn = useAisLayerStore(layer => layer.isVisible) && isPremium;
  const bounds = isOn && viewport ? getRequestBounds(viewport.bounds) : null;
  const { data, dataUpdatedAt, isError } = useEndpointQuery(aisEndpoint, bounds && { bounds }, {
    enabled: isFocused,
    staleTime: AIS_POLL_INTERVAL_MS,
    refetchInterval: AIS_POLL_INTERVAL_MS,
    placeholderData: keepPreviousData,
  });

  const noTraffic = { targets: [], updatedAtMs: null, nowMs };
  if (!isOn || !viewport) {
    return { ...noTraffic, status: 'off' };
  }
  if (!bounds) {
    return { ...noTraffic, status: 'zoomedOut' };
  }
  if (!data) {
    return { ...noTraffic, status: isError ? 'failed' : 'loading' };
  }
  const { targets, isTruncated } = selectVisibleTargets(data.targets, viewport, nowMs);
  const loadedStatus = isTruncated || data.totalCount > data.targets.length ? 'truncated' : 'ready';
  return { status: isError ? 'failed' : loadedStatus, targets, updatedAtMs: dataUpdatedAt, nowMs };
}
