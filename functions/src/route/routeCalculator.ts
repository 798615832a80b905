import type { RouteRequest, RouteResponse } from '@keelway/domain/route';
import { loadNetwork, planRoute } from '@keelway/router';

import type { Dependencies } from '../dependencies';

/** Loads the network, and returns the handler of the `route` function. */
export function createRouteCalculator({
  networkDirectory,
  getNowMs,
}: Pick<Dependencies, 'networkDirectory' | 'getNowMs'>): (request: RouteRequest) => Promise<RouteResponse> {
  const network = loadNetwork(networkDirectory);
  return async function calculateRoute(request) {
    return planRoute(network, request, { nowMs: getNowMs() });
  };
}
