import { disableNetwork } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import { fetchPage, reconnectListeners } from '@/data/services/queries';
import { defineChangesQuery } from '@/data/services/queryDefinitions';
import { selectSessionUser, selectSyncState } from '@/store';
import { recordDenial } from '@/sync/records/recordDenial';
import { signIn } from '@/sync/session/signIn';
import { HOUR_MS, MAX_NAME_LENGTH } from '@domain';

import { updateUser } from '../../admin/operations/updateUser';
import { startGate } from '../app/gate/scanDriver';
import { createIncident } from '../functions/records';
import { createSiteFixture, getAdminServices, waitUntil } from '../support';

let fixture, guard, phone, runtime;

beforeEach(async () => {
  fixture = await createSiteFixture();
  guard = await fixture.addStaff();
  ({ phone, runtime } = await startGate(guard));
});

function recordInvalidCode() {
  const denial = { id: randomUUID(), reason: 'invalid_code', unitLabel: '', visitorName: '' };
  return recordDenial(runtime, denial);
}

test('a page request succeeds across a reconnection', async () => {
  const page = fetchPage(phone.firebase, defineChangesQuery('units', fixture.site.id, 0));

  await reconnectListeners(phone.firebase);

  expect((await page).records).toHaveLength(1);
});

test('listeners recover from a stream that stops while requests succeed', async () => {
  await disableNetwork(phone.firebase.firestore);
  await waitUntil(() => selectSyncState(runtime.store.getState()) === 'syncing');

  await waitUntil(() => expect(selectSyncState(runtime.store.getState())).toBe('synced'));
});

test('an incident stays cached while it moves to the closed query', async () => {
  const incident = createIncident(guard, { severity: 'low', siteId: fixture.site.id });
  const getStatus = () => runtime.store.getState().cache.incidents[incident.id]?.status;
  await fixture.saveRecord('incidents', { ...incident, status: 'resolved' });
  await waitUntil(() => getStatus() === 'resolved');
  const statuses = new Set();
  runtime.store.subscribe(() => statuses.add(getStatus()));

  await fixture.saveRecord('incidents', { ...incident, status: 'closed' });
  await waitUntil(() => getStatus() === 'closed');

  expect(statuses).not.toContain(undefined);
});

test('a response that is handled after a suspension does not set the clock back', async () => {
  const releaseResponse = phone.network.addRule({
    action: { kind: 'hold_response' },
    target: 'getServerTime',
  });
  const response = runtime.server.callFunction('getServerTime', {});
  phone.controls.clock.advanceWallClock(HOUR_MS);

  releaseResponse();
  const { serverNowMs } = await response;

  expect(runtime.clock.getNowMs() - serverNowMs).toBeGreaterThan(HOUR_MS / 2);
});

test('a refusal that arrives after a renewal does not fail the record', async () => {
  const releaseRequest = phone.network.addRule({
    action: { kind: 'hold_response' },
    target: 'batchGet',
    times: 1,
  });
  phone.network.addRule({
    action: { code: 'permission-denied', kind: 'error' },
    bodyIncludes: 'accessEvents',
    target: 'commit',
    times: 1,
  });
  const readCount = phone.network.getRequests('batchGet').length;
  await recordInvalidCode();
  await waitUntil(() => phone.network.getRequests('batchGet').length > readCount);

  await signIn(runtime, guard.email, guard.password);
  releaseRequest();

  expect(await waitUntil(() => fixture.getRecords('accessEvents'))).toHaveLength(1);
});

test('a record whose response was lost syncs at its replay', async () => {
  phone.network.addRule({
    action: { kind: 'drop_response' },
    bodyIncludes: 'accessEvents',
    target: 'commit',
    times: 1,
  });

  await recordInvalidCode();

  await waitUntil(() => expect(runtime.store.getState().outbox.items).toEqual([]));
  expect(await fixture.getRecords('accessEvents')).toHaveLength(1);
});

test('a role change reaches the session without a sign-in', async () => {
  await updateUser(getAdminServices(), guard.id, { role: 'supervisor' });

  await waitUntil(() =>
    expect(selectSessionUser(runtime.store.getState()).role).toBe('supervisor'),
  );
});

test('a displayName above MAX_NAME_LENGTH does not make the rules refuse a record', async () => {
  const user = await fixture.getRecord('users', guard.id);
  await fixture.saveRecord('users', { ...user, displayName: 'a'.repeat(MAX_NAME_LENGTH + 1) });
  await waitUntil(() => selectSessionUser(runtime.store.getState()).displayName.startsWith('aaa'));

  await recordInvalidCode();

  expect(await waitUntil(() => fixture.getRecords('accessEvents'))).toHaveLength(1);
});
