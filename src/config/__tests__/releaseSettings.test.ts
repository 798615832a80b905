import { parseReleaseSettings } from '../releaseSettings';

const VALUES = {
  FIREBASE_API_KEY: 'key',
  FIREBASE_PROJECT_ID: 'project',
  FUNCTIONS_URL: 'https://functions.example.com',
  SENTRY_DSN: 'https://key@sentry.example.com/1',
};

test.each(Object.keys(VALUES))('names %s when it is absent', name => {
  expect(() => parseReleaseSettings({ ...VALUES, [name]: undefined })).toThrow(`The setting ${name} is missing`);
});

test('treats an empty value as missing', () => {
  expect(() => parseReleaseSettings({ ...VALUES, SENTRY_DSN: '' })).toThrow(/^The setting SENTRY_DSN is missing$/);
});

test('refuses a cleartext functions URL', () => {
  expect(() => parseReleaseSettings({ ...VALUES, FUNCTIONS_URL: 'http://functions.example.com' })).toThrow(
    'The setting FUNCTIONS_URL is not an https URL',
  );
});

test('removes a trailing slash from the functions URL', () => {
  const settings = parseReleaseSettings({ ...VALUES, FUNCTIONS_URL: `${VALUES.FUNCTIONS_URL}/` });
  expect(settings.FUNCTIONS_URL).toBe(VALUES.FUNCTIONS_URL);
});
