import { MS_PER_SECOND } from '@keelway/domain/time';

import type { Stop } from '../process/session';
import { DEV_AIS_INGEST_SECRET } from './feedServer';
import { encodeSampleVessels } from './sampleVessels';

const POST_INTERVAL_MS = 10 * MS_PER_SECOND;

export async function postAisBatch(functionsUrl: string, sentences: string): Promise<void> {
  const response = await fetch(`${functionsUrl}/ingestAis`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${DEV_AIS_INGEST_SECRET}`, 'Content-Type': 'text/plain' },
    body: sentences,
  });
  if (!response.ok) {
    throw new Error(`ingestAis answered ${response.status}: ${await response.text()}`);
  }
}

/** Posts the sample vessels as a receiver would. Like a real one, it does not retry a failed batch. */
export function startAisReceiver(functionsUrl: string): Stop {
  const postVessels = (): Promise<void> =>
    postAisBatch(functionsUrl, encodeSampleVessels(Date.now())).catch((error: Error) =>
      console.warn(`An AIS batch was lost: ${error.message}`),
    );
  void postVessels();
  const timer = setInterval(postVessels, POST_INTERVAL_MS);
  return async () => clearInterval(timer);
}
