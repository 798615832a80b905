import { z } from 'zod';

import type { Endpoint } from '../api';
import { instantSchema } from '../time';

export const MAX_DISPLAY_NAME_LENGTH = 60;

/** The settings that follow an account from device to device. */
export const userPreferencesSchema = z.object({
  units: z.enum(['metric', 'imperial']),
  prefersNauticalUnits: z.boolean(),
  /** The version of the safety notice that the user acknowledged; empty before the first acknowledgement. */
  safetyAckVersion: z.string().max(32),
});
export type UserPreferences = z.infer<typeof userPreferencesSchema>;

export const displayNameSchema = z.string().trim().max(MAX_DISPLAY_NAME_LENGTH);

export const userProfileSchema = userPreferencesSchema.extend({
  id: z.string(),
  email: z.string(),
  displayName: displayNameSchema.nullable(),
  createdAt: instantSchema,
});
export type UserProfile = z.infer<typeof userProfileSchema>;

/** Creates the caller's profile with the given preferences, or returns the profile that exists. */
export const createUserProfileEndpoint = {
  name: 'createUserProfile',
  requestSchema: userPreferencesSchema,
  responseSchema: z.object({ profile: userProfileSchema }),
} satisfies Endpoint;

export const deleteAccountEndpoint = {
  name: 'deleteAccount',
  requestSchema: z.object({}),
  responseSchema: z.object({}),
} satisfies Endpoint;
