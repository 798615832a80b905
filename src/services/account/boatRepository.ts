import { type Boat, boatSchema } from '@keelway/domain/boat';
import { FIRESTORE_PATHS, parseDocument, toDocument } from '@keelway/domain/storage';
import { collection, doc, getDocs, writeBatch } from 'firebase/firestore/lite';

import type { AccountDatabase } from './firestoreRequest';

function sortByName(boats: readonly Boat[]): Boat[] {
  return [...boats].sort((first, second) => first.name.localeCompare(second.name));
}

export async function readBoats({ firestore, uid }: AccountDatabase): Promise<Boat[]> {
  const { docs } = await getDocs(collection(firestore, FIRESTORE_PATHS.boats(uid)));
  return sortByName(docs.map(snapshot => parseDocument(boatSchema, snapshot.data())));
}

/**
 * Applies `changeBoats` to the stored boats and writes the difference in one batch. `changeBoats` must return the same
 * object for a boat that it leaves unchanged. Resolves with the new list.
 */
export async function updateBoats(database: AccountDatabase, changeBoats: (boats: Boat[]) => Boat[]): Promise<Boat[]> {
  const storedBoats = await readBoats(database);
  const boats = changeBoats(storedBoats);
  const boatCollection = collection(database.firestore, FIRESTORE_PATHS.boats(database.uid));
  const batch = writeBatch(database.firestore);
  for (const boat of boats.filter(candidate => !storedBoats.includes(candidate))) {
    batch.set(doc(boatCollection, boat.id), toDocument(boat));
  }
  for (const { id } of storedBoats.filter(stored => !boats.some(boat => boat.id === stored.id))) {
    batch.delete(doc(boatCollection, id));
  }
  await batch.commit();
  return sortByName(boats);
}
