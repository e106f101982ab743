import type { SaveUnitsResult } from './saveUnits';
import type { AdminServices, BulkOptions } from './types';

import { getSite } from './getSite';
import { resolveResidents } from './resolveResidents';
import { saveUnits } from './saveUnits';

export interface UnitRow {
  label: string;
  phone?: string;
  /** Distinct and lowercase. */
  residentEmails: string[];
}

export interface ImportUnitsResult extends SaveUnitsResult {
  newResidentEmails: string[];
}

/** Each step is idempotent, so running an interrupted import again completes it. */
export async function importUnits(
  services: AdminServices,
  siteId: string,
  rows: UnitRow[],
  options: BulkOptions,
): Promise<ImportUnitsResult> {
  await getSite(services, siteId);
  const emails = [...new Set(rows.flatMap((row) => row.residentEmails))];
  const residents = await resolveResidents(services, emails, options);
  const userIdsByEmail = new Map(residents.map(({ email, user }) => [email, user.id]));
  const inputs = rows.map(({ label, phone, residentEmails }) => ({
    label,
    phone,
    residentUserIds: residentEmails.flatMap((email) => userIdsByEmail.get(email) ?? []),
  }));
  return {
    ...(await saveUnits(services, siteId, inputs, options)),
    newResidentEmails: residents.filter(({ isNew }) => isNew).map(({ email }) => email),
  };
}
