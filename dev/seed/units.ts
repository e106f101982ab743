import type { UnitInput } from '../../admin/operations/saveUnits';

export const OCCUPIED_UNIT_LABELS =
  'A-3 A-9 A-12 A-20 A-27 B-8 B-101 B-110 B-204 B-305 C-2 C-7 C-15 C-31 D-4 D-18'.split(' ');

/** Has no resident and no phone, so its host cannot be reached. */
const VACANT_UNIT_LABEL = 'D-22';

/** One resident account belongs to every occupied unit. */
export function createUnitInputs(residentUserId: string): UnitInput[] {
  const occupiedUnits = OCCUPIED_UNIT_LABELS.map((label, index) => ({
    label,
    // 555-0100 to 555-0199 are reserved for fiction.
    phone: `+1202555${String(110 + index).padStart(4, '0')}`,
    residentUserIds: [residentUserId],
  }));
  return [...occupiedUnits, { label: VACANT_UNIT_LABEL, residentUserIds: [] }];
}
