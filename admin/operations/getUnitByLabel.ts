import type { Unit } from '@domain';

import type { AdminServices } from './types';

import { findRecord, getReference } from '../../functions/src/records';
import { getUnitId } from './unitIds';

export async function getUnitByLabel(
  { firestore }: AdminServices,
  siteId: string,
  label: string,
): Promise<Unit> {
  const unit = await findRecord(getReference(firestore, 'units', getUnitId(siteId, label)));
  if (!unit) {
    throw new Error(`site "${siteId}" has no unit "${label}"; import-units creates units`);
  }
  return unit;
}
