import fc from 'fast-check';

import { addTestCleanup, createSiteFixture } from '../support';
import {
  assertActionsStoredOnce,
  assertCountersMatch,
  assertExitsStoredOnce,
  assertNoPassAcceptedTwice,
  assertOneAlertPerConflict,
  assertPhotosUploaded,
  readServerState,
} from './shift/assertShift';
import { createGate } from './shift/createGate';
import { runStep } from './shift/runStep';
import { shiftSteps, STEP_COUNT } from './shift/steps';

const FIRST_SEED = Number(process.env.SHIFT_SEED ?? 1);
const SHIFT_COUNT = Number(process.env.SHIFT_COUNT ?? 2);
const BATCH_SIZE = 2;
const SHIFT_TIMEOUT_MS = 480_000;
const SINGLE_USE_PASS_COUNT = 6;
const PERMANENT_PASS_COUNT = 4;

async function runShift(steps) {
  const fixture = await createSiteFixture();
  addTestCleanup(fixture.deleteRecords);
  const passes = await Promise.all([
    ...Array.from({ length: SINGLE_USE_PASS_COUNT }, () => fixture.addPass()),
    ...Array.from({ length: PERMANENT_PASS_COUNT }, () => fixture.addPass({ type: 'permanent' })),
    fixture.addExpiredPass(),
  ]);
  const gates = await Promise.all([createGate(fixture), createGate(fixture)]);

  const records = [];
  for (const step of steps) {
    records.push(await runStep(gates[step.phoneIndex], step, passes));
  }
  await Promise.all(gates.map((gate) => gate.recoverFromFaults()));

  const server = await readServerState(fixture);
  assertActionsStoredOnce(server, records);
  assertExitsStoredOnce(server, records);
  assertOneAlertPerConflict(server);
  await assertPhotosUploaded(gates[0], records);
  for (const gate of gates) {
    assertNoPassAcceptedTwice(server, records, gate);
    await assertCountersMatch(server, gate);
  }
}

function checkShift(seed: number) {
  const options = { endOnFailure: true, includeErrorInReport: true, numRuns: 1, unbiased: true };
  return fc.assert(fc.asyncProperty(shiftSteps, runShift), { ...options, seed });
}

// Two concurrent shifts overlap their waits. More would slow each write, for which the emulator
// evaluates every open listener.
const seeds = Array.from({ length: SHIFT_COUNT }, (_, index) => FIRST_SEED + index);
const seedBatches = Array.from({ length: Math.ceil(SHIFT_COUNT / BATCH_SIZE) }, (_, index) => ({
  batch: seeds.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
}));

// To repeat a failure: SHIFT_SEED=<seed> SHIFT_COUNT=1 npm test -- simulatedShifts
test.each(seedBatches)(
  `two phones keep the invariants through ${STEP_COUNT} actions with faults, seeds $batch`,
  async ({ batch }) => {
    const results = await Promise.allSettled(batch.map(checkShift));

    expect(
      results.flatMap((result) => (result.status === 'rejected' ? result.reason.message : [])),
    ).toEqual([]);
  },
  SHIFT_TIMEOUT_MS,
);
