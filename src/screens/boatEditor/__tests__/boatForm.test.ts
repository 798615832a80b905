import { PRESET_BOATS } from '@keelway/domain/boat';

import { createFormSchema, createFormValues, formatFieldRange } from '../boatForm';

const METRIC = { units: 'metric', prefersNauticalUnits: false, decimalSeparator: '.' };
const IMPERIAL = { ...METRIC, units: 'imperial' };
const GERMAN_NAUTICAL = { ...METRIC, prefersNauticalUnits: true, decimalSeparator: ',' };
const BOAT = { ...PRESET_BOATS.motor, name: 'Marlin', isActive: true, lengthM: 60, airDraftM: 2.4384, draftM: 1.1 };

function submit(changes, format = METRIC) {
  return createFormSchema(BOAT, format).safeParse({ ...createFormValues(BOAT, format), ...changes });
}

test.each([METRIC, IMPERIAL, GERMAN_NAUTICAL])('opening and saving a boat in %j changes nothing', format => {
  expect(submit({}, format).data).toEqual(BOAT);
});

test('shows dimensions rounded up, with the decimal separator of the language', () => {
  expect(createFormValues(BOAT, GERMAN_NAUTICAL)).toMatchObject({ airDraftM: '2,44', draftM: '1,1', cruiseKmh: '5,4' });
});

test.each([
  ['1,25', 1.25],
  [' 1.25 ', 1.25],
  [',5', 0.5],
  ['2.', 2],
  ['5', 5],
])('reads the draft %j as %d m', (text, expectedDraftM) => {
  expect(submit({ draftM: text }).data.draftM).toBe(expectedDraftM);
});

test.each(['', '0', '-1', '5.01', '1,2,3', '1e0', '0x2', '1 m', "4'6"])('refuses the draft %j', text => {
  expect(submit({ draftM: text }).error.issues[0].path).toEqual(['draftM']);
});

test('stores feet and mph as metres and km/h', () => {
  expect(submit({ airDraftM: '10', cruiseKmh: '5' }, IMPERIAL).data).toMatchObject({
    airDraftM: 3.048,
    cruiseKmh: 8.0468,
  });
});

test.each(['lengthM', 'draftM', 'airDraftM', 'cruiseKmh'])(
  'accepts the imperial maximum that it names for %s',
  field => {
    expect(submit({ [field]: formatFieldRange(field, IMPERIAL).max }, IMPERIAL).success).toBe(true);
  },
);
