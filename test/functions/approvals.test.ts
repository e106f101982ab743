import { randomUUID } from 'node:crypto';

import { APPROVAL_TIMEOUT_MS, APPROVAL_VALIDITY_MS } from '@domain';

import { callAs } from '../support';
import { createStaffedSite } from './createStaffedSite';

let gate;

beforeAll(async () => {
  gate = await createStaffedSite();
});

async function requestApproval(fields = {}) {
  const input = {
    companions: 1,
    id: randomUUID(),
    unitId: gate.unit.id,
    visitorName: 'Omar Reyes',
  };
  return (await callAs(gate.guard, 'requestApproval', { ...input, ...fields })).request;
}

async function answerRequest({ id }, decision, resident = gate.resident) {
  return (await callAs(resident, 'respondToApproval', { decision, requestId: id })).outcome;
}

async function addAnsweredRequest(decision) {
  const request = await requestApproval();
  await answerRequest(request, decision);
  return request;
}

async function cancelRequest({ id }, user = gate.guard) {
  return (await callAs(user, 'cancelApproval', { requestId: id })).request;
}

const createHostEntry = (request, fields = {}) =>
  gate.createWalkInEntry({ approval: 'host', approvalRequestId: request?.id, ...fields });

describe('requestApproval', () => {
  test('stores a pending request that expires after 10 minutes', async () => {
    const request = await requestApproval();

    expect(request).toMatchObject({
      expiresAt: request.createdAt + APPROVAL_TIMEOUT_MS,
      state: 'pending',
    });
    expect(await gate.getRecord('approvalRequests', request.id)).toEqual(request);
  });

  test('sends one push for a replayed id', async () => {
    const request = await requestApproval();

    expect(await requestApproval({ id: request.id })).toEqual(request);
    expect(await gate.waitForPushes(gate.resident, request.id)).toHaveLength(1);
  });

  test('is unreachable for a unit without residents', async () => {
    const unit = await gate.addUnit('Vacant');

    expect((await requestApproval({ unitId: unit.id })).state).toBe('unreachable');
  });

  test.each(['throw', 'undelivered'])(
    'is unreachable after a push failure of mode %s',
    async (mode) => {
      const resident = await gate.addResident();
      const unit = await gate.addUnit(mode, { residents: [resident] });
      await gate.failPushesTo(resident, mode);

      expect((await requestApproval({ unitId: unit.id })).state).toBe('unreachable');
    },
  );
});

describe('respondToApproval', () => {
  test('reports a later repetition of the same answer as already_answered', async () => {
    const request = await addAnsweredRequest('declined');

    expect(await answerRequest(request, 'declined')).toBe('already_answered');
  });

  test('keeps the first answer', async () => {
    const request = await addAnsweredRequest('approved');

    expect(await answerRequest(request, 'declined')).toBe('already_answered');
    expect(await gate.getRecord('approvalRequests', request.id)).toMatchObject({
      respondedBy: gate.resident.id,
      state: 'approved',
    });
  });

  test('refuses a resident of another unit', async () => {
    const otherResident = await gate.addResident();
    await gate.addUnit('B-202', { residents: [otherResident] });

    await expect(
      answerRequest(await requestApproval(), 'approved', otherResident),
    ).rejects.toMatchObject({
      code: 'functions/permission-denied',
    });
  });

  test('reports expired after expiresAt', async () => {
    const request = await requestApproval();
    await gate.saveRecord('approvalRequests', { ...request, expiresAt: Date.now() - 1 });

    expect(await answerRequest(request, 'approved')).toBe('expired');
  });

  test('reports cancelled after a cancellation', async () => {
    const request = await cancelRequest(await requestApproval());

    expect(await answerRequest(request, 'approved')).toBe('cancelled');
  });
});

describe('cancelApproval', () => {
  test('refuses a staff member who did not make the request', async () => {
    await expect(cancelRequest(await requestApproval(), gate.supervisor)).rejects.toMatchObject({
      code: 'functions/permission-denied',
    });
  });

  test('keeps a decline', async () => {
    expect((await cancelRequest(await addAnsweredRequest('declined'))).state).toBe('declined');
  });
});

describe('admitVisit with approval host', () => {
  test('admits an approved visitor', async () => {
    const entry = createHostEntry(await addAnsweredRequest('approved'));

    expect((await gate.requestEntry(entry)).visits).toMatchObject([{ approval: 'host' }]);
  });

  test('stores the visitId on the request', async () => {
    const request = await addAnsweredRequest('approved');
    const entry = createHostEntry(request);

    await gate.requestEntry(entry);

    expect((await gate.getRecord('approvalRequests', request.id)).visitId).toBe(entry.id);
  });

  test('rejects a pending request in request mode', async () => {
    const result = await gate.requestEntry(createHostEntry(await requestApproval()));

    expect(result.problem).toBe('approval_unproven');
  });

  test.each([
    ['no request', () => createHostEntry(undefined)],
    ['a pending request', async () => createHostEntry(await requestApproval())],
    ['a declined request', async () => createHostEntry(await addAnsweredRequest('declined'))],
    [
      'the approval of another visitor',
      async () =>
        createHostEntry(await addAnsweredRequest('approved'), { visitorName: 'Eva Soto' }),
    ],
    [
      'the approval of another unit',
      async () =>
        createHostEntry(await addAnsweredRequest('approved'), {
          unitId: (await gate.addUnit('D-4')).id,
        }),
    ],
    [
      'an expired approval',
      async () => {
        const request = await requestApproval();
        const respondedAt = Date.now() - APPROVAL_VALIDITY_MS - 1000;
        await gate.saveRecord('approvalRequests', { ...request, respondedAt, state: 'approved' });
        return createHostEntry(request);
      },
    ],
    [
      'a consumed approval',
      async () => {
        const request = await addAnsweredRequest('approved');
        await gate.recordEntry(createHostEntry(request));
        return createHostEntry(request);
      },
    ],
  ])('records %s as an override with an alert', async (_, createEntry) => {
    const entry = await createEntry();

    await gate.recordEntry(entry);

    expect((await gate.getRecord('visits', entry.id)).approval).toBe('override');
    expect(await gate.getAlertProblems(entry.id)).toContain('approval_unproven');
  });
});

describe('an override', () => {
  test('raises no alert while the host has not declined', async () => {
    const entry = gate.createWalkInEntry({ approvalRequestId: (await requestApproval()).id });

    await gate.recordEntry(entry);

    expect(await gate.getAlertProblems(entry.id)).toBeUndefined();
  });

  test('raises host_declined when the host has already declined', async () => {
    const request = await addAnsweredRequest('declined');
    const entry = gate.createWalkInEntry({ approvalRequestId: request.id });

    await gate.requestEntry(entry);

    expect(await gate.getAlertProblems(entry.id)).toEqual(['host_declined']);
  });

  describe('that the host declines later', () => {
    let entry;

    beforeAll(async () => {
      const request = await requestApproval();
      entry = gate.createWalkInEntry({ approvalRequestId: request.id });
      await gate.recordEntry(entry);
      await answerRequest(request, 'declined');
    });

    test('raises host_declined', async () => {
      expect(await gate.getAlertProblems(entry.id)).toEqual(['host_declined']);
    });

    test('sends one push to the supervisor', async () => {
      expect(await gate.waitForPushes(gate.supervisor, entry.id)).toHaveLength(1);
    });
  });

  test('reopens the resolved alert of the visit when the host declines', async () => {
    const request = await requestApproval();
    const entry = gate.createWalkInEntry({ approvalRequestId: request.id, passId: 'unknown' });
    await gate.recordEntry(entry);
    await callAs(gate.supervisor, 'resolveSupervisorAlert', { alertId: entry.id });

    await answerRequest(request, 'declined');

    expect(await gate.getRecord('supervisorAlerts', entry.id)).toMatchObject({
      problems: ['invalid_code', 'host_declined'],
      state: 'open',
    });
  });
});
