import { activateBoat, findActiveBoat, removeBoat, upsertBoat } from '..';

const createBoat = (id, isActive, updatedAt = '2027-01-01T00:00:00.000Z') => ({ id, isActive, updatedAt });
const getActiveIds = boats => boats.filter(boat => boat.isActive).map(boat => boat.id);
const BOATS = [createBoat('first', true), createBoat('second', false)];

test('saving an active boat deactivates the others', () => {
  expect(getActiveIds(upsertBoat(BOATS, createBoat('third', true)))).toEqual(['third']);
});

test('saving an inactive boat leaves the active one', () => {
  expect(getActiveIds(upsertBoat(BOATS, createBoat('third', false)))).toEqual(['first']);
});

test('activating null leaves no boat active', () => {
  expect(findActiveBoat(activateBoat(BOATS, null))).toBeNull();
});

test('removing the active boat activates the next', () => {
  expect(getActiveIds(removeBoat(BOATS, 'first'))).toEqual(['second']);
});

test('of two active boats, the later change wins', () => {
  expect(findActiveBoat([...BOATS, createBoat('later', true, '2027-02-01T00:00:00.000Z')]).id).toBe('later');
});
