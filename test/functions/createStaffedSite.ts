import { randomUUID } from 'node:crypto';

import type { VisitEntry } from '@domain';

import { formatPhotoKey } from '@domain';

import { createSiteFixture, waitUntil } from '../support';

/** A site with a guard and a supervisor, and shorthands for that guard's requests. */
export async function createStaffedSite(options: Parameters<typeof createSiteFixture>[0] = {}) {
  const fixture = await createSiteFixture(options);
  const [guard, supervisor] = await Promise.all([
    fixture.addStaff('guard'),
    fixture.addStaff('supervisor'),
  ]);
  const { callAs, site, unit } = fixture;

  return {
    ...fixture,
    createPhotoKey: (owner = guard) =>
      formatPhotoKey({ photoId: randomUUID(), siteId: site.id, userId: owner.id }),
    createWalkInEntry: (fields: Partial<VisitEntry> = {}): VisitEntry => ({
      approval: 'override',
      companions: 0,
      entryAt: Date.now(),
      id: randomUUID(),
      overrideNote: fields.approval === 'host' ? undefined : 'Delivery',
      unitId: unit.id,
      unitLabel: unit.label,
      verifiedOffline: false,
      visitorName: 'Omar Reyes',
      ...fields,
    }),
    /** The problems of the supervisor alert of `visitId`, or undefined when it raised none. */
    getAlertProblems: async (visitId: string) =>
      (await fixture.getRecord('supervisorAlerts', visitId))?.problems,
    guard,
    recordEntry: (entry: VisitEntry) => callAs(guard, 'admitVisit', { entry, mode: 'record' }),
    requestEntry: (entry: VisitEntry) => callAs(guard, 'admitVisit', { entry, mode: 'request' }),
    supervisor,
    /** Waits for the pushes to `user` whose payload names `subjectId`. */
    waitForPushes: (user: { id: string }, subjectId: string) =>
      waitUntil(async () =>
        (await fixture.getPushesTo(user)).filter(({ payload }) =>
          Object.values(payload).includes(subjectId),
        ),
      ),
  };
}
