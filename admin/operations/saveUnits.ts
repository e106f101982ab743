import type { Unit } from '@domain';

import type { AdminServices, BulkOptions } from './types';

import { getCollection, getReference } from '../../functions/src/records';
import { readPages } from './readPages';
import { splitIntoBatches } from './splitIntoBatches';
import { getUnitId } from './unitIds';

const WRITE_BATCH_SIZE = 500;

export type UnitInput = Pick<Unit, 'label' | 'phone' | 'residentUserIds'>;
export type SavedUnit = Omit<Unit, 'updatedAt'>;

export interface SaveUnitsResult {
  createdCount: number;
  /** Stored units of the site that are not among the inputs. They are kept. */
  omittedCount: number;
  unchangedCount: number;
  /** In the order of the inputs. */
  units: SavedUnit[];
  updatedCount: number;
}

/** Writes only the units that differ, because phones download every unit whose `updatedAt` moves. */
export async function saveUnits(
  services: AdminServices,
  siteId: string,
  inputs: UnitInput[],
  { dryRun = false, onProgress }: BulkOptions = {},
): Promise<SaveUnitsResult> {
  const storedUnits = await readUnits(services, siteId);
  const units = inputs.map((input) => ({ ...input, id: getUnitId(siteId, input.label), siteId }));
  const changedUnits = units.filter((unit) => !isUnchanged(unit, storedUnits.get(unit.id)));
  if (!dryRun) {
    await writeUnits(services, changedUnits, onProgress);
  }
  const createdCount = units.filter((unit) => !storedUnits.has(unit.id)).length;
  return {
    createdCount,
    omittedCount: storedUnits.size - (units.length - createdCount),
    unchangedCount: units.length - changedUnits.length,
    units,
    updatedCount: changedUnits.length - createdCount,
  };
}

async function readUnits({ firestore }: AdminServices, siteId: string): Promise<Map<string, Unit>> {
  const query = getCollection(firestore, 'units').where('siteId', '==', siteId);
  const units = new Map<string, Unit>();
  for await (const page of readPages(query)) {
    page.forEach((unit) => units.set(unit.id, unit));
  }
  return units;
}

function isUnchanged(unit: SavedUnit, storedUnit: undefined | Unit): boolean {
  return (
    unit.label === storedUnit?.label &&
    unit.phone === storedUnit.phone &&
    [...unit.residentUserIds].sort().join() === [...storedUnit.residentUserIds].sort().join()
  );
}

async function writeUnits(
  { firestore }: AdminServices,
  units: SavedUnit[],
  onProgress?: BulkOptions['onProgress'],
): Promise<void> {
  let completedCount = 0;
  for (const batchUnits of splitIntoBatches(units, WRITE_BATCH_SIZE)) {
    // Unlike a batch, a transaction is retried when the result of its commit is unknown.
    await firestore.runTransaction(async (transaction) => {
      for (const unit of batchUnits) {
        // The collection's converter replaces updatedAt with the server timestamp.
        const record = { ...unit, updatedAt: Date.now() };
        transaction.set(getReference(firestore, 'units', unit.id), record);
      }
    });
    completedCount += batchUnits.length;
    onProgress?.('Writing units', completedCount, units.length);
  }
}
