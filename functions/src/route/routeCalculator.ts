import { addRouteWideGap, type RouteRequest, type RouteResponse } from '@keelway/domain/route';
import { loadNetwork, planRoute } from '@keelway/router';

import type { Dependencies } from '../dependencies';
import { listRoutingNotices } from '../notices/noticeStore';
import { createRoutingNoticeGetter } from '../notices/routingNotices';

/** Loads the network, and returns the handler of the `route` function. */
export function createRouteCalculator({
  networkDirectory,
  getFirestore,
  getNowMs,
}: Pick<Dependencies, 'networkDirectory' | 'getFirestore' | 'getNowMs'>): (
  request: RouteRequest,
) => Promise<RouteResponse> {
  const network = loadNetwork(networkDirectory);
  const getNotices = createRoutingNoticeGetter(async fromMs => listRoutingNotices(await getFirestore(), fromMs));

  return async function calculateRoute(request) {
    const nowMs = getNowMs();
    const departureMs = request.departureAt === undefined ? nowMs : Date.parse(request.departureAt);
    const notices = await getNotices(Math.min(nowMs, departureMs));
    if (notices === null) {
      return addRouteWideGap(planRoute(network, request, { nowMs }), 'noticesUnavailable');
    }
    return planRoute(network, request, { nowMs, notices });
  };
}
