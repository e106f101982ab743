import { selectOpenWalkIns, WALK_IN_RETENTION_MS } from '@/store/selectors/walkIns';
import { signIn } from '@/sync/session/signIn';
import {
  admitWalkIn,
  admitWithoutCode,
  askHost,
  askHostAgain,
  getWalkInState,
  updateWalkIn,
} from '@/sync/walkIn';

import { SAMPLE_JPEG_BASE64 } from '../../../dev/fakes/sampleJpeg';
import { waitUntil } from '../../support';
import { createPhone } from '../../support/phone';
import { createGateFixture } from '../../support/phone/gateActions';
import { answerRequest } from '../../support/phone/walkInActions';

let fixture;
let phone;
let runtime;

beforeEach(async () => {
  const gate = await createGateFixture();
  fixture = gate.fixture;
  phone = await createPhone();
  runtime = await phone.startRuntime();
  await signIn(runtime, gate.guard.email, gate.guard.password);
  await waitUntilCaughtUp();
});

function waitUntilCaughtUp() {
  return waitUntil(() => runtime.store.getState().status.isCaughtUp);
}

function getWalkIn() {
  return selectOpenWalkIns(runtime.store.getState())[0];
}

function getState() {
  return getWalkInState(getWalkIn(), runtime.clock.getNowMs());
}

function waitForState(expectedState) {
  return waitUntil(() => expect(getState()).toBe(expectedState));
}

function openWalkIn(fields = {}) {
  const { id: unitId, label: unitLabel } = fixture.unit;
  return askHost(runtime, { companions: 0, unitId, unitLabel, visitorName: 'Ida Berg', ...fields });
}

async function restartRuntime() {
  await runtime.persistence.flushRecords();
  await phone.restartProcess();
  runtime = await phone.startRuntime();
}

test('is not awaiting the host before the server has responded', async () => {
  const releaseResponse = phone.network.addRule({
    action: { kind: 'hold_response' },
    target: 'requestApproval',
  });
  openWalkIn();
  await waitUntil(() => getWalkIn().request?.state === 'pending');
  expect(getState()).toBe('sending');

  releaseResponse();

  await waitForState('awaiting');
});

test('does not queue a request that was made offline', async () => {
  phone.goOffline();
  openWalkIn();
  await waitForState('unreachable');

  phone.goOnline();
  await runtime.syncNow();
  await waitUntilCaughtUp();

  expect(phone.network.getRequests('requestApproval')).toEqual([]);
});

test('sends no second push when the request is repeated after a lost response', async () => {
  phone.network.addRule({ action: { kind: 'drop_response' }, target: 'requestApproval', times: 1 });
  openWalkIn();
  await waitForState('unreachable');

  askHostAgain(runtime, getWalkIn());

  await waitForState('awaiting');
  expect(await fixture.getPushesTo(fixture.resident, 'approval_request')).toHaveLength(1);
});

test('accepts a late approval of an unreachable request', async () => {
  await fixture.failPushesTo(fixture.resident, 'undelivered');
  openWalkIn();
  await waitForState('unreachable');

  await answerRequest(fixture, 'approved');

  await waitUntil(() => expect(getState()).toBe('approved'));
});

test('alerts a supervisor to the decline of a request that arrived after the override', async () => {
  const releaseRequest = phone.network.addRule({
    action: { kind: 'hold' },
    target: 'requestApproval',
  });
  openWalkIn();
  await admitWalkIn(runtime, getWalkIn(), 'Delivery');
  await waitUntil(() => fixture.getRecords('visits'));
  releaseRequest();
  await waitUntil(() => fixture.getPushesTo(fixture.resident, 'approval_request'));

  await answerRequest(fixture, 'declined');

  expect(await fixture.getRecords('supervisorAlerts')).toMatchObject([
    { problems: ['host_declined'] },
  ]);
});

test('keeps a request and its photo across process death', async () => {
  const photoKey = await runtime.photos.savePhoto(SAMPLE_JPEG_BASE64);
  openWalkIn({ photoKey });
  await waitForState('awaiting');

  await restartRuntime();

  expect(getState()).toBe('awaiting');
  expect(await runtime.photos.readPhoto(photoKey)).toBe(SAMPLE_JPEG_BASE64);
});

test('records one denied event for a decline that arrives while the app is closed', async () => {
  openWalkIn();
  await waitForState('awaiting');
  await runtime.persistence.flushRecords();
  await phone.restartProcess();
  await answerRequest(fixture, 'declined');

  runtime = await phone.startRuntime();
  await waitUntil(() => getWalkIn().isDeclineRecorded === true);
  await restartRuntime();
  await waitUntilCaughtUp();
  await waitUntil(() => runtime.store.getState().outbox.items.length === 0);

  expect(await fixture.getRecords('accessEvents')).toMatchObject([
    { movement: 'denied', reason: 'host_declined', visitorName: 'Ida Berg' },
  ]);
});

test('closes a stale walk-in and deletes its photo', async () => {
  const photoKey = await runtime.photos.savePhoto(SAMPLE_JPEG_BASE64);
  const walkInId = openWalkIn({ photoKey });
  await waitForState('awaiting');
  updateWalkIn(runtime, walkInId, { askedAt: Date.now() - WALK_IN_RETENTION_MS - 1000 });

  await restartRuntime();

  await waitUntil(() => getWalkIn() === undefined);
  expect(await runtime.photos.readPhoto(photoKey)).toBeNull();
});

test('stays open when storage refuses the entry', async () => {
  const walkInId = openWalkIn();
  await waitForState('awaiting');
  phone.controls.storage.addFault({ kind: 'full', operation: 'write' });

  await expect(admitWalkIn(runtime, getWalkIn(), 'Delivery')).rejects.toThrow();

  expect(getWalkIn().id).toBe(walkInId);
});

test('closes a stale approved walk-in while offline', async () => {
  const walkInId = openWalkIn();
  await waitForState('awaiting');
  await answerRequest(fixture, 'approved');
  await waitForState('approved');
  phone.goOffline();
  updateWalkIn(runtime, walkInId, { askedAt: Date.now() - WALK_IN_RETENTION_MS - 1000 });

  await restartRuntime();

  expect(getWalkIn()).toBeUndefined();
});

test('keeps both the queued decline and the override of one walk-in', async () => {
  openWalkIn();
  await waitForState('awaiting');
  phone.network.addRule({ action: { kind: 'hold' }, target: 'commit' });
  await answerRequest(fixture, 'declined');
  await waitUntil(() => getWalkIn().isDeclineRecorded === true);

  await admitWalkIn(runtime, getWalkIn(), 'Delivery');

  expect(runtime.store.getState().outbox.items).toMatchObject([
    { kind: 'denial' },
    { kind: 'entry' },
  ]);
});

test('closes the walk-in of an entry that was stored just before process death', async () => {
  phone.goOffline();
  const id = openWalkIn();
  await admitWithoutCode(runtime, getWalkIn(), { approval: 'override', id, overrideNote: 'Taxi' });

  await restartRuntime();

  expect(getWalkIn()).toBeUndefined();
});
