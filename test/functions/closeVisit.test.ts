import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@domain';

import { callAs } from '../support';
import { createStaffedSite } from './createStaffedSite';

let gate;

beforeAll(async () => {
  gate = await createStaffedSite();
});

function closeVisit(visitId, fields = {}) {
  return callAs(gate.guard, 'closeVisit', {
    exitAt: Date.now(),
    id: randomUUID(),
    visitId,
    ...fields,
  });
}

test('stores the visit as exited', async () => {
  const { id } = await gate.addVisit(gate.guard);

  const { outcome, visit } = await closeVisit(id, { note: ' Left on foot ' });

  expect(outcome).toBe('closed');
  expect(await gate.getRecord('visits', id)).toEqual({ ...visit, state: 'exited' });
});

test('stores an exit event with the trimmed note', async () => {
  const { id } = await gate.addVisit(gate.guard);

  const { visit } = await closeVisit(id, { note: ' Left on foot ' });

  expect(await gate.getRecord('accessEvents', `${id}-exit`)).toMatchObject({
    at: visit.exitAt,
    movement: 'exit',
    note: 'Left on foot',
  });
});

test('reports closed for a replayed exit id', async () => {
  const { id } = await gate.addVisit(gate.guard);
  const { visit } = await closeVisit(id);

  expect(await closeVisit(id, { id: visit.exitId })).toMatchObject({ outcome: 'closed', visit });
});

test('reports already_exited for a second exit, and keeps the first', async () => {
  const { id } = await gate.addVisit(gate.guard);
  const { visit } = await closeVisit(id);

  expect(await closeVisit(id)).toMatchObject({ outcome: 'already_exited', visit });
});

test('replaces a missed exit with the logged exit', async () => {
  const issuedPass = await gate.addPass({ type: 'permanent' });
  const { id } = await gate.addVisit(gate.guard, { entryAt: Date.now() - 2 * HOUR_MS, issuedPass });
  await gate.addVisit(gate.guard, { issuedPass });
  const exitAt = Date.now() - HOUR_MS;

  const { outcome } = await closeVisit(id, { exitAt, note: 'Left on foot' });

  const event = await gate.getRecord('accessEvents', `${id}-exit`);
  expect(outcome).toBe('closed');
  expect(event).toMatchObject({ at: exitAt, note: 'Left on foot' });
  expect(event.missedExit).toBeUndefined();
});

test('clamps an early exitAt to entryAt', async () => {
  const { entryAt, id } = await gate.addVisit(gate.guard);

  const { visit } = await closeVisit(id, { exitAt: entryAt - HOUR_MS });

  expect(visit.exitAt).toBe(entryAt);
});

test('clamps a future exitAt to the server time', async () => {
  const { id } = await gate.addVisit(gate.guard);

  const { serverNowMs, visit } = await closeVisit(id, { exitAt: Date.now() + HOUR_MS });

  expect(visit.exitAt).toBeLessThanOrEqual(serverNowMs);
});

test('refuses an unknown visit with not-found', async () => {
  await expect(closeVisit(randomUUID())).rejects.toMatchObject({ code: 'functions/not-found' });
});
