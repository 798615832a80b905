import { z } from 'zod';

const textSchema = z.string({ error: 'missing' }).trim().min(1, { error: 'missing', abort: true });
const httpsUrlSchema = textSchema.pipe(z.url({ protocol: /^https$/, error: 'not an https URL' }));

/** The settings in .env that a release build's JavaScript reads. docs/phone.md describes each one. */
const releaseSettingsSchema = z.object({
  FIREBASE_API_KEY: textSchema,
  FIREBASE_PROJECT_ID: textSchema,
  FUNCTIONS_URL: httpsUrlSchema.transform(url => url.replace(/\/+$/, '')),
  SENTRY_DSN: httpsUrlSchema,
});
type ReleaseSettings = z.output<typeof releaseSettingsSchema>;

/** Throws an error that names every missing or invalid setting. */
export function parseReleaseSettings(values: Record<string, string | undefined>): ReleaseSettings {
  const result = releaseSettingsSchema.safeParse(values);
  if (!result.success) {
    const messages = result.error.issues.map(issue => `The setting ${issue.path.join('.')} is ${issue.message}`);
    throw new Error(messages.join('\n'));
  }
  return result.data;
}
