import { collection, doc, getDocsFromServer, onSnapshot, query, where } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import { DAY_MS, MINUTE_MS, SESSION_DURATION_MS, SESSION_GRACE_MS } from '@domain';

import { addTestCleanup } from '../support/cleanup';
import { waitUntil } from '../support/waitUntil';
import {
  CLIENT_COLLECTION_NAMES,
  CLIENT_RECORDS,
  createRecordFixture,
  getCreateDecision,
} from './clientRecords';
import { IDENTITIES, OTHER_SITE_ID, SITE_ID } from './identities';
import {
  createClient,
  getDecision,
  readDocument,
  seedDocument,
  setUpRulesEnvironment,
} from './rulesEnvironment';

const MARGIN_MS = 5 * MINUTE_MS;
const GRACE_END_AGE_MS = SESSION_DURATION_MS + SESSION_GRACE_MS;
const SITE_PATH = `sites/${SITE_ID}`;

function createGuardClient(sessionAgeMs, userFields = {}) {
  return createClient({ ...IDENTITIES.guard, sessionAgeMs }, userFields);
}

async function seedRecord(name, userId, overrides = {}) {
  const record = createRecordFixture(name, userId, overrides);
  const path = `${name}/${record.id}`;
  await seedDocument(path, record);
  return path;
}

setUpRulesEnvironment();

describe('a staff session', () => {
  it.each([
    ['allowed', 'shortly before', SESSION_DURATION_MS - MARGIN_MS],
    ['denied', 'at', SESSION_DURATION_MS],
  ])('is %s to read %s SESSION_DURATION_MS', async (expected, _, sessionAgeMs) => {
    const guard = await createGuardClient(sessionAgeMs);

    expect(await getDecision(readDocument(guard, SITE_PATH))).toBe(expected);
  });

  it.each([
    ['the removal of its role', { role: undefined }],
    ['a move to another site', { siteId: OTHER_SITE_ID }],
    ['the removal of its site', { siteId: undefined }],
  ])('is denied to read with a token from before %s', async (_, userFields) => {
    const supervisor = await createClient(IDENTITIES.supervisor, userFields);

    expect(await getDecision(readDocument(supervisor, SITE_PATH))).toBe('denied');
  });

  it('is denied to read with an unknown role', async () => {
    const client = await createClient({ role: 'resident', siteId: SITE_ID });

    expect(await getDecision(readDocument(client, SITE_PATH))).toBe('denied');
  });
});

describe('a token from before a change to another staff role', () => {
  it.each(CLIENT_COLLECTION_NAMES)('is allowed to create %s', async (name) => {
    const promotedGuard = await createClient(IDENTITIES.guard, { role: 'supervisor' });

    expect(await getCreateDecision(promotedGuard, name)).toBe('allowed');
  });

  it('is denied to read a supervisor alert after a demotion', async () => {
    const path = `supervisorAlerts/${randomUUID()}`;
    await seedDocument(path, { siteId: SITE_ID });
    const demotedSupervisor = await createClient(IDENTITIES.supervisor, { role: 'guard' });

    expect(await getDecision(readDocument(demotedSupervisor, path))).toBe('denied');
  });
});

describe.each(CLIENT_COLLECTION_NAMES)('%s in the grace period', (name) => {
  const { ownerField, timeField } = CLIENT_RECORDS[name];
  const sessionAgeMs = GRACE_END_AGE_MS - MARGIN_MS;
  let expiryMs;
  let guard;

  beforeAll(async () => {
    expiryMs = Date.now() - sessionAgeMs + SESSION_DURATION_MS;
    guard = await createGuardClient(sessionAgeMs);
  });

  it('accepts a record made before expiry', async () => {
    const overrides = { [timeField]: expiryMs - MINUTE_MS };

    expect(await getCreateDecision(guard, name, overrides)).toBe('allowed');
  });

  it('accepts a record made after expiry only if it is a panic alert', async () => {
    const decision = await getCreateDecision(guard, name, { [timeField]: expiryMs + MINUTE_MS });

    expect(decision).toBe(name === 'panicAlerts' ? 'allowed' : 'denied');
  });

  it('allows the owner to read a record back', async () => {
    const path = await seedRecord(name, guard.userId);

    expect(await getDecision(readDocument(guard, path))).toBe('allowed');
  });

  it('allows a read of a missing record', async () => {
    expect(await getDecision(readDocument(guard, `${name}/${randomUUID()}`))).toBe('allowed');
  });

  it('denies a read of an own record at a former site', async () => {
    const path = await seedRecord(name, guard.userId, { siteId: OTHER_SITE_ID });

    expect(await getDecision(readDocument(guard, path))).toBe('denied');
  });

  it('denies a query for own records', async () => {
    const ownRecords = query(
      collection(guard.firestore, name),
      where('siteId', '==', SITE_ID),
      where(ownerField, '==', guard.userId),
    );

    expect(await getDecision(getDocsFromServer(ownRecords))).toBe('denied');
  });
});

describe('a listener in the grace period', () => {
  it('receives an own panic alert that did not exist at registration', async () => {
    const guard = await createGuardClient(SESSION_DURATION_MS + MARGIN_MS);
    const id = randomUUID();
    const states = [];
    const reference = doc(guard.firestore, 'panicAlerts', id);
    addTestCleanup(onSnapshot(reference, (snapshot) => states.push(snapshot.get('state'))));
    await waitUntil(() => states);

    await seedRecord('panicAlerts', guard.userId, { id, state: 'acknowledged' });

    await waitUntil(() => expect(states).toEqual([undefined, 'acknowledged']));
  });
});

describe.each([
  ['after the grace period', GRACE_END_AGE_MS, {}],
  ['with a disabled account in the grace period', SESSION_DURATION_MS, { disabled: true }],
])('%s', (_, sessionAgeMs, userFields) => {
  let guard;

  beforeAll(async () => {
    guard = await createGuardClient(sessionAgeMs, userFields);
  });

  it.each(CLIENT_COLLECTION_NAMES)('denies a record made before expiry in %s', async (name) => {
    const overrides = { [CLIENT_RECORDS[name].timeField]: Date.now() - sessionAgeMs - DAY_MS };

    expect(await getCreateDecision(guard, name, overrides)).toBe('denied');
  });

  it.each(CLIENT_COLLECTION_NAMES)('denies a read of an own record in %s', async (name) => {
    const path = await seedRecord(name, guard.userId);

    expect(await getDecision(readDocument(guard, path))).toBe('denied');
  });
});
