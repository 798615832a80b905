import { isPoiType, type PlaceKind } from '@keelway/domain/places';
import type { ReactElement } from 'react';

import { useTheme } from '../theme';
import { PLACE_ICONS } from '../utils/placeLabels';
import { MarkerView } from './map/markerViews';

interface PlaceSymbolProps {
  kind: PlaceKind;
  /** Draws a POI in grey, like the other kinds. */
  isMuted?: boolean;
}

export function PlaceSymbol({ kind, isMuted = false }: PlaceSymbolProps): ReactElement {
  const { colors } = useTheme();
  return isPoiType(kind) && !isMuted ? (
    <MarkerView icon={PLACE_ICONS[kind]} color={colors.poi[kind]} />
  ) : (
    <MarkerView icon={PLACE_ICONS[kind]} color={colors.surfaceMuted} contentColor={colors.textSecondary} />
  );
}
