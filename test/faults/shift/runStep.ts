import type { IssuedPass } from '../../support';
import type { Gate } from './createGate';
import type { ActionRecord } from './performAction';

import { waitUntil } from '../../support';
import { performAction } from './performAction';

const WRITE_FAULT_KINDS = {
  death_after_write: 'hold_result',
  death_before_write: 'hold',
  storage_full: 'full',
};

const FAULT_INJECTORS = {
  clock_jump: (gate: Gate, { durationMs }) =>
    gate.phone.controls.clock.advanceWallClock(durationMs),
  expiry: (gate: Gate) => gate.expireSession(),
  guard_change: (gate: Gate) => gate.changeGuard(),
  lost_response: (gate: Gate, { target }) => gate.addNetworkRule(target, { kind: 'drop_response' }),
  offline: (gate: Gate) => gate.phone.goOffline(),
  online: (gate: Gate) => gate.phone.goOnline(),
  restart: (gate: Gate) => gate.restartProcess(),
  server_error: (gate: Gate, { target }) =>
    gate.addNetworkRule(target, { kind: 'status', status: 503 }),
  stalled: (gate: Gate) => gate.phone.stallNetwork(),
};

export async function runStep(gate: Gate, { action, fault }, passes: IssuedPass[]) {
  await FAULT_INJECTORS[fault.kind]?.(gate, fault);
  if (action.kind !== 'panic') {
    await gate.unlockApp();
  }

  const { storage } = gate.phone.controls;
  const writeFaultKind = WRITE_FAULT_KINDS[fault.kind];
  const record: ActionRecord = { gate, guardId: gate.getGuardId(), outcome: 'unknown' };
  if (!writeFaultKind) {
    await performAction(record, action, passes);
    return record;
  }

  await gate.runtime.persistence.flushRecords();
  storage.operations.length = 0;
  const removeFault = storage.addFault({
    keyPattern: /outbox/,
    kind: writeFaultKind,
    operation: 'write',
  });
  let isSettled = false;
  const completion = performAction(record, action, passes).finally(() => (isSettled = true));
  if (writeFaultKind === 'full') {
    await completion;
  } else {
    // The killed process never finishes the action.
    completion.catch(() => undefined);
    await waitUntil(
      () => isSettled || storage.operations.some(({ keys }) => keys.includes('state:outbox')),
    );
    await gate.restartProcess();
  }
  removeFault();
  return { ...record };
}
