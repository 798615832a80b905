import {
  MAX_ENCODED_GEOMETRY_LENGTH,
  poisEndpoint,
  reverseGeocodeEndpoint,
  searchPlacesEndpoint,
} from '@keelway/domain/places';
import type { HttpsFunction } from 'firebase-functions/https';

import { createCallable } from '../callable/createCallable';
import { LOOKUP_INSTANCE } from '../callable/instanceSizes';
import type { Dependencies } from '../dependencies';
import { createLazyLoader } from '../lazyLoader';

export function createPlaceFunctions(dependencies: Dependencies): Record<string, HttpsFunction> {
  const loadHandlers = createLazyLoader(async () =>
    (await import('./placeHandlers')).createPlaceHandlers(dependencies),
  );
  return {
    [poisEndpoint.name]: createCallable({
      endpoint: poisEndpoint,
      accessLevel: 'guest',
      // JSON doubles each backslash of a polyline.
      maxBodyBytes: 2 * MAX_ENCODED_GEOMETRY_LENGTH,
      // The map asks for up to four areas after each camera move.
      maxCallsPerMinute: 600,
      runtimeOptions: LOOKUP_INSTANCE,
      handleRequest: async request => (await loadHandlers()).findPois(request),
    }),
    [searchPlacesEndpoint.name]: createCallable({
      endpoint: searchPlacesEndpoint,
      accessLevel: 'guest',
      runtimeOptions: LOOKUP_INSTANCE,
      handleRequest: async request => (await loadHandlers()).searchPlaces(request),
    }),
    [reverseGeocodeEndpoint.name]: createCallable({
      endpoint: reverseGeocodeEndpoint,
      accessLevel: 'guest',
      runtimeOptions: LOOKUP_INSTANCE,
      handleRequest: async request => (await loadHandlers()).describePosition(request),
    }),
  };
}
