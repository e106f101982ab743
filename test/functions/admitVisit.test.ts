import { HOUR_MS } from '@domain';

import { createVisitEntry, getAdminServices } from '../support';
import { createStaffedSite } from './createStaffedSite';

let gate;

beforeAll(async () => {
  gate = await createStaffedSite();
});

async function getPassVisits({ pass }) {
  return (await gate.getRecords('visits')).filter(({ passId }) => passId === pass.id);
}

describe('a valid pass', () => {
  test('stores the visit of the response', async () => {
    const entry = createVisitEntry(await gate.addPass(), { companions: 2, plate: 'abc 123' });

    const { visits } = await gate.requestEntry(entry);

    expect(visits).toMatchObject([
      { entryGuardId: gate.guard.id, plate: 'ABC123', state: 'inside' },
    ]);
    expect(visits).toStrictEqual([await gate.getRecord('visits', entry.id)]);
  });

  test('stores the entry event of the response', async () => {
    const entry = createVisitEntry(await gate.addPass(), { companions: 2, plate: 'abc 123' });

    const { events } = await gate.requestEntry(entry);

    expect(events).toStrictEqual([await gate.getRecord('accessEvents', `${entry.id}-entry`)]);
  });

  test('indexes the entry event for search', async () => {
    const entry = createVisitEntry(await gate.addPass(), { plate: 'ABC123' });

    await gate.requestEntry(entry);

    const event = await getAdminServices().firestore.doc(`accessEvents/${entry.id}-entry`).get();
    expect(event.get('searchTokens')).toEqual(expect.arrayContaining(['mend', 'c12', 'a101']));
  });

  test('consumes a single-use pass', async () => {
    const issuedPass = await gate.addPass();

    const { pass } = await gate.requestEntry(createVisitEntry(issuedPass));

    const storedPass = await gate.getRecord('passes', pass.id);
    expect(storedPass).toMatchObject({ status: 'used', usesLeft: 0 });
    expect(storedPass).toEqual({ ...pass, updatedAt: expect.any(Number) });
    expect(storedPass.updatedAt).toBeGreaterThan(pass.updatedAt);
  });

  test('takes the visitor and unit from the pass, not from the phone', async () => {
    const fields = { unitId: 'another-unit', unitLabel: 'Z-9', visitorName: 'Another Name' };

    const { visits } = await gate.requestEntry(createVisitEntry(await gate.addPass(), fields));

    expect(visits).toMatchObject([
      { unitId: gate.unit.id, unitLabel: 'A-101', visitorName: 'Laura Mendez' },
    ]);
  });

  test('accepts the short code', async () => {
    const issuedPass = await gate.addPass();

    const result = await gate.requestEntry(
      createVisitEntry(issuedPass, { code: issuedPass.shortCode }),
    );

    expect(result.outcome).toBe('admitted');
  });

  test('stores the plate as lastPlate', async () => {
    const issuedPass = await gate.addPass({ type: 'permanent' });

    await gate.requestEntry(createVisitEntry(issuedPass, { plate: 'XYZ-9' }));

    expect((await gate.getRecord('passes', issuedPass.pass.id)).lastPlate).toBe('XYZ-9');
  });

  test('does not write a permanent pass when nothing changed', async () => {
    const issuedPass = await gate.addPass({ type: 'permanent' });

    await gate.requestEntry(createVisitEntry(issuedPass));

    expect(await gate.getRecord('passes', issuedPass.pass.id)).toEqual(issuedPass.pass);
  });

  test('clamps a future entryAt to receivedAt', async () => {
    const entry = createVisitEntry(await gate.addPass(), { entryAt: Date.now() + HOUR_MS });

    const { visits } = await gate.recordEntry(entry);

    expect(visits[0].entryAt).toBe(visits[0].receivedAt);
  });

  test('closes the earlier open visit as a missed exit', async () => {
    const issuedPass = await gate.addPass({ type: 'permanent' });
    const earlierVisit = await gate.addVisit(gate.guard, { issuedPass });

    const { events } = await gate.requestEntry(createVisitEntry(issuedPass));

    expect(events.map(({ movement }) => movement)).toEqual(['entry', 'exit']);
    expect(await gate.getRecord('visits', earlierVisit.id)).toMatchObject({
      missedExit: true,
      state: 'exited',
    });
  });

  test('closes a late entry as a missed exit when its pass has a later open visit', async () => {
    const issuedPass = await gate.addPass({ type: 'permanent' });
    const laterVisit = await gate.addVisit(gate.guard, { issuedPass });
    const entry = createVisitEntry(issuedPass, { entryAt: laterVisit.entryAt - HOUR_MS });

    const { events } = await gate.recordEntry(entry);

    expect(events.map(({ movement }) => movement)).toEqual(['entry', 'exit']);
    expect(await gate.getRecord('visits', entry.id)).toMatchObject({
      exitAt: laterVisit.entryAt,
      missedExit: true,
    });
    expect((await gate.getRecord('visits', laterVisit.id)).state).toBe('inside');
  });
});

describe('concurrency and replay', () => {
  test('admits one of 20 concurrent requests for a single-use pass', async () => {
    const issuedPass = await gate.addPass();

    const results = await Promise.all(
      Array.from({ length: 20 }, () => gate.requestEntry(createVisitEntry(issuedPass))),
    );

    expect(results.filter(({ problem }) => problem === 'already_used')).toHaveLength(19);
    expect(await getPassVisits(issuedPass)).toHaveLength(1);
  });

  describe('a replayed id', () => {
    let entry, issuedPass, replayResult;

    beforeAll(async () => {
      issuedPass = await gate.addPass();
      entry = createVisitEntry(issuedPass);
      await gate.requestEntry(entry);
      replayResult = await gate.recordEntry(entry);
    });

    test('is admitted', () => {
      expect(replayResult.outcome).toBe('admitted');
    });

    test('stores no second visit', async () => {
      expect(await getPassVisits(issuedPass)).toHaveLength(1);
    });

    test('sends no second push', async () => {
      expect(await gate.waitForPushes(gate.resident, entry.id)).toHaveLength(1);
    });

    test('raises no alert', async () => {
      expect(await gate.getAlertProblems(entry.id)).toBeUndefined();
    });
  });

  test('returns the missed exit again on a replay', async () => {
    const issuedPass = await gate.addPass({ type: 'permanent' });
    await gate.addVisit(gate.guard, { issuedPass });
    const entry = createVisitEntry(issuedPass);
    const { events, visits } = await gate.recordEntry(entry);

    expect(await gate.recordEntry(entry)).toMatchObject({ events, visits });
  });
});

describe('the arrival push', () => {
  test('names the visitor to the residents of the unit', async () => {
    const { entryAt, id } = await gate.addVisit(gate.guard);

    const [{ payload }] = await gate.waitForPushes(gate.resident, id);

    expect(payload).toEqual({
      entryAt,
      kind: 'visitor_arrival',
      unitLabel: 'A-101',
      visitId: id,
      visitorName: 'Laura Mendez',
    });
  });

  test('omits a disabled resident', async () => {
    const formerResident = await gate.addResident();
    const unit = await gate.addUnit('C-1', { residents: [formerResident, gate.resident] });
    await gate.disableUser(formerResident);

    const { id } = await gate.addVisit(gate.guard, { unitId: unit.id });

    expect(await gate.waitForPushes(gate.resident, id)).toMatchObject([
      { userIds: [gate.resident.id] },
    ]);
  });

  test('does not fail the admission when the gateway throws', async () => {
    const resident = await gate.addResident();
    const unit = await gate.addUnit('C-2', { residents: [resident] });
    await gate.failPushesTo(resident, 'throw');
    const entry = createVisitEntry(await gate.addPass({ unitId: unit.id }));

    const result = await gate.requestEntry(entry);

    expect(result.outcome).toBe('admitted');
    expect(await gate.waitForPushes(resident, entry.id)).toMatchObject([{ deliveredUserIds: [] }]);
  });
});
