import { FieldValue } from 'firebase-admin/firestore';

import type { Unit } from '@domain';

import { fromDocumentData, toDocumentData } from '@domain';

import type { AdminServices, ProgressHandler } from './types';

import { readPages } from './readPages';
import { splitIntoBatches } from './splitIntoBatches';
import { getUnitId } from './unitIds';

const WRITE_BATCH_SIZE = 500;

export type UnitInput = Pick<Unit, 'label' | 'phone' | 'residentUserIds'>;
export type SavedUnit = Omit<Unit, 'updatedAt'>;

export interface SaveUnitsOptions {
  /** Computes the result and writes nothing. */
  dryRun?: boolean;
  onProgress?: ProgressHandler;
}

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
  { dryRun = false, onProgress }: SaveUnitsOptions = {},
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
  const query = firestore.collection('units').where('siteId', '==', siteId);
  const units = new Map<string, Unit>();
  for await (const page of readPages(query)) {
    page.forEach((document) => units.set(document.id, fromDocumentData<Unit>(document.data())));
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
  onProgress?: ProgressHandler,
): Promise<void> {
  let completedCount = 0;
  for (const batchUnits of splitIntoBatches(units, WRITE_BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const unit of batchUnits) {
      const data = { ...toDocumentData(unit), updatedAt: FieldValue.serverTimestamp() };
      batch.set(firestore.collection('units').doc(unit.id), data);
    }
    await batch.commit();
    completedCount += batchUnits.length;
    onProgress?.(completedCount, units.length);
  }
}
