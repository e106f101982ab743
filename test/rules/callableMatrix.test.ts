import { MAX_DESCRIPTION_LENGTH } from '@domain';

import * as callables from '../../functions/src/callables';
import { callAs, createVisitEntry } from '../support';
import { createCallableFixture } from './callableFixture';
import { CALLABLE_ROWS } from './callableRows';
import { getInterfaceKeys } from './getInterfaceKeys';
import { IDENTITIES } from './identities';

// Another site's record is reported as missing, and its pass as a `wrong_site` result.
const REFUSAL_CODES = [
  'functions/not-found',
  'functions/permission-denied',
  'functions/unauthenticated',
];

// Each function returns the invalid value for a field, or undefined if it does not apply.
const INVALID_VALUES = {
  'an id that contains "/"': (field, value) =>
    /^id$|Id$/.test(field) ? `${value}/notes/${value}` : undefined,
  'a value of the wrong type': () => [],
  'oversized text': (_, value) =>
    typeof value === 'string' ? 'a'.repeat(MAX_DESCRIPTION_LENGTH + 1) : undefined,
};

let fixture;
let otherFixture;
let targets;
let users;

async function getCallDecision(user, name, request) {
  try {
    const { pass, problem, rejectionReason } = await callAs(user, name, request);
    const rejection = problem ?? rejectionReason;
    return rejection === 'wrong_site' && !pass ? 'denied' : (rejection ?? 'allowed');
  } catch (error) {
    if (!REFUSAL_CODES.includes(error.code)) {
      throw error;
    }
    return 'denied';
  }
}

/** Returns `[field, request]` with one field made invalid, for each field at any depth. */
function createInvalidRequests(request, getInvalidValue) {
  return Object.entries(request).flatMap(([field, value]) => {
    const variants =
      typeof value === 'object'
        ? createInvalidRequests(value, getInvalidValue)
        : [[field, getInvalidValue(field, value)]];
    return variants
      .filter(([, invalidValue]) => invalidValue !== undefined)
      .map(([invalidField, invalidValue]) => [invalidField, { ...request, [field]: invalidValue }]);
  });
}

function expectInvalidArgument(call, field) {
  return expect(call).rejects.toMatchObject({
    code: 'functions/invalid-argument',
    message: expect.stringContaining(field),
  });
}

beforeAll(async () => {
  ({ fixture, otherFixture, targets, users } = await createCallableFixture());
});

describe.each(Object.entries(CALLABLE_ROWS))('%s', (name, { allowed, createRequest }) => {
  const refused = Object.keys(IDENTITIES).filter((identity) => !allowed.includes(identity));

  // The refused identities call first, while the target is unchanged.
  it.each([
    ...refused.map((identity) => ['denied', identity]),
    ...allowed.map((identity) => ['allowed', identity]),
  ])('is %s to %s', async (expected, identity) => {
    expect(await getCallDecision(users[identity], name, createRequest(targets))).toBe(expected);
  });

  it.each(['guardId', 'siteId'])('rejects a forged %s', async (field) => {
    const request = { ...createRequest(targets), [field]: otherFixture.site.id };

    await expectInvalidArgument(callAs(users[allowed[0]], name, request), field);
  });
});

describe.each(Object.entries(INVALID_VALUES))('a request with %s', (_, getInvalidValue) => {
  it('is rejected by every callable, with the name of the field', async () => {
    for (const [name, { allowed, createRequest }] of Object.entries(CALLABLE_ROWS)) {
      const invalidRequests = createInvalidRequests(createRequest(targets), getInvalidValue);
      for (const [field, request] of invalidRequests) {
        await expectInvalidArgument(callAs(users[allowed[0]], name, request), field);
      }
    }
  });
});

describe('an access error', () => {
  it.each([
    ['disabled', 'permission-denied', 'account_disabled'],
    ['expired', 'unauthenticated', 'session_expired'],
    ['noSite', 'permission-denied', 'no_site'],
    ['resident', 'permission-denied', 'wrong_role'],
  ])('for %s has the code %s and the reason %s', async (identity, code, reason) => {
    await expect(callAs(users[identity], 'getServerTime', {})).rejects.toMatchObject({
      code: `functions/${code}`,
      details: { reason },
    });
  });
});

describe.each(['issuePass', 'respondToApproval', 'revokePass'])('%s for a unit', (name) => {
  it.each([
    ['a resident of another unit', () => otherFixture.resident],
    ['an admin of another site', () => otherFixture.addStaff('admin')],
  ])('is denied to %s', async (_, getUser) => {
    const request = CALLABLE_ROWS[name].createRequest(targets);

    expect(await getCallDecision(await getUser(), name, request)).toBe('denied');
  });
});

describe('admitVisit in record mode', () => {
  it.each(['entryGuardId', 'siteId'])('rejects a forged %s in the entry', async (field) => {
    const entry = { ...createVisitEntry(targets.permanentPass), [field]: otherFixture.site.id };

    await expectInvalidArgument(
      callAs(users.guard, 'admitVisit', { entry, mode: 'record' }),
      field,
    );
  });

  it('does not consume a pass of another site', async () => {
    const issuedPass = await fixture.addPass();

    await otherFixture.addVisit(users.otherSiteSupervisor, { issuedPass });

    expect(await fixture.getRecord('passes', issuedPass.pass.id)).toEqual(issuedPass.pass);
  });

  it('rejects a visit id of another site', async () => {
    const entry = createVisitEntry(await otherFixture.addPass(), { id: targets.visitId });

    await expect(
      callAs(users.otherSiteSupervisor, 'admitVisit', { entry, mode: 'record' }),
    ).rejects.toMatchObject({ code: 'functions/already-exists' });
  });
});

describe('CALLABLE_ROWS', () => {
  const rowNames = new Set(Object.keys(CALLABLE_ROWS));

  it('has a row for each member of Callables', () => {
    expect(rowNames).toEqual(new Set(getInterfaceKeys('callables.ts', 'Callables')));
  });

  it('has a row for each callable that the server exports', () => {
    expect(rowNames).toEqual(new Set(Object.keys(callables)));
  });
});
