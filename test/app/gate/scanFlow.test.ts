import { selectOutboxItems } from '@/store';
import { HOUR_MS, MAX_CODE_LENGTH, MINUTE_MS } from '@domain';

import { createSiteFixture, waitUntil } from '../../support';
import { createGateFixture } from '../../support/phone/gateActions';
import { startGate } from './scanDriver';

const HOLD_VALIDATION = { action: { kind: 'hold' }, target: 'validatePass' };
const NO_VEHICLE = { companions: 0 };

let fixture;
let guard;

beforeEach(async () => {
  ({ fixture, guard } = await createGateFixture());
});

async function getEventsAfterLeaving(gate, scan) {
  scan.leaveScreen();
  gate.phone.goOnline();
  await gate.waitForSync();
  return fixture.getRecords('accessEvents');
}

describe('validation', () => {
  test('shows the cached details while it checks, and then the offline result', async () => {
    const { pass, qrText } = await fixture.addPass();
    const gate = await startGate(guard);
    gate.phone.stallNetwork();

    const scan = gate.startScan(qrText);
    await scan.waitForResult({ status: 'verified_offline' });

    expect(scan.results).toMatchObject([
      { pass: { id: pass.id }, status: 'checking' },
      { status: 'verified_offline' },
    ]);
  });

  test.each(['goOnline', 'goOffline'])(
    'never shows the pass of a forged code after %s',
    async (mode) => {
      const { qrText } = await fixture.addPass();
      const gate = await startGate(guard);
      gate.phone[mode]();

      const scan = gate.startScan(`${qrText.slice(0, -4)}AAAA`);
      await scan.waitForResult({ reason: 'invalid_code', status: 'rejected' });

      expect(scan.results.filter(({ pass }) => pass)).toEqual([]);
    },
  );

  test('rejects an expired pass although the phone clock was set back', async () => {
    const validTo = Date.now() - 30 * MINUTE_MS;
    const { qrText } = await fixture.addExpiredPass({ validTo });
    const gate = await startGate(guard);
    gate.phone.goOffline();
    gate.phone.controls.clock.setWallClock(validTo - HOUR_MS);

    const scan = gate.startScan(qrText);

    await waitUntil(() => expect(scan.getState().result.reason).toBe('expired'));
  });

  test('rejects a pass that this phone has consumed although the server accepts it', async () => {
    const { qrText } = await fixture.addPass();
    const gate = await startGate(guard);
    gate.phone.network.addRule({ action: { kind: 'status', status: 503 }, target: 'admitVisit' });
    const firstScan = gate.startScan(qrText);
    await firstScan.waitForResult({ status: 'valid' });
    await firstScan.admitEntry(NO_VEHICLE);

    const scan = gate.startScan(qrText);
    await scan.waitForResult({ reason: 'already_used' });

    expect(scan.results.map(({ status }) => status)).not.toContain('valid');
  });

  test('neither admits nor logs when the server refuses the session', async () => {
    const { qrText } = await fixture.addPass();
    const gate = await startGate(guard);
    gate.phone.network.addRule({
      action: { code: 'unauthenticated', details: { reason: 'session_expired' }, kind: 'error' },
      target: 'validatePass',
    });

    const scan = gate.startScan(qrText);
    await scan.waitForResult({ cause: 'access_refused', status: 'unverified' });

    expect(await scan.admitEntry(NO_VEHICLE)).toBeNull();
    expect(await getEventsAfterLeaving(gate, scan)).toEqual([]);
  });

  test('turns red when the pass is revoked while the result is open', async () => {
    const { pass, qrText } = await fixture.addPass();
    const scan = (await startGate(guard)).startScan(qrText);
    await scan.waitForResult({ status: 'valid' });

    await fixture.revokePass(pass.id);
    await scan.waitForResult({ reason: 'revoked' });

    expect(await scan.admitEntry(NO_VEHICLE)).toBeNull();
  });

  test('refuses Admit when the pass has expired since the result', async () => {
    const { qrText } = await fixture.addPass({ type: 'temporary', validTo: Date.now() + HOUR_MS });
    const gate = await startGate(guard);
    gate.phone.goOffline();
    const scan = gate.startScan(qrText);
    await scan.waitForResult({ status: 'verified_offline' });

    gate.phone.controls.clock.advanceClocks(2 * HOUR_MS);

    expect(await scan.admitEntry(NO_VEHICLE)).toBeNull();
    expect(scan.getState().result.reason).toBe('expired');
  });
});

describe('automatic denial', () => {
  test.each([
    ['malformed', 'https://example.test/menu'],
    ['oversized', `v1.pass.site.${'x'.repeat(100 * MAX_CODE_LENGTH)}`],
  ])('logs a %s code without its text and without a request', async (_kind, code) => {
    const gate = await startGate(guard);

    const scan = gate.startScan(code);
    await scan.waitForResult({ reason: 'invalid_code' });

    const events = await getEventsAfterLeaving(gate, scan);
    expect(events).toMatchObject([{ reason: 'invalid_code', visitorName: '' }]);
    expect(JSON.stringify(events)).not.toContain(code.slice(0, 20));
    expect(gate.phone.network.getRequests('validatePass')).toEqual([]);
  });

  test("logs another site's pass without its details", async () => {
    const { qrText } = await (await createSiteFixture()).addPass();
    const gate = await startGate(guard);

    const scan = gate.startScan(qrText);
    await scan.waitForResult({ reason: 'wrong_site' });

    expect(await getEventsAfterLeaving(gate, scan)).toMatchObject([
      { reason: 'wrong_site', unitLabel: '', visitorName: '' },
    ]);
  });

  test.each([
    ['the response arrives', ({ releaseResponse }) => releaseResponse()],
    ['the guard leaves', ({ scan }) => scan.leaveScreen()],
    ['the app goes to the background', ({ appState }) => appState.setVisibility('background')],
  ])('waits for an outstanding response until %s', async (_trigger, endWaiting) => {
    const { qrText } = await fixture.addExpiredPass();
    const gate = await startGate(guard);
    const releaseResponse = gate.phone.network.addRule(HOLD_VALIDATION);
    const scan = gate.startScan(qrText);
    await scan.waitForResult({ reason: 'expired' });
    expect(scan.getState().denialState).toBe('none');

    endWaiting({ appState: gate.phone.controls.appState, releaseResponse, scan });
    await waitUntil(() => scan.getState().denialState === 'recorded');

    releaseResponse();
    expect(await getEventsAfterLeaving(gate, scan)).toMatchObject([{ reason: 'expired' }]);
  });

  test('logs nothing for a pass that is not cached', async () => {
    const gate = await startGate(guard);
    gate.phone.goOffline();

    const scan = gate.startScan((await fixture.addPass()).qrText);
    await scan.waitForResult({ cause: 'not_cached' });

    expect(await getEventsAfterLeaving(gate, scan)).toEqual([]);
  });

  test('reports a storage failure, and logs on the next attempt', async () => {
    const gate = await startGate(guard);
    const removeFault = gate.phone.controls.storage.addFault({ kind: 'fail', operation: 'write' });
    const scan = gate.startScan('not a pass');
    await waitUntil(() => scan.getState().denialState === 'failed');

    removeFault();
    await scan.recordRejection();

    expect(await getEventsAfterLeaving(gate, scan)).toHaveLength(1);
  });
});

describe('admission', () => {
  test('turns red and logs one denial at the gate that loses a race', async () => {
    const issuedPass = await fixture.addPass();
    const gate = await startGate(guard);
    const scan = gate.startScan(issuedPass.qrText);
    await scan.waitForResult({ status: 'valid' });
    const releaseRequest = gate.phone.network.addRule({
      action: { kind: 'hold' },
      target: 'admitVisit',
    });
    // Only the 2 s timeout of `request` mode is suspended, which a slow emulator would exceed.
    const { callFunction } = gate.runtime.server;
    jest
      .spyOn(gate.runtime.server, 'callFunction')
      .mockImplementationOnce((name, request) => callFunction(name, request));

    const admission = scan.admitEntry({ companions: 0, plate: 'KLM-482' });
    const winningVisit = await fixture.addVisit(await fixture.addStaff(), { issuedPass });
    releaseRequest();

    expect(await admission).toEqual({ outcome: 'rejected', problem: 'already_used' });
    expect(scan.getState().result).toMatchObject({ pass: { usesLeft: 0 }, reason: 'already_used' });
    const events = await getEventsAfterLeaving(gate, scan);
    expect(events.filter(({ guardId }) => guardId === guard.id)).toMatchObject([
      { movement: 'denied', plate: 'KLM-482', reason: 'already_used' },
    ]);
    expect(await fixture.getRecords('visits')).toMatchObject([{ id: winningVisit.id }]);
  });

  test('stays green and logs nothing when the server rejects with photo_missing', async () => {
    const { qrText } = await fixture.addPass();
    const gate = await startGate(guard);
    const scan = gate.startScan(qrText);
    await scan.waitForResult({ status: 'valid' });
    jest
      .spyOn(gate.runtime.server, 'callFunction')
      .mockResolvedValueOnce({ outcome: 'rejected', problem: 'photo_missing' });

    await scan.admitEntry(NO_VEHICLE);

    expect(scan.getState()).toMatchObject({
      denialState: 'none',
      phase: 'open',
      result: { status: 'valid' },
    });
  });

  test('raises one alert for a pass revoked before an offline entry', async () => {
    const { pass, qrText } = await fixture.addPass();
    const gate = await startGate(guard);
    gate.phone.goOffline();
    const { revokedAt } = await fixture.revokePass(pass.id);
    const scan = gate.startScan(qrText);
    await scan.waitForResult({ status: 'verified_offline' });
    await waitUntil(() => gate.runtime.clock.getNowMs() > revokedAt);

    await scan.admitEntry(NO_VEHICLE);
    const [{ createdAt: entryAt }] = selectOutboxItems(gate.runtime.store.getState());
    await getEventsAfterLeaving(gate, scan);

    expect(await fixture.getRecords('visits')).toMatchObject([{ entryAt, state: 'inside' }]);
    expect(await fixture.getRecords('supervisorAlerts')).toMatchObject([{ problems: ['revoked'] }]);
  });

  test('raises no alert for a pass revoked after an offline entry', async () => {
    const { pass, qrText } = await fixture.addPass();
    const gate = await startGate(guard);
    gate.phone.goOffline();
    const scan = gate.startScan(qrText);
    await scan.waitForResult({ status: 'verified_offline' });

    await scan.admitEntry(NO_VEHICLE);
    await fixture.revokePass(pass.id);
    await getEventsAfterLeaving(gate, scan);

    expect(await fixture.getRecords('visits')).toMatchObject([{ state: 'inside' }]);
    expect(await fixture.getRecords('supervisorAlerts')).toEqual([]);
  });
});
