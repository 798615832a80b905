import type { OfflinePack } from '@keelway/domain/offlinePack';
import { skipToken, useQuery } from '@tanstack/react-query';

import { readPack } from '../../services/offlinePacks';
import { useServices } from '../../services/ServicesContext';
import { usePackRecordStore } from '../../stores/offlinePackStore';

/** The device's pack of a saved route; null while it loads and when there is no usable one. */
export function useOfflinePack(routeId: string | undefined): OfflinePack | null {
  const { files } = useServices();
  const fileName = usePackRecordStore(state =>
    routeId === undefined ? undefined : state.recordsByRouteId[routeId]?.fileName,
  );
  const { data } = useQuery({
    queryKey: ['offlinePack', fileName],
    queryFn: routeId !== undefined && fileName !== undefined ? () => readPack(files, routeId) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });
  return data ?? null;
}
