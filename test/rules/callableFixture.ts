import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@domain';

import type { SiteFixture, TestUser } from '../support';
import type { ClientCollectionName } from './clientRecords';
import type { Account } from './identities';

import { createSiteFixture, createTestUser } from '../support';
import { createRecordFixture } from './clientRecords';
import { IDENTITIES, mapIdentities, OTHER_SITE_ID, SITE_ID } from './identities';

export type CallableTargets = Awaited<ReturnType<typeof createTargets>>;

/** Creates two sites, a signed-in user for each identity, and the records that requests name. */
export async function createCallableFixture() {
  const [fixture, otherFixture] = await Promise.all([createSiteFixture(), createSiteFixture()]);
  const siteIds = { [OTHER_SITE_ID]: otherFixture.site.id, [SITE_ID]: fixture.site.id };
  const users = await mapIdentities((name) => {
    const account: Account | null = IDENTITIES[name];
    if (name === 'resident') {
      return fixture.resident;
    }
    return account && createSignedInUser(fixture, { ...account, siteId: siteIds[account.siteId] });
  });
  return { fixture, otherFixture, targets: await createTargets(fixture, users.guard), users };
}

/** Signs in first, so that a disabled user holds a token from before the change. */
async function createSignedInUser(fixture: SiteFixture, account: Account) {
  const { disabled, role, sessionAgeMs, siteId } = account;
  const user = await createTestUser({ displayName: 'Ana Ruiz', role, siteId });
  await fixture.getClientAs(user);
  if (sessionAgeMs) {
    await fixture.ageSession(user, sessionAgeMs);
  }
  if (disabled) {
    await fixture.disableUser(user);
  }
  return user;
}

async function createTargets(fixture: SiteFixture, guard: TestUser) {
  const siteId = fixture.site.id;
  const unitId = fixture.unit.id;

  async function saveRecord(name, fields) {
    const id = randomUUID();
    await fixture.saveRecord(name, { ...fields, id, siteId });
    return id;
  }

  // A receivedAt in the past makes the resend trigger skip its delay.
  function saveClientRecord(name: ClientCollectionName) {
    const receivedAt = Date.now() - HOUR_MS;
    return saveRecord(name, createRecordFixture(name, guard.id, { receivedAt }));
  }

  // A visit on an expired pass raises the supervisor alert that has the same id.
  const visit = await fixture.addVisit(guard, { issuedPass: await fixture.addExpiredPass() });
  return {
    approvalRequestId: await saveRecord('approvalRequests', {
      expiresAt: Date.now() + HOUR_MS,
      guardId: guard.id,
      state: 'pending',
      unitId,
    }),
    guardId: guard.id,
    handoverNoteId: await saveClientRecord('handoverNotes'),
    incidentId: await saveClientRecord('incidents'),
    panicAlertId: await saveClientRecord('panicAlerts'),
    permanentPass: await fixture.addPass({ type: 'permanent' }),
    revocablePassId: (await fixture.addPass()).pass.id,
    siteId,
    unitId,
    visitId: visit.id,
    watchlistEntryId: await saveRecord('watchlistEntries', { kind: 'plate', value: 'ZZ-999' }),
  };
}
