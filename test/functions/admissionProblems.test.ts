import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@domain';

import { callAs, createSiteFixture, createVisitEntry } from '../support';
import { createStaffedSite } from './createStaffedSite';

let gate;
let otherSite;

beforeAll(async () => {
  [gate, otherSite] = await Promise.all([createStaffedSite(), createSiteFixture()]);
  const watchlistEntry = { id: randomUUID(), kind: 'plate', reason: 'Theft', value: 'BAD-123' };
  await callAs(gate.supervisor, 'addWatchlistEntry', watchlistEntry);
});

async function addUsedPass() {
  const issuedPass = await gate.addPass();
  await gate.addVisit(gate.guard, { issuedPass });
  return issuedPass;
}

async function addRevokedPass() {
  const issuedPass = await gate.addPass();
  return { ...issuedPass, pass: await gate.revokePass(issuedPass.pass.id) };
}

describe.each([
  ['a used pass', 'already_used', async () => createVisitEntry(await addUsedPass())],
  ['a revoked pass', 'revoked', async () => createVisitEntry(await addRevokedPass())],
  ['an expired pass', 'expired', async () => createVisitEntry(await gate.addExpiredPass())],
  [
    'a foreign pass',
    'wrong_site',
    async () => createVisitEntry(await otherSite.addPass(), { unitId: gate.unit.id }),
  ],
  [
    'the code of another pass',
    'invalid_code',
    async () => createVisitEntry(await gate.addPass(), { code: (await gate.addPass()).qrText }),
  ],
  ['an unknown expected pass', 'invalid_code', () => gate.createWalkInEntry({ passId: 'unknown' })],
  [
    'a used expected pass',
    'already_used',
    async () => gate.createWalkInEntry({ passId: (await addUsedPass()).pass.id }),
  ],
  [
    'a pass that requires a photo',
    'photo_missing',
    async () => createVisitEntry(await gate.addPass({ requirePhoto: true })),
  ],
  [
    'the photoKey of another user',
    'photo_missing',
    () => gate.createWalkInEntry({ photoKey: gate.createPhotoKey(gate.supervisor) }),
  ],
  ['a watchlisted plate', 'watchlist_match', () => gate.createWalkInEntry({ plate: 'bad 123' })],
])('%s', (_, problem, createEntry) => {
  test(`is rejected as ${problem} in request mode, and stores no visit`, async () => {
    const entry = await createEntry();

    expect(await gate.requestEntry(entry)).toMatchObject({ outcome: 'rejected', problem });
    expect(await gate.getRecord('visits', entry.id)).toBeUndefined();
  });

  test(`is stored with a ${problem} alert in record mode`, async () => {
    const entry = await createEntry();

    await gate.recordEntry(entry);

    expect(await gate.getRecord('visits', entry.id)).toMatchObject({ state: 'inside' });
    expect(await gate.getAlertProblems(entry.id)).toEqual([problem]);
  });
});

describe('record mode', () => {
  test('raises no alert for a pass that was revoked after entryAt', async () => {
    const issuedPass = await addRevokedPass();
    const entry = createVisitEntry(issuedPass, { entryAt: issuedPass.pass.revokedAt - 1 });

    const { pass } = await gate.recordEntry(entry);

    expect(pass.status).toBe('revoked');
    expect(await gate.getAlertProblems(entry.id)).toBeUndefined();
  });

  test('raises no alert for a pass that expired after entryAt', async () => {
    const issuedPass = await gate.addExpiredPass();
    const entry = createVisitEntry(issuedPass, { entryAt: issuedPass.pass.validTo });

    await gate.recordEntry(entry);

    expect(await gate.getAlertProblems(entry.id)).toBeUndefined();
  });

  test('raises an alert for a second use whose entryAt precedes the first', async () => {
    const entry = createVisitEntry(await addUsedPass(), { entryAt: Date.now() - HOUR_MS });

    await gate.recordEntry(entry);

    expect(await gate.getAlertProblems(entry.id)).toEqual(['already_used']);
  });

  describe('with several problems and a replay', () => {
    let entry;

    beforeAll(async () => {
      entry = createVisitEntry(await gate.addExpiredPass({ requirePhoto: true }));
      await gate.recordEntry(entry);
      await gate.recordEntry(entry);
    });

    test('lists the problems in one alert', async () => {
      expect(await gate.getAlertProblems(entry.id)).toEqual(['expired', 'photo_missing']);
    });

    test('sends one push', async () => {
      expect(await gate.waitForPushes(gate.supervisor, entry.id)).toHaveLength(1);
    });
  });

  test('stores a visit to an unknown unit under the label from the phone', async () => {
    const entry = gate.createWalkInEntry({ unitId: 'unknown', unitLabel: 'Z-9' });

    await gate.recordEntry(entry);

    expect(await gate.getRecord('visits', entry.id)).toMatchObject({ unitLabel: 'Z-9' });
  });

  test('neither returns nor consumes the pass of another site', async () => {
    const { pass } = await otherSite.addPass();

    const result = await gate.recordEntry(gate.createWalkInEntry({ passId: pass.id }));

    expect(result.pass).toBeUndefined();
    expect(await otherSite.getRecord('passes', pass.id)).toEqual(pass);
  });
});

describe('request mode', () => {
  test('checks the window at the server time, not at entryAt', async () => {
    const issuedPass = await gate.addExpiredPass();

    const result = await gate.requestEntry(
      createVisitEntry(issuedPass, { entryAt: issuedPass.pass.validTo }),
    );

    expect(result.problem).toBe('expired');
  });

  test('refuses the unit of another site', async () => {
    const entry = gate.createWalkInEntry({ unitId: otherSite.unit.id });

    await expect(gate.requestEntry(entry)).rejects.toMatchObject({ code: 'functions/not-found' });
  });

  test('admits a watchlist match with a note, and raises an alert', async () => {
    const entry = gate.createWalkInEntry({ plate: 'BAD123', watchlistNote: 'Police escort' });

    await gate.requestEntry(entry);

    expect(await gate.getRecord('supervisorAlerts', entry.id)).toMatchObject({
      note: 'Police escort',
      problems: ['watchlist_match'],
    });
  });

  test('consumes the single-use pass of an expected visitor without a code', async () => {
    const { pass } = await gate.addPass();

    await gate.requestEntry(gate.createWalkInEntry({ passId: pass.id }));

    expect((await gate.getRecord('passes', pass.id)).status).toBe('used');
  });

  test('admits only with a photo when the site requires one', async () => {
    const { createPhotoKey, createWalkInEntry, requestEntry } = await createStaffedSite({
      photoRequired: true,
    });

    const withoutPhoto = await requestEntry(createWalkInEntry());
    const withPhoto = await requestEntry(createWalkInEntry({ photoKey: createPhotoKey() }));

    expect([withoutPhoto.problem, withPhoto.outcome]).toEqual(['photo_missing', 'admitted']);
  });
});
