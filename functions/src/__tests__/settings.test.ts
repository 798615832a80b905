import { createSettingReader } from '../settings';

test.each([undefined, '', '  '])('names a required setting whose value is %j as missing', value => {
  expect(() => createSettingReader({ HASH_SECRET: value })('HASH_SECRET')).toThrow(
    'The setting HASH_SECRET is missing',
  );
});

test('names an invalid setting', () => {
  const getSetting = createSettingReader({ WEATHER_BASE_URL: 'weather.example.com' });
  expect(() => getSetting('WEATHER_BASE_URL')).toThrow('The setting WEATHER_BASE_URL is invalid');
});

test('keeps an invalid value out of the error', () => {
  const getSetting = createSettingReader({ HASH_SECRET: 'hunter2' });
  expect(() => getSetting('HASH_SECRET')).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('hunter2') }),
  );
});

test('returns undefined for an empty optional setting', () => {
  expect(createSettingReader({ WEATHER_BASE_URL: '' })('WEATHER_BASE_URL')).toBeUndefined();
});

test('removes the line end that a pasted secret can have', () => {
  const secret = 'x'.repeat(32);
  expect(createSettingReader({ HASH_SECRET: `${secret}\n` })('HASH_SECRET')).toBe(secret);
});
