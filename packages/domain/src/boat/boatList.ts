import type { Boat } from './boat';

/** Returns the boat to plan with. Should two devices each have activated one, the later change wins. */
export function findActiveBoat(boats: readonly Boat[]): Boat | null {
  const activeBoats = boats.filter(boat => boat.isActive);
  return activeBoats.sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt))[0] ?? null;
}

/** Makes `boatId` the only active boat; null leaves none active. Unchanged boats keep their identity. */
export function activateBoat(boats: readonly Boat[], boatId: string | null): Boat[] {
  return boats.map(boat => (boat.isActive === (boat.id === boatId) ? boat : { ...boat, isActive: !boat.isActive }));
}

/** Adds `boat`, or replaces the boat with its id. */
export function upsertBoat(boats: readonly Boat[], boat: Boat): Boat[] {
  const allBoats = [...boats.filter(({ id }) => id !== boat.id), boat];
  return boat.isActive ? activateBoat(allBoats, boat.id) : allBoats;
}

/** Removes a boat. When it was the active one, the first remaining boat takes over. */
export function removeBoat(boats: readonly Boat[], boatId: string): Boat[] {
  const remainingBoats = boats.filter(({ id }) => id !== boatId);
  return findActiveBoat(boats)?.id === boatId
    ? activateBoat(remainingBoats, remainingBoats[0]?.id ?? null)
    : remainingBoats;
}
