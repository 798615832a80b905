import { PRESET_BOATS } from '@keelway/domain/boat';

import { SAMPLE_TRIPS } from '../sampleRegion';
import type { BackendAddresses } from './addresses';

/** What the app calls on its way to a first route. A refused request starts the function's process too. */
const FIRST_REQUESTS = {
  route: { ...SAMPLE_TRIPS.luebeckToBerkenthin, boat: PRESET_BOATS.motor },
  pois: null,
  reverseGeocode: null,
  weather: null,
  createTileToken: null,
};

function postJson(url: string, body: object, headers: Record<string, string> = {}): Promise<Response> {
  return fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

/** Starts these functions one after another. Started together on a busy machine, they outlast the app's timeout. */
export async function warmUpFunctions({ authUrl, apiKey, functionsUrl }: BackendAddresses): Promise<void> {
  const signUp = await postJson(`${authUrl}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=${apiKey}`, {
    returnSecureToken: true,
  });
  const { idToken } = (await signUp.json()) as { idToken: string };
  for (const [name, data] of Object.entries(FIRST_REQUESTS)) {
    const response = await postJson(`${functionsUrl}/${name}`, { data }, { Authorization: `Bearer ${idToken}` });
    await response.arrayBuffer();
  }
}
