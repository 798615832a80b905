import { z } from 'zod';

const secretSchema = z.string().min(32);
const feedUrlSchema = z.url({ protocol: /^https?$/ }).optional();

/** Every server setting, by its environment variable. docs/deployment.md describes each one. */
const SETTING_SCHEMAS = {
  HASH_SECRET: secretSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  WEATHER_BASE_URL: feedUrlSchema,
  MARINE_BASE_URL: feedUrlSchema,
  WEATHER_API_KEY: z.string().optional(),
  PEGELONLINE_BASE_URL: feedUrlSchema,
  USGS_BASE_URL: feedUrlSchema,
  USGS_API_KEY: z.string().optional(),
  AIS_INGEST_SECRET: secretSchema.optional(),
};

export type SettingName = keyof typeof SETTING_SCHEMAS;
export type SettingValues = Partial<Record<SettingName, string>>;
export type GetSetting = <Name extends SettingName>(name: Name) => z.output<(typeof SETTING_SCHEMAS)[Name]>;

export const SETTING_NAMES = Object.keys(SETTING_SCHEMAS) as SettingName[];

/** The settings that production reads from Secret Manager instead of the deployed .env file. */
export const SECRET_SETTING_NAMES: SettingName[] = ['HASH_SECRET', 'SMTP_URL'];

/**
 * Returns a reader that validates one setting per call; an empty value counts as missing.
 * Call the reader inside handlers only: the Firebase CLI loads the functions without their settings to deploy them.
 */
export function createSettingReader(values: SettingValues): GetSetting {
  return <Name extends SettingName>(name: Name) => {
    const value = values[name]?.trim() || undefined;
    const result = SETTING_SCHEMAS[name].safeParse(value);
    if (!result.success) {
      const cause = value === undefined ? 'missing' : `invalid: ${result.error.issues[0].message}`;
      throw new Error(`The setting ${name} is ${cause}`);
    }
    return result.data as z.output<(typeof SETTING_SCHEMAS)[Name]>;
  };
}
