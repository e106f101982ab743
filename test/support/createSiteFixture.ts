import { randomUUID } from 'node:crypto';

import type { CollectionName, CollectionRecords, PassInput, Role, Site, VisitEntry } from '@domain';

import { DAY_MS, HOUR_MS } from '@domain';

import type { TestUser } from './accounts';

import { createSite } from '../../admin/operations/createSite';
import { saveUnits } from '../../admin/operations/saveUnits';
import { updateSite } from '../../admin/operations/updateSite';
import { updateUser } from '../../admin/operations/updateUser';
import { deleteSiteRecords } from '../../dev/emulators/deleteSiteRecords';
import { DEV_SIGNING_KEY } from '../../dev/functions/signingKey';
import { DEV_LOGINS } from '../../dev/logins';
import { issuePass } from '../../functions/src/operations/issuePass';
import { revokePass } from '../../functions/src/operations/revokePass';
import { findRecord, findRecords, getCollection, getReference } from '../../functions/src/records';
import { ageSession, callAs, createTestUser, getClientAs } from './accounts';
import { getAdminServices } from './adminServices';
import { addFileCleanup } from './cleanup';
import { failPushesTo, getPushesTo } from './pushes';

export type IssuedPass = Awaited<ReturnType<typeof issuePass>>;
export type SiteFixture = Awaited<ReturnType<typeof createSiteFixture>>;

/** Creates a site with one unit and its resident. Everything else is added on demand. */
export async function createSiteFixture(options: Partial<Omit<Site, 'id'>> = {}) {
  const services = getAdminServices();
  const { firestore } = services;
  const [site, resident] = await Promise.all([
    createSite(services, {
      id: randomUUID(),
      name: 'Cedar Park',
      timezone: 'America/Mexico_City',
      ...options,
    }),
    addResident(),
  ]);
  const deleteRecords = () => deleteSiteRecords(firestore, site.id);
  addFileCleanup(deleteRecords);
  const unit = await addUnit('A-101', { residents: [resident] });

  function addResident(displayName = DEV_LOGINS.resident.displayName) {
    return createTestUser({ displayName });
  }

  async function addUnit(label: string, fields: { phone?: string; residents?: TestUser[] } = {}) {
    const residentUserIds = (fields.residents ?? []).map((user) => user.id);
    const { units } = await saveUnits(services, site.id, [
      { label, phone: fields.phone, residentUserIds },
    ]);
    return units[0];
  }

  /** Single-use by default. A temporary pass defaults to a window around the current time. */
  function addPass(input: Partial<PassInput> = {}) {
    const nowMs = Date.now();
    const validityWindow = { validFrom: nowMs - HOUR_MS, validTo: nowMs + DAY_MS };
    return issuePass(
      { firestore, signingKey: DEV_SIGNING_KEY },
      {
        type: 'single',
        unitId: unit.id,
        visitorName: 'Laura Mendez',
        ...(input.type === 'temporary' && validityWindow),
        ...input,
      },
    );
  }

  function addExpiredPass(input: Partial<PassInput> = {}) {
    const validTo = Date.now() - DAY_MS;
    return addPass({ type: 'temporary', validFrom: validTo - DAY_MS, validTo, ...input });
  }

  /** Admits a visitor through `admitVisit`, on a new pass unless `issuedPass` is given. */
  async function addVisit(
    guard: TestUser,
    { issuedPass, ...fields }: Partial<VisitEntry> & { issuedPass?: IssuedPass } = {},
  ) {
    const { unitId = unit.id, visitorName = 'Laura Mendez' } = fields;
    const entry = createVisitEntry(issuedPass ?? (await addPass({ unitId, visitorName })), fields);
    const result = await callAs(guard, 'admitVisit', { entry, mode: 'record' });
    const visit = result.outcome === 'admitted' && result.visits.find(({ id }) => id === entry.id);
    if (!visit) {
      throw new Error(`admitVisit returned no visit ${entry.id}: ${JSON.stringify(result)}`);
    }
    return visit;
  }

  return {
    addExpiredPass,
    addNoSiteUser: () => createTestUser({ displayName: DEV_LOGINS.noSite.displayName }),
    addPass,
    addResident,
    addStaff: (role: Role = 'guard', displayName = DEV_LOGINS[role].displayName) =>
      createTestUser({ displayName, role, siteId: site.id }),
    addUnit,
    addVisit,
    ageSession,
    callAs,
    deleteRecords,
    disableUser: (user: TestUser) => updateUser(services, user.id, { disabled: true }),
    failPushesTo,
    getClientAs,
    getPushesTo,
    getRecord: <Name extends CollectionName>(name: Name, id: string) =>
      findRecord(getReference(firestore, name, id)),
    /** Returns the records of this site, in no particular order. */
    getRecords: <Name extends CollectionName>(name: Name) =>
      findRecords(getCollection(firestore, name).where('siteId', '==', site.id)),
    resident,
    revokePass: (passId: string) => revokePass({ firestore }, passId),
    /** Writes `record` with the Admin SDK, which bypasses the rules but runs the triggers. */
    saveRecord: <Name extends Exclude<CollectionName, 'passCodes'>>(
      name: Name,
      record: CollectionRecords[Name],
    ) => getReference(firestore, name, record.id).set(record),
    site,
    unit,
    updateSite: (changes: Partial<Omit<Site, 'id'>>) => updateSite(services, site.id, changes),
  };
}

/** Builds the entry that the app sends when a guard admits the holder of a pass. */
export function createVisitEntry(
  { pass, qrText }: IssuedPass,
  fields: Partial<VisitEntry> = {},
): VisitEntry {
  return {
    approval: 'pass',
    code: qrText,
    companions: 0,
    entryAt: Date.now(),
    id: randomUUID(),
    passId: pass.id,
    unitId: pass.unitId,
    unitLabel: pass.unitLabel,
    verifiedOffline: false,
    visitorName: pass.visitorName,
    ...fields,
  };
}
