import { createI18n } from '../../i18n';
import { createFeedFormat } from '../feedFormat';
import { createQuantityFormat } from '../quantityFormat';

function createFormat(units: 'metric' | 'imperial') {
  const { t } = createI18n(['en']);
  const preferences = { units, prefersNauticalUnits: false };
  return createFeedFormat(t, createQuantityFormat(t, 'en', preferences), preferences);
}

test('imperial temperatures are in Fahrenheit', () => {
  expect(createFormat('imperial').formatTemperature(20)).toBe('68°');
});

test('a temperature just below zero has no minus sign', () => {
  expect(createFormat('metric').formatTemperature(-0.3)).toBe('0°');
});

test('an imperial water level keeps the hundredths of a foot that the gauge reported', () => {
  expect(createFormat('imperial').formatWaterLevel(11.9)).toMatchObject({ value: '0.39', unit: 'ft' });
});

test('a level below the gauge zero is negative', () => {
  expect(createFormat('metric').formatWaterLevel(-6)).toMatchObject({ value: '-6', unit: 'cm' });
});
