import type { LatLng } from '@keelway/domain/geo';
import {
  createCoordinatesPlace,
  MIN_SEARCH_QUERY_LENGTH,
  parseCoordinates,
  type Place,
  searchPlacesEndpoint,
} from '@keelway/domain/places';
import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useEndpointQuery } from '../../hooks/queries/useEndpointQuery';

const TYPING_DELAY_MS = 250;

type PlaceSearch =
  | { status: 'idle' | 'loading' }
  | { status: 'error'; error: Error; retry: () => void }
  /** `isCurrent` is false while the places belong to an earlier query. */
  | { status: 'success'; places: Place[]; isCurrent: boolean };

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), TYPING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

/** Searches as the user types. Coordinates are read on the device, so they also work offline. */
export function usePlaceSearch(text: string, near: LatLng): PlaceSearch {
  const currentQuery = text.trim();
  const query = useDebouncedText(currentQuery);
  const isSearchable = query.length >= MIN_SEARCH_QUERY_LENGTH && !parseCoordinates(query);
  const { data, error, isFetching, isPlaceholderData, refetch } = useEndpointQuery(
    searchPlacesEndpoint,
    isSearchable ? { query, near } : null,
    { placeholderData: isSearchable ? keepPreviousData : undefined },
  );

  const position = parseCoordinates(currentQuery);
  if (position) {
    return { status: 'success', places: [createCoordinatesPlace(position)], isCurrent: true };
  }
  if (currentQuery.length < MIN_SEARCH_QUERY_LENGTH) {
    return { status: 'idle' };
  }
  const isCurrent = query === currentQuery && !isPlaceholderData;
  if (data && (isCurrent || data.places.length > 0)) {
    return { status: 'success', places: data.places, isCurrent };
  }
  return error && !isFetching ? { status: 'error', error, retry: refetch } : { status: 'loading' };
}
