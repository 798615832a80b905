import { userProfileSchema } from '../../account';
import { boatSchema } from '../../boat';
import { entitlementSchema } from '../../entitlement';
import { decodeRouteContent, savedRouteSchema } from '../../savedRoute';
import { parseDocument } from '..';
// Documents as format version 1 stored them, with the chunk's bytes in base64. Users have these: never regenerate them.
import documents from './fixtures/documents.v1.json';

const chunkBytes = Buffer.from(documents.chunk.bytes, 'base64');

test.each([
  ['user', userProfileSchema, { units: 'metric' }],
  ['entitlement', entitlementSchema, { state: 'active', productTerm: '12m' }],
  ['boat', boatSchema, { name: 'Marlin', airDraftM: 4 }],
  ['route', savedRouteSchema, { name: 'Up the Schwentine', navigability: 'blocked', blockingReason: 'height' }],
])('opens a version 1 %s document', (name, schema, expectedFields) => {
  expect(parseDocument(schema, documents[name])).toMatchObject(expectedFields);
});

test("opens a version 1 route's content", () => {
  const { response } = decodeRouteContent([chunkBytes]);

  expect(response.warnings).toContainEqual(expect.objectContaining({ code: 'CLEARANCE', available: 4.1 }));
});

test('refuses content that is cut short', () => {
  expect(() => decodeRouteContent([chunkBytes.subarray(0, chunkBytes.length / 2)])).toThrow();
});

test('refuses a document of a later format version', () => {
  expect(() => parseDocument(boatSchema, { ...documents.boat, formatVersion: 2 })).toThrow('formatVersion');
});
