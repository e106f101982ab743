import { randomUUID } from 'node:crypto';

import { selectInsideVisits } from '@/store';
import { selectOwnAlert } from '@/store/selectors/panic';
import { createScan } from '@/sync/gate/createScan';
import { reportIncident } from '@/sync/incidents/reportIncident';
import { startCountdown } from '@/sync/panic/startCountdown';
import { recordExit } from '@/sync/records/recordExit';

import type { IssuedPass } from '../../support';
import type { Gate } from './createGate';

import { SAMPLE_JPEG_BASE64 } from '../../../dev/fakes/sampleJpeg';
import { waitUntil } from '../../support';

/** The outcome that the guard saw. `unknown`: the process ended first, so the record may exist. */
export interface ActionRecord {
  gate: Gate;
  guardId: string;
  id?: string;
  kind?: 'denial' | 'entry' | 'exit' | 'incident' | 'panic';
  outcome: 'confirmed' | 'refused' | 'unknown';
  photoKey?: string;
}

const OUTCOMES_BY_DENIAL_STATE = { failed: 'unknown', none: 'refused', recorded: 'confirmed' };

async function scanPass(record: ActionRecord, action, { qrText }: IssuedPass) {
  const { phone, runtime } = record.gate;
  const scan = createScan(runtime, qrText);
  const leaveScreen = scan.startChecks();
  phone.onProcessExit(leaveScreen);
  record.id = scan.recordId;
  try {
    await waitUntil(() => scan.getState().result.status !== 'checking');
    const details = { companions: 0, photoKey: record.photoKey };
    const isDecided = await (action.kind === 'admit'
      ? scan.admitEntry(details).then((admission) => admission?.outcome === 'admitted')
      : scan.denyEntry({ reason: 'no_identification' }));
    if (isDecided) {
      record.kind = action.kind === 'admit' ? 'entry' : 'denial';
      return 'confirmed';
    }
    Object.assign(record, { kind: 'denial', photoKey: undefined });
    await scan.recordRejection();
    await waitUntil(() => scan.getState().denialState !== 'saving');
    // Leaving the screen tries a failed automatic denial once more.
    return OUTCOMES_BY_DENIAL_STATE[scan.getState().denialState];
  } finally {
    leaveScreen();
  }
}

/** Resolves to the outcome that the screen would show. Rejects when storage fails. */
async function runAction(record: ActionRecord, action, passes: IssuedPass[]) {
  const { runtime } = record.gate;
  const visits = selectInsideVisits(runtime.store.getState());
  record.photoKey = action.hasPhoto
    ? await runtime.photos.savePhoto(SAMPLE_JPEG_BASE64)
    : undefined;

  if (action.kind === 'panic') {
    startCountdown(runtime).finishCountdown();
    Object.assign(record, { id: selectOwnAlert(runtime.store.getState()).id, kind: 'panic' });
    await runtime.persistence.flushRecords();
    return 'confirmed';
  }
  if (action.kind === 'incident') {
    Object.assign(record, { id: randomUUID(), kind: 'incident' });
    const photoKeys = record.photoKey ? [record.photoKey] : [];
    await reportIncident(runtime, {
      category: 'damage',
      description: 'Bent',
      id: record.id,
      photoKeys,
      severity: 'low',
      title: 'Barrier',
    });
    return 'confirmed';
  }
  if (action.kind === 'exit' && visits.length > 0) {
    const visit = visits[action.visitIndex % visits.length];
    Object.assign(record, { id: visit.id, kind: 'exit' });
    return (await recordExit(runtime, visit)).outcome === 'exited' ? 'confirmed' : 'refused';
  }
  // Without an open visit, an exit step becomes an admission.
  const scanAction =
    action.kind === 'exit' ? { kind: 'admit', passIndex: action.visitIndex } : action;
  return scanPass(record, scanAction, passes[scanAction.passIndex % passes.length]);
}

/** Updates `record` as the action proceeds, so that it is usable if the action never settles. */
export async function performAction(record: ActionRecord, action, passes: IssuedPass[]) {
  try {
    record.outcome = await runAction(record, action, passes);
  } catch (error) {
    if (!String(error).includes('disk is full')) {
      throw error;
    }
    // A panic alert is sent even when it cannot be stored.
    record.outcome = record.kind === 'panic' ? 'unknown' : 'refused';
  }
}
