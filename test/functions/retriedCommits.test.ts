import { randomUUID } from 'node:crypto';

import { handleAnswer } from '../../functions/src/callables/respondToApproval';
import { createRecordOnce } from '../../functions/src/records';
import { runWithLease } from '../../functions/src/triggers/runWithLease';
import { callAs, getAdminServices } from '../support';
import { createStaffedSite } from './createStaffedSite';

afterEach(() => jest.restoreAllMocks());

/** Runs the next transaction twice, as the SDK does when the result of a stored commit is lost. */
function repeatNextTransaction() {
  const { firestore } = getAdminServices();
  const runTransaction = firestore.runTransaction.bind(firestore);
  return jest.spyOn(firestore, 'runTransaction').mockImplementationOnce(async (updateFunction) => {
    await runTransaction(updateFunction);
    return runTransaction(updateFunction);
  });
}

test('issuePass returns a valid short code', async () => {
  const site = await createStaffedSite();
  repeatNextTransaction();

  const { pass, shortCode } = await site.addPass();

  const response = await callAs(site.guard, 'validatePass', { code: shortCode });
  expect(response).toMatchObject({ pass: { id: pass.id } });
});

test('createRecordOnce reports that it created the record', async () => {
  const reference = getAdminServices().firestore.collection('testRecords').doc();
  repeatNextTransaction();

  const { isCreated } = await createRecordOnce(reference, { createdAt: 1000, siteId: 'site-1' });

  expect(isCreated).toBe(true);
});

test('runWithLease does not wait for its own lease', async () => {
  const runTransaction = repeatNextTransaction();

  await runWithLease(getAdminServices().firestore, randomUUID(), () => Promise.resolve());

  expect(runTransaction).toHaveBeenCalledTimes(1);
});

describe('a decline after an override', () => {
  const send = jest.fn(async (userIds) => ({ deliveredUserIds: userIds }));
  let alertProblems;
  let response;

  beforeAll(async () => {
    const site = await createStaffedSite();
    const requestId = randomUUID();
    const entry = site.createWalkInEntry({ approvalRequestId: requestId });
    const { companions, unitId, visitorName } = entry;
    await callAs(site.guard, 'requestApproval', { companions, id: requestId, unitId, visitorName });
    await site.recordEntry(entry);
    const { firestore } = getAdminServices();
    const account = { user: site.resident };
    repeatNextTransaction();

    response = await handleAnswer(
      { account, firestore, nowMs: Date.now(), pushGateway: { send } },
      { decision: 'declined', requestId },
    );
    alertProblems = await site.getAlertProblems(entry.id);
  });

  test('is accepted', () => {
    expect(response).toEqual({ outcome: 'accepted' });
  });

  test('is pushed to the supervisors once', () => {
    expect(send).toHaveBeenCalledTimes(1);
  });

  test('is listed once in the alert', () => {
    expect(alertProblems).toEqual(['host_declined']);
  });
});
