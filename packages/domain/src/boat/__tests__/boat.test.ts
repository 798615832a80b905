import { boatProfileSchema, PRESET_BOATS } from '..';

test.each(Object.values(PRESET_BOATS))('the $type preset is a valid boat', preset => {
  expect(boatProfileSchema.safeParse(preset).success).toBe(true);
});

test.each([
  ['lengthM', 0],
  ['lengthM', 60.01],
  ['beamM', 0],
  ['draftM', 0],
  ['draftM', 5.01],
  ['airDraftM', -1],
  ['airDraftM', 30.01],
  ['cruiseKmh', 0.9],
  ['cruiseKmh', 60.1],
])('%s = %d is refused', (field, value) => {
  const result = boatProfileSchema.safeParse({ ...PRESET_BOATS.motor, [field]: value });
  expect(result.error?.issues.map(issue => issue.path)).toEqual([[field]]);
});
