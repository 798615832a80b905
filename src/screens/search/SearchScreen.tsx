import { createCoordinatesPlace, type Place } from '@keelway/domain/places';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SkeletonCard } from '../../components/Skeleton';
import type { StackScreenProps } from '../../navigation/types';
import { selectMapCamera, useMapCameraStore } from '../../stores/mapCameraStore';
import { setStop } from '../../stores/plannerStore';
import { addRecentPlace } from '../../stores/recentPlaceStore';
import { PlaceList } from './PlaceList';
import { PositionShortcuts } from './PositionShortcuts';
import { SearchBar } from './SearchBar';
import { SearchSuggestions } from './SearchSuggestions';
import { usePlaceSearch } from './usePlaceSearch';

/** Finds a place for the map, a stop of the planner or the Weather tab. Distances are from the map's centre. */
export function SearchScreen({ navigation, route: { params } }: StackScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [origin] = useState(() => selectMapCamera(useMapCameraStore.getState()).center);
  const search = usePlaceSearch(text, origin);

  function returnPlace(place: Place): void {
    // A second tap can arrive while the screen is closing.
    if (!navigation.isFocused()) {
      return;
    }
    const { name, position } = place;
    if (params.purpose === 'stop') {
      setStop(params.target, { name, position });
      navigation.goBack();
    } else if (params.purpose === 'weather') {
      navigation.popTo('Tabs', { screen: 'Weather', params: { name, position } });
    } else {
      // A copy, so that the map also reacts when the same place is chosen again.
      navigation.popTo('Tabs', { screen: 'Map', params: { place: { ...place } } });
    }
  }

  function choosePlace(place: Place): void {
    returnPlace(place);
    addRecentPlace(place);
  }

  function chooseOnlyResult(): void {
    if (search.status === 'success' && search.isCurrent && search.places.length === 1) {
      choosePlace(search.places[0]);
    }
  }

  return (
    <>
      <SearchBar text={text} onChangeText={setText} onSubmit={chooseOnlyResult} onBack={navigation.goBack} />
      <Screen>
        {search.status === 'idle' && params.purpose !== 'map' && (
          <PositionShortcuts
            onLocate={position => returnPlace(createCoordinatesPlace(position))}
            onChooseOnMap={
              params.purpose === 'stop' ? () => navigation.replace('StopPicker', { target: params.target }) : undefined
            }
          />
        )}
        {search.status === 'idle' && <SearchSuggestions origin={origin} onSearch={setText} onChoose={choosePlace} />}
        {search.status === 'loading' && <SkeletonCard />}
        {search.status === 'error' && (
          <ErrorState title={t('search.errorTitle')} error={search.error} onRetry={search.retry} />
        )}
        {search.status === 'success' &&
          (search.places.length > 0 ? (
            <PlaceList places={search.places} origin={origin} onChoose={choosePlace} />
          ) : (
            <EmptyState icon="map-search-outline" title={t('search.emptyTitle')} message={t('search.emptyMessage')} />
          ))}
      </Screen>
    </>
  );
}
