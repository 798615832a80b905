import { TILE_SIZE } from '@keelway/domain/geo';
import { getTilePathTemplate, MAX_TILE_ZOOM, MIN_TILE_ZOOM, TILE_PIXEL_RATIO } from '@keelway/domain/places';
import type { ReactElement } from 'react';

import { useChartAccess } from '../../hooks/queries/useChartAccess';
import { useServices } from '../../services/ServicesContext';
import { useMapLayerStore } from '../../stores/mapLayerStore';
import { useTheme } from '../../theme';

/** The nautical tiles, unless the user has turned them off. */
export function NauticalOverlay(): ReactElement | null {
  const { backend, map } = useServices();
  const { paletteName } = useTheme();
  const isVisible = useMapLayerStore(layers => layers.isChartVisible);
  const token = useChartAccess().data?.token;
  if (!isVisible || token === undefined) {
    return null;
  }
  const urlTemplate = `${backend.functionsUrl}/${getTilePathTemplate(token, paletteName)}`;
  // A new key discards the tiles of the previous URL, including those that failed with an expired token.
  return (
    <map.TileLayer
      key={urlTemplate}
      urlTemplate={urlTemplate}
      tileSize={TILE_SIZE * TILE_PIXEL_RATIO}
      minZoom={MIN_TILE_ZOOM}
      maxZoom={MAX_TILE_ZOOM}
    />
  );
}
