import { selectPass, selectPassCount, selectPassesSyncedAt } from '@/store';
import { DAY_MS, MINUTE_MS, toDocumentData } from '@domain';

import { startGate } from '../app/gate/scanDriver';
import { addTestCleanup, createSiteFixture, getAdminServices, waitUntil } from '../support';
import { createPassRecord } from '../support/records';

async function startSyncedPhone(fixture) {
  return startGate(await fixture.addStaff());
}

/** Stores passes with the given `updatedAt`, which the server's own writes would replace. */
async function storePasses({ site }, fieldsList) {
  const { firestore } = getAdminServices();
  const passes = fieldsList.map((fields) => createPassRecord({ ...fields, siteId: site.id }));
  const batch = firestore.batch();
  passes.forEach((pass) => batch.set(firestore.doc(`passes/${pass.id}`), toDocumentData(pass)));
  await batch.commit();
  return passes;
}

test('the first download has every page of passes that share one updatedAt', async () => {
  const fixture = await createSiteFixture();
  addTestCleanup(fixture.deleteRecords);
  await storePasses(fixture, Array(1001).fill({ updatedAt: Date.now() - DAY_MS }));

  const { runtime } = await startSyncedPhone(fixture);

  expect(selectPassCount(runtime.store.getState())).toBe(1001);
});

test('a pass older than 7 days is downloaded only while it is active', async () => {
  const fixture = await createSiteFixture();
  const updatedAt = Date.now() - 8 * DAY_MS;
  const passes = await storePasses(fixture, [{ updatedAt }, { status: 'used', updatedAt }]);

  const { runtime } = await startSyncedPhone(fixture);

  expect(passes.map(({ id }) => selectPass(runtime.store.getState(), id)?.status)).toEqual([
    'active',
    undefined,
  ]);
});

test('a revocation reaches the cache without a refresh', async () => {
  const fixture = await createSiteFixture();
  const { pass } = await fixture.addPass();
  const { runtime } = await startSyncedPhone(fixture);

  await fixture.revokePass(pass.id);

  await waitUntil(() =>
    expect(selectPass(runtime.store.getState(), pass.id).status).toBe('revoked'),
  );
});

test('a revocation during an outage reaches the cache on reconnection', async () => {
  const fixture = await createSiteFixture();
  const { pass } = await fixture.addPass();
  const { phone, runtime } = await startSyncedPhone(fixture);
  phone.goOffline();
  await fixture.revokePass(pass.id);

  phone.goOnline();

  await waitUntil(() =>
    expect(selectPass(runtime.store.getState(), pass.id).status).toBe('revoked'),
  );
});

test('the cache keeps its passes when a sync is attempted offline', async () => {
  const fixture = await createSiteFixture();
  await fixture.addPass();
  const { phone, runtime } = await startSyncedPhone(fixture);
  phone.goOffline();

  await runtime.syncNow();

  expect(selectPassCount(runtime.store.getState())).toBe(1);
});

test('the cached passes are refreshed every 5 min', async () => {
  const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
  addTestCleanup(() => setIntervalSpy.mockRestore());
  const { runtime } = await startSyncedPhone(await createSiteFixture());
  const getSyncedAt = () => selectPassesSyncedAt(runtime.store.getState());
  const firstSyncedAt = getSyncedAt();
  const [refreshDownloads] = setIntervalSpy.mock.calls.findLast(
    ([, delayMs]) => delayMs === 5 * MINUTE_MS,
  );

  refreshDownloads();

  await waitUntil(() => expect(getSyncedAt()).toBeGreaterThan(firstSyncedAt));
});
