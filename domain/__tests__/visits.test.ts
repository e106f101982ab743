import { HOUR_MS } from '../limits';
import {
  applyExit,
  closeMissedVisits,
  createEntryEvent,
  createExitEvent,
  createVisit,
  isOverstay,
} from '../visits';
import {
  createPassFixture,
  createSiteFixture,
  createVisitFixture,
  GUARD,
  NOW_MS,
} from './fixtures';

const EXIT = { exitAt: NOW_MS + HOUR_MS, id: 'exit-1', note: 'On foot', visitId: 'visit-1' };

describe('createVisit', () => {
  const entry = { approval: 'pass', entryAt: NOW_MS, id: 'visit-1', visitorName: 'Marta Gil' };

  it('opens the visit under the guard and the site of the guard', () => {
    expect(createVisit(entry, GUARD)).toEqual({
      ...entry,
      entryGuardId: GUARD.userId,
      entryGuardName: GUARD.displayName,
      siteId: GUARD.siteId,
      state: 'inside',
    });
  });

  it('copies the type and validTo of the pass', () => {
    const pass = createPassFixture({ type: 'temporary', validTo: NOW_MS + HOUR_MS });

    expect(createVisit(entry, GUARD, pass)).toMatchObject({
      passType: 'temporary',
      validTo: pass.validTo,
    });
  });

  it.each(['approvalRequestId', 'code'])('omits %s', (field) => {
    expect(createVisit({ ...entry, [field]: 'value' }, GUARD)).not.toHaveProperty(field);
  });
});

describe('applyExit', () => {
  it('closes the visit under the guard', () => {
    expect(applyExit(createVisitFixture(), EXIT, GUARD)).toMatchObject({
      exitAt: EXIT.exitAt,
      exitGuardId: GUARD.userId,
      exitGuardName: GUARD.displayName,
      exitId: EXIT.id,
      exitNote: EXIT.note,
      state: 'exited',
    });
  });

  it('clamps exitAt to entryAt', () => {
    const exit = { ...EXIT, exitAt: NOW_MS - HOUR_MS };

    expect(applyExit(createVisitFixture(), exit, GUARD).exitAt).toBe(NOW_MS);
  });
});

describe('closeMissedVisits', () => {
  const newVisit = createVisitFixture({ entryAt: NOW_MS + HOUR_MS, id: 'visit-2' });

  it('closes an earlier open visit on the same pass at the new entryAt', () => {
    expect(closeMissedVisits([createVisitFixture()], newVisit, GUARD)).toMatchObject([
      { exitAt: newVisit.entryAt, id: 'visit-1', missedExit: true, state: 'exited' },
    ]);
  });

  it.each([
    ['a visit on another pass', { passId: 'pass-2' }],
    ['an exited visit', { state: 'exited' }],
    ['the new visit itself', { id: 'visit-2' }],
    ['a later visit', { entryAt: newVisit.entryAt + 1 }],
  ])('does not close %s', (_, fields) => {
    expect(closeMissedVisits([createVisitFixture(fields)], newVisit, GUARD)).toEqual([]);
  });

  it.each([
    ['on a single-use pass', { passType: 'single' }],
    ['without a pass', { passId: undefined, passType: undefined }],
  ])('closes nothing for visits %s', (_, fields) => {
    const visits = [createVisitFixture(fields)];

    expect(closeMissedVisits(visits, { ...newVisit, ...fields }, GUARD)).toEqual([]);
  });
});

describe('createEntryEvent', () => {
  it('describes the entry under an id derived from the visit id', () => {
    const visit = createVisitFixture({ overrideNote: 'Delivery', plate: 'ABC-123' });

    expect(createEntryEvent(visit)).toMatchObject({
      at: visit.entryAt,
      guardId: visit.entryGuardId,
      id: 'visit-1-entry',
      movement: 'entry',
      note: 'Delivery',
      plate: 'ABC-123',
      visitId: 'visit-1',
    });
  });
});

describe('createExitEvent', () => {
  it('describes the exit under an id derived from the visit id', () => {
    expect(createExitEvent(applyExit(createVisitFixture(), EXIT, GUARD))).toMatchObject({
      at: EXIT.exitAt,
      guardId: GUARD.userId,
      id: 'visit-1-exit',
      movement: 'exit',
      note: EXIT.note,
      visitId: 'visit-1',
    });
  });

  it('throws for an open visit', () => {
    expect(() => createExitEvent(createVisitFixture())).toThrow('visit visit-1 must have exitAt');
  });
});

describe.each([
  ['the default limit', {}, {}, 12],
  ['maxVisitHours of the site', {}, { maxVisitHours: 2 }, 2],
  ['a validTo before the limit', { validTo: NOW_MS + HOUR_MS }, {}, 1],
  ['the limit before validTo', { validTo: NOW_MS + 48 * HOUR_MS }, {}, 12],
])('isOverstay with %s', (_, visitFields, siteFields, allowedHours) => {
  const visit = createVisitFixture(visitFields);
  const site = createSiteFixture(siteFields);
  const deadlineMs = NOW_MS + allowedHours * HOUR_MS;

  it('is false at the deadline', () => {
    expect(isOverstay(visit, site, deadlineMs)).toBe(false);
  });

  it('is true 1 ms after the deadline', () => {
    expect(isOverstay(visit, site, deadlineMs + 1)).toBe(true);
  });
});
