import type { LatLng } from '@keelway/domain/geo';
import type { Place } from '@keelway/domain/places';
import type { ReactElement } from 'react';

import { RowGroup } from '../../components/Card';
import { PlaceRow } from '../../components/PlaceRow';
import { getPlaceKey } from '../../utils/placeLabels';

interface PlaceListProps {
  places: readonly Place[];
  origin: LatLng;
  onChoose: (place: Place) => void;
}

export function PlaceList({ places, origin, onChoose }: PlaceListProps): ReactElement {
  return (
    <RowGroup>
      {places.map(place => (
        <PlaceRow key={getPlaceKey(place)} place={place} origin={origin} onPress={onChoose} />
      ))}
    </RowGroup>
  );
}
