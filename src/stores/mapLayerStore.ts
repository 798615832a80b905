import { POI_TYPES, type PoiType } from '@keelway/domain/places';
import { z } from 'zod';

import { createPersistedStore } from './persistedStore';

const mapLayersSchema = z.object({
  /** In the order of POI_TYPES, so that equal sets give equal cache keys. */
  visibleTypes: z.array(z.enum(POI_TYPES)),
  isChartVisible: z.boolean(),
});

export const useMapLayerStore = createPersistedStore<z.infer<typeof mapLayersSchema>>({
  name: 'mapLayers',
  version: 1,
  schema: mapLayersSchema,
  initialState: { visibleTypes: [...POI_TYPES], isChartVisible: true },
});

export function setTypeVisibility(changedType: PoiType, isVisible: boolean): void {
  useMapLayerStore.setState(({ visibleTypes }) => ({
    visibleTypes: POI_TYPES.filter(type => (type === changedType ? isVisible : visibleTypes.includes(type))),
  }));
}

export function setChartVisibility(isChartVisible: boolean): void {
  useMapLayerStore.setState({ isChartVisible });
}
