import { userPreferencesSchema, userProfileSchema } from '@keelway/domain/account';
import { boatSchema } from '@keelway/domain/boat';
import { entitlementSchema } from '@keelway/domain/entitlement';
import { savedRouteSchema } from '@keelway/domain/savedRoute';
import { z } from 'zod';
import { create } from 'zustand';

import { createPersistedStore } from './persistedStore';

const sessionSchema = z.object({
  /** Null for a guest. It mirrors Firebase Authentication, which may wait for the network before it names its user. */
  account: z.object({ uid: z.string(), email: z.string(), isEmailVerified: z.boolean() }).nullable(),
  /** Units chosen on this device that the profile does not have yet. */
  unsyncedUnits: userPreferencesSchema.pick({ units: true, prefersNauticalUnits: true }).nullable(),
});
type Session = z.infer<typeof sessionSchema>;
export type Account = NonNullable<Session['account']>;

export const useSessionStore = createPersistedStore<Session>({
  name: 'session',
  version: 1,
  schema: sessionSchema,
  initialState: { account: null, unsyncedUnits: null },
});

const accountDataSchema = z.object({
  profile: userProfileSchema,
  entitlement: entitlementSchema.nullable(),
  boats: z.array(boatSchema),
  routes: z.array(savedRouteSchema),
});
export type AccountData = z.infer<typeof accountDataSchema>;
export type AccountDataName = keyof AccountData;

const copiesSchema = z.object({
  data: accountDataSchema.partial(),
  updatedAtMs: z.partialRecord(accountDataSchema.keyof(), z.number()),
});

/**
 * The last data read for the session's account. Unlike the query cache, it is there before the first render, is never
 * evicted and does not expire: weeks offline must not replace the user's boat with a preset.
 */
export const useAccountCopyStore = createPersistedStore<z.infer<typeof copiesSchema>>({
  name: 'accountCopies',
  version: 1,
  schema: copiesSchema,
  initialState: { data: {}, updatedAtMs: {} },
});

export function storeAccountCopy<Name extends AccountDataName>(
  name: Name,
  value: AccountData[Name],
  nowMs: number,
): void {
  useAccountCopyStore.setState(({ data, updatedAtMs }) => ({
    data: { ...data, [name]: value },
    updatedAtMs: { ...updatedAtMs, [name]: nowMs },
  }));
}

/** Screens that use this count as their key lose their state at each sign-out, and keep it at a sign-in. */
export const useSignOutCountStore = create(() => ({ signOutCount: 0 }));

export function endSession(): void {
  useSignOutCountStore.setState(({ signOutCount }) => ({ signOutCount: signOutCount + 1 }));
  useAccountCopyStore.setState(useAccountCopyStore.getInitialState(), true);
  useSessionStore.setState(useSessionStore.getInitialState(), true);
}
