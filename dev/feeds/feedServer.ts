import { once } from 'node:events';
import { createServer } from 'node:http';

import type { SettingValues } from '../../functions/src/settings';
import { LOOPBACK_HOST } from '../backend/addresses';
import type { BackendPorts } from '../ports';
import type { Stop } from '../process/session';
import { getOpenMeteoBody } from './openMeteoFormat';
import { getPegelonlineBody } from './pegelonlineFormat';
import { getUsgsBody } from './usgsFormat';

export const DEV_AIS_INGEST_SECRET = 'dev-ais-ingest-secret-for-the-emulators-only';

/** The settings that point the real adapters at this server. */
export function getFeedSettings(ports: Pick<BackendPorts, 'feeds'>): SettingValues {
  const origin = `http://${LOOPBACK_HOST}:${ports.feeds}`;
  return {
    WEATHER_BASE_URL: `${origin}/open-meteo`,
    MARINE_BASE_URL: `${origin}/open-meteo`,
    PEGELONLINE_BASE_URL: `${origin}/pegelonline`,
    USGS_BASE_URL: `${origin}/usgs`,
    AIS_INGEST_SECRET: DEV_AIS_INGEST_SECRET,
  };
}

function getBody({ pathname, searchParams }: URL, nowMs: number): unknown {
  const [, format, ...pathSegments] = pathname.split('/');
  const path = pathSegments.join('/');
  switch (format) {
    case 'open-meteo':
      return getOpenMeteoBody(searchParams, nowMs);
    case 'pegelonline':
      return getPegelonlineBody(path, nowMs);
    case 'usgs':
      return getUsgsBody(path, searchParams, nowMs);
    default:
      return undefined;
  }
}

/** Serves model-written weather and water levels in the real feeds' formats, on loopback. */
export async function startFeedServer(ports: Pick<BackendPorts, 'feeds'>): Promise<Stop> {
  const server = createServer((request, response) => {
    const body = getBody(new URL(request.url ?? '/', `http://${LOOPBACK_HOST}`), Date.now());
    response.writeHead(body === undefined ? 404 : 200, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(body ?? { error: true, reason: 'Not Found' }));
  });
  await once(server.listen(ports.feeds, LOOPBACK_HOST), 'listening');
  return () => {
    server.closeAllConnections();
    return once(server.close(), 'close');
  };
}
