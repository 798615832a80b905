import { createUserProfileEndpoint } from '@keelway/domain/account';
import { type Boat, boatProfileSchema, findActiveBoat, PRESET_BOATS } from '@keelway/domain/boat';
import { verifyPurchaseEndpoint } from '@keelway/domain/entitlement';
import type { LatLng } from '@keelway/domain/geo';
import { routeEndpoint } from '@keelway/domain/route';
import { saveRouteEndpoint } from '@keelway/domain/savedRoute';
import { formatInstant, MS_PER_DAY } from '@keelway/domain/time';
import { deleteApp, initializeApp } from 'firebase/app';
import { type Auth, createUserWithEmailAndPassword, initializeAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';

import { updateBoats } from '../../src/services/account/boatRepository';
import { createDocumentId } from '../../src/services/account/firestoreRequest';
import { type ApiClient, createApiClient } from '../../src/services/apiClient';
import { createIdTokenSource } from '../../src/services/idToken';
import { useAccountCopyStore } from '../../src/stores/accountStore';
import type { BackendAddresses } from '../backend/addresses';
import { createFakeConnectivity } from '../fakes/connectivity';
import { connectEmulators } from '../fakes/emulatorBackend';
import type { FakeReceipt } from './fakeReceipt';

const PREMIUM_DURATION_MS = 365 * MS_PER_DAY;

interface DevRoute {
  name: string;
  start: LatLng;
  end: LatLng;
  /** Defaults to the active boat, else the preset motorboat. */
  boatName?: string;
}

export interface DevAccountOptions {
  /** Premium for a year from now. */
  isPremium?: boolean;
  /** Each extends the preset of its type, by default a motorboat. The first is active. */
  boats?: (Partial<Boat> & { name: string })[];
  /** Calculated by the `route` function, and saved in this order. */
  routes?: DevRoute[];
}

export interface DevAccount {
  uid: string;
  email: string;
  password: string;
}

async function saveDevRoute(
  api: ApiClient,
  id: string,
  { name, start, end }: DevRoute,
  boat: Boat | null,
): Promise<void> {
  const boatProfile = boatProfileSchema.parse(boat ?? PRESET_BOATS.motor);
  const response = await api.call(routeEndpoint, { start, end, boat: boatProfile });
  const stops = [start, end].map(position => ({ name: null, position }));
  const boatFields = { boatId: boat?.id ?? null, boatName: boat?.name ?? null, boatProfile };
  await api.call(saveRouteEndpoint, { id, name, ...boatFields, content: { stops, response } });
}

/** Registers a new account on the emulators, as another device would, and fills it through the app's own requests. */
export async function createDevAccount(
  addresses: BackendAddresses,
  options: DevAccountOptions = {},
): Promise<DevAccount> {
  const credentials = {
    email: `skipper.${Math.random().toString(36).slice(2, 9)}@example.com`,
    password: 'keelway-dev',
  };
  const firebaseApp = initializeApp({ projectId: addresses.projectId, apiKey: addresses.apiKey }, credentials.email);
  const auth = initializeAuth(firebaseApp, { persistence: [] });
  const firestore = getFirestore(firebaseApp);
  connectEmulators({ auth, firestore }, addresses);
  const api = createApiClient({
    functionsUrl: addresses.functionsUrl,
    connectivity: createFakeConnectivity(),
    getIdToken: createIdTokenSource(auth),
  });

  const { uid } = (await createUserWithEmailAndPassword(auth, credentials.email, credentials.password)).user;
  await api.call(createUserProfileEndpoint, { units: 'metric', prefersNauticalUnits: false, safetyAckVersion: '' });
  if (options.isPremium) {
    const expiresAt = formatInstant(Date.now() + PREMIUM_DURATION_MS);
    const receipt: FakeReceipt = { purchaseId: null, productTerm: '12m', state: 'active', expiresAt };
    await api.call(verifyPurchaseEndpoint, { receipt: JSON.stringify(receipt) });
  }
  const boats = await updateBoats({ firestore, uid }, () =>
    (options.boats ?? []).map((boat, index) => ({
      ...PRESET_BOATS[boat.type ?? 'motor'],
      id: createDocumentId(firestore),
      userId: uid,
      isActive: index === 0,
      updatedAt: formatInstant(Date.now()),
      ...boat,
    })),
  );
  for (const route of options.routes ?? []) {
    const boat = boats.find(({ name }) => name === route.boatName) ?? findActiveBoat(boats);
    await saveDevRoute(api, createDocumentId(firestore), route, boat);
  }
  await deleteApp(firebaseApp);
  return { uid, ...credentials };
}

export async function signInDevAccount(auth: Auth, { email, password }: DevAccount): Promise<void> {
  await signInWithEmailAndPassword(auth, email, password);
}

/** Whether the running app has read everything that belongs to its account. */
export function hasAccountData(): boolean {
  const { profile, entitlement, boats, routes } = useAccountCopyStore.getState().data;
  return [profile, entitlement, boats, routes].every(value => value !== undefined);
}
