import { ApiError, type Endpoint, type ParsedRequest, type ResponseOf } from '@keelway/domain/api';
import { boundsSchema, decodePolyline, getBounds, type LatLng } from '@keelway/domain/geo';
import type {
  PoiDetail,
  poiDetailEndpoint,
  poisEndpoint,
  reverseGeocodeEndpoint,
  searchPlacesEndpoint,
} from '@keelway/domain/places';
import {
  describePosition,
  findAreaPois,
  findCorridorPois,
  findLocality,
  findWaterwayName,
  Places,
  searchPlaces,
} from '@keelway/router/places';

import type { Dependencies } from '../dependencies';

type Handler<T extends Endpoint> = (request: ParsedRequest<T>) => ResponseOf<T> | Promise<ResponseOf<T>>;

interface PlaceHandlers {
  findPois: Handler<typeof poisEndpoint>;
  searchPlaces: Handler<typeof searchPlacesEndpoint>;
  describePosition: Handler<typeof reverseGeocodeEndpoint>;
}

function parseGeometry(encodedGeometry: string): LatLng[] {
  const points = decodePolyline(encodedGeometry);
  if (points.length < 2 || !boundsSchema.safeParse(getBounds(points)).success) {
    throw new ApiError('INVALID_REQUEST', 'encodedGeometry: expected a polyline of at least 2 valid coordinates');
  }
  return points;
}

export function createPlaceHandlers({
  networkDirectory,
  getNowMs,
}: Pick<Dependencies, 'networkDirectory' | 'getNowMs'>): PlaceHandlers {
  const places = new Places(networkDirectory);

  async function getPoiDetail(request: ParsedRequest<typeof poiDetailEndpoint>): Promise<PoiDetail> {
    const poi = places.findPoi(request);
    if (!poi) {
      throw new ApiError('NOT_FOUND', `No POI of type ${request.type} is at this position`);
    }
    // The opening-hours parser is large, and only this query needs it.
    const { getPoiSchedule } = await import('./poiSchedule');
    return {
      poi,
      waterwayName: findWaterwayName(places, poi),
      locality: findLocality(places, poi),
      schedule: getPoiSchedule(poi, getNowMs()),
    };
  }

  return {
    findPois: request => {
      switch (request.kind) {
        case 'area':
          return findAreaPois(places, request);
        case 'detail':
          return getPoiDetail(request);
        case 'corridor':
          return findCorridorPois(places, parseGeometry(request.encodedGeometry), request);
      }
    },
    searchPlaces: ({ query, near }) => ({ places: searchPlaces(places, query, near) }),
    describePosition: ({ position }) => describePosition(places, position),
  };
}
