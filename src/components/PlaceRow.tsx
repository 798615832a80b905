import { getDistanceM, type LatLng } from '@keelway/domain/geo';
import type { Place } from '@keelway/domain/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../hooks/useFormat';
import { createStyles, useTheme } from '../theme';
import { getPlaceTitle, joinLabels } from '../utils/placeLabels';
import { PlaceSymbol } from './PlaceSymbol';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PlaceRowProps {
  place: Place;
  /** Shows the distance from this position. */
  origin?: LatLng;
  onPress: (place: Place) => void;
}

export function PlaceRow({ place, origin, onPress }: PlaceRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatCoordinates, formatShortDistance } = useFormat();
  const styles = useStyles();
  const { isCompact } = useTheme();
  const distance = origin && formatShortDistance(getDistanceM(origin, place.position)).text;
  const title = place.kind === 'coordinates' ? formatCoordinates(place.position) : getPlaceTitle(t, place);
  return (
    <Touchable onPress={() => onPress(place)} style={styles.row}>
      <PlaceSymbol kind={place.kind} />
      <Column isFlexible>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="subhead" color="textSecondary" numberOfLines={2}>
          {joinLabels([t(`placeKinds.${place.kind}`), place.locality, isCompact ? distance : null])}
        </Text>
      </Column>
      {distance && !isCompact && (
        <Text variant="subhead" color="textSecondary" isTabular>
          {distance}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: {
    minHeight: sizes.listRowMinHeight,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
}));
