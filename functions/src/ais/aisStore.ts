import { type AisTarget, aisTargetSchema } from '@keelway/domain/ais';
import { parseDocument, toDocument } from '@keelway/domain/storage';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { getCellId, mergeTargets } from './aisCells';

const AIS_CELLS_COLLECTION = 'aisCells';
/** A target takes up to about 150 bytes, and a document holds 1 MiB. The oldest reports are dropped first. */
const MAX_CELL_TARGET_COUNT = 5000;

const cellSchema = z.object({ targets: z.array(aisTargetSchema) });

function parseTargets(snapshot: DocumentSnapshot): AisTarget[] {
  return snapshot.exists ? parseDocument(cellSchema, snapshot.data()).targets : [];
}

export async function readCellTargets(firestore: Firestore, cellId: string): Promise<AisTarget[]> {
  return parseTargets(await firestore.collection(AIS_CELLS_COLLECTION).doc(cellId).get());
}

/** Merges `targets` into their cells, with one transaction for each cell. */
export async function storeTargets(firestore: Firestore, targets: readonly AisTarget[], nowMs: number): Promise<void> {
  const targetsByCell = new Map<string, AisTarget[]>();
  for (const target of targets) {
    const cellTargets = targetsByCell.get(getCellId(target)) ?? [];
    cellTargets.push(target);
    targetsByCell.set(getCellId(target), cellTargets);
  }

  await Promise.all(
    [...targetsByCell].map(([cellId, cellTargets]) =>
      firestore.runTransaction(async transaction => {
        const reference = firestore.collection(AIS_CELLS_COLLECTION).doc(cellId);
        const merged = mergeTargets([...parseTargets(await transaction.get(reference)), ...cellTargets], nowMs);
        transaction.set(reference, toDocument({ targets: merged.slice(0, MAX_CELL_TARGET_COUNT) }));
      }),
    ),
  );
}
