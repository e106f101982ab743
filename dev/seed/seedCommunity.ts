import { randomUUID } from 'node:crypto';

import type { Role, StaffMember } from '@domain';

import type { AdminServices } from '../../admin/operations/types';
import type { Community, SeedContext, SeededLogin } from './types';

import { createSite } from '../../admin/operations/createSite';
import { saveUnits } from '../../admin/operations/saveUnits';
import { seedAccounts } from './seedAccounts';
import { seedActivity } from './seedActivity';
import { createInvalidCodes, seedPasses } from './seedPasses';
import { createUnitInputs } from './units';

export interface SeedOptions {
  /** Omits visits, events, incidents, alerts and the watchlist; `passes.used` is then unused. */
  isEmpty?: boolean;
  /** Adds a random suffix to the site id and the emails, so that communities can coexist. */
  isUnique?: boolean;
  photoRequired?: boolean;
}

const SEEDED_LOCAL_HOUR = 15;

/** Returns a timezone in which `nowMs` is mid-afternoon, so that today has past events. */
function getAfternoonTimezone(nowMs: number): string {
  // Etc/GMT zones count hours west of Greenwich; this keeps them within -12 to +11.
  const westHours = ((new Date(nowMs).getUTCHours() - SEEDED_LOCAL_HOUR + 36) % 24) - 12;
  return `Etc/GMT${westHours < 0 ? '' : '+'}${westHours}`;
}

/** Creates the sample community Los Robles, with the accounts of DEV_LOGINS. */
export async function seedCommunity(
  services: AdminServices,
  { isEmpty = false, isUnique = false, photoRequired = false }: SeedOptions = {},
): Promise<Community> {
  const nowMs = Date.now();
  const suffix = isUnique ? `-${randomUUID().slice(0, 6)}` : '';
  const siteId = `los-robles${suffix}`;
  const site = await createSite(services, {
    emergencyPhone: '+12025550100',
    id: siteId,
    name: 'Los Robles',
    photoRequired,
    timezone: getAfternoonTimezone(nowMs),
  });
  const logins = await seedAccounts(services, siteId, suffix);
  await saveUnits(services, siteId, createUnitInputs(logins.resident.userId));

  function toStaffMember({ displayName, userId }: SeededLogin, role: Role): StaffMember {
    return { displayName, role, siteId, userId };
  }
  const context: SeedContext = {
    nowMs,
    siteId,
    staff: {
      guard: toStaffMember(logins.guard, 'guard'),
      secondGuard: toStaffMember(logins.secondGuard, 'guard'),
      supervisor: toStaffMember(logins.supervisor, 'supervisor'),
    },
  };
  const { passes, records } = await seedPasses(services.firestore, context);
  if (!isEmpty) {
    await seedActivity(services.firestore, context, records);
  }
  return { invalidCodes: createInvalidCodes(records.single), logins, passes, site };
}
