import { createUserProfileEndpoint } from '@keelway/domain/account';
import { ApiError } from '@keelway/domain/api';
import type { QueryClient, QueryKey, UseQueryOptions } from '@tanstack/react-query';

import {
  type AccountData,
  type AccountDataName,
  storeAccountCopy,
  useAccountCopyStore,
  useSessionStore,
} from '../../stores/accountStore';
import { useSettingsStore } from '../../stores/settingsStore';
import type { AppServices } from '../AppServices';
import { readBoats } from './boatRepository';
import { type AccountDatabase, runFirestoreRequest } from './firestoreRequest';
import { readEntitlement } from './profileRepository';
import { readSavedRoutes } from './savedRouteRepository';

export const ACCOUNT_QUERY_KEY = ['account'];

const READERS: { [Name in AccountDataName]: (client: AccountClient) => Promise<AccountData[Name]> } = {
  profile: client => client.readOrCreateProfile(),
  entitlement: client => client.runRequest(readEntitlement),
  boats: client => client.runRequest(readBoats),
  routes: client => client.runRequest(readSavedRoutes),
};

/** Reads and writes the data of one account, and keeps the query cache and the device's copy up to date with it. */
export class AccountClient {
  constructor(
    private readonly services: Pick<AppServices, 'backend' | 'clock' | 'connectivity'>,
    private readonly queryClient: QueryClient,
    /** Null for a guest, whose queries are disabled and whose requests fail with ACCOUNT_REQUIRED. */
    private readonly uid: string | null,
  ) {}

  getQueryOptions<Name extends AccountDataName>(name: Name): UseQueryOptions<AccountData[Name]> {
    const copies = useAccountCopyStore.getState();
    return {
      queryKey: this.getQueryKey(name),
      enabled: this.uid !== null,
      initialData: this.isSignedIn() ? (copies.data as AccountData)[name] : undefined,
      initialDataUpdatedAt: copies.updatedAtMs[name],
      queryFn: async ({ signal }) => {
        const value = await READERS[name](this);
        if (!signal.aborted) {
          this.storeCopy(name, value);
        }
        return value;
      },
    };
  }

  /** Records a change that the server has accepted. Data that was never read is read instead. */
  async applyChange<Name extends AccountDataName>(
    name: Name,
    change: (value: AccountData[Name]) => AccountData[Name],
  ): Promise<void> {
    const queryKey = this.getQueryKey(name);
    // A read that began before the change would undo it.
    await this.queryClient.cancelQueries({ queryKey });
    const previousValue = this.queryClient.getQueryData<AccountData[Name]>(queryKey);
    if (previousValue === undefined) {
      await this.queryClient.invalidateQueries({ queryKey });
      return;
    }
    const value = change(previousValue);
    this.queryClient.setQueryData(queryKey, value);
    this.storeCopy(name, value);
  }

  /** Resolves with the uid once the profile exists, without which the rules and the functions refuse the account. */
  async ensureProfile(): Promise<string> {
    if (this.uid === null) {
      throw new ApiError('ACCOUNT_REQUIRED', 'No account is signed in');
    }
    await this.queryClient.ensureQueryData(this.getQueryOptions('profile'));
    return this.uid;
  }

  async runRequest<Result>(sendRequest: (database: AccountDatabase) => Promise<Result>): Promise<Result> {
    const { backend, connectivity } = this.services;
    const { firestore, getIdToken } = backend;
    const uid = await this.ensureProfile();
    return runFirestoreRequest({ connectivity, getIdToken }, () => sendRequest({ firestore, uid }));
  }

  async readOrCreateProfile(): Promise<AccountData['profile']> {
    const { units, prefersNauticalUnits, safetyAckVersion } = useSettingsStore.getState();
    const preferences = { units, prefersNauticalUnits, safetyAckVersion: safetyAckVersion ?? '' };
    return (await this.services.backend.api.call(createUserProfileEndpoint, preferences)).profile;
  }

  private getQueryKey(name: AccountDataName): QueryKey {
    return [...ACCOUNT_QUERY_KEY, this.uid, name];
  }

  private isSignedIn(): boolean {
    return this.uid === useSessionStore.getState().account?.uid;
  }

  /** A response that arrives after its account has signed out is not stored. */
  private storeCopy<Name extends AccountDataName>(name: Name, value: AccountData[Name]): void {
    if (this.isSignedIn()) {
      storeAccountCopy(name, value, this.services.clock.getTimeMs());
    }
  }
}
