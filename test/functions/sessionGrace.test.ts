import { randomUUID } from 'node:crypto';

import { HOUR_MS, SESSION_DURATION_MS, SESSION_GRACE_MS } from '@domain';

import { callAs } from '../support';
import { createStaffedSite } from './createStaffedSite';

const SESSION_EXPIRED = {
  code: 'functions/unauthenticated',
  details: { reason: 'session_expired' },
};

let gate;

beforeAll(async () => {
  gate = await createStaffedSite();
});

/** Returns the instant at which the session of the guard expired. */
async function expireSession(elapsedMs) {
  await gate.ageSession(gate.guard, SESSION_DURATION_MS + elapsedMs);
  return Date.now() - elapsedMs;
}

describe.each([
  ['an entry', 'admitted', (entryAt) => gate.recordEntry(gate.createWalkInEntry({ entryAt }))],
  [
    'an exit',
    'closed',
    async (exitAt) => {
      const visit = await gate.addVisit(gate.supervisor);
      return callAs(gate.guard, 'closeVisit', { exitAt, id: randomUUID(), visitId: visit.id });
    },
  ],
  [
    'a photo',
    'signed',
    (takenAt) =>
      callAs(gate.guard, 'createPhotoUploadUrl', { photoKey: gate.createPhotoKey(), takenAt }),
  ],
])('%s', (_, outcome, sendAction) => {
  test('from before the expiry is accepted in the grace period', async () => {
    const expiredAt = await expireSession(HOUR_MS);

    expect(await sendAction(expiredAt - HOUR_MS)).toMatchObject({ outcome });
  });

  test('from after the expiry is refused', async () => {
    await expireSession(HOUR_MS);

    await expect(sendAction(Date.now())).rejects.toMatchObject(SESSION_EXPIRED);
  });

  test('is refused after the grace period', async () => {
    const expiredAt = await expireSession(SESSION_GRACE_MS + HOUR_MS);

    await expect(sendAction(expiredAt - HOUR_MS)).rejects.toMatchObject(SESSION_EXPIRED);
  });
});

test('request mode has no grace period', async () => {
  const expiredAt = await expireSession(HOUR_MS);
  const entry = gate.createWalkInEntry({ entryAt: expiredAt - HOUR_MS });

  await expect(gate.requestEntry(entry)).rejects.toMatchObject(SESSION_EXPIRED);
});
