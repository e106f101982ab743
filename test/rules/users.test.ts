import { deleteField, doc, updateDoc } from 'firebase/firestore';

import { IDENTITIES, OTHER_SITE_ID, SITE_ID } from './identities';
import {
  connectClient,
  createClient,
  getDecision,
  readDocument,
  setUpRulesEnvironment,
  writeDocument,
} from './rulesEnvironment';

const ACCOUNTS = { ...IDENTITIES, moved: IDENTITIES.guard };
const MAX_PUSH_TOKEN_LENGTH = 4096;

function getUpdateDecision(client, changes, userId = client.userId) {
  return getDecision(updateDoc(doc(client.firestore, 'users', userId), changes));
}

setUpRulesEnvironment();

describe.each([
  // Account, get, set pushToken, remove pushToken
  ['guard', 'allowed', 'allowed', 'allowed'],
  ['admin', 'allowed', 'allowed', 'allowed'],
  ['disabled', 'allowed', 'denied', 'allowed'],
  ['moved', 'allowed', 'denied', 'allowed'],
  ['noSite', 'allowed', 'denied', 'allowed'],
  ['expired', 'denied', 'denied', 'allowed'],
  ['resident', 'denied', 'denied', 'denied'],
])('the own user document of the %s account', (name, expectedGet, expectedSet, expectedRemove) => {
  let client;

  beforeAll(async () => {
    const userFields = { pushToken: 'token-1', ...(name === 'moved' && { siteId: OTHER_SITE_ID }) };
    client = await createClient(ACCOUNTS[name], userFields);
  });

  it(`has get ${expectedGet}`, async () => {
    expect(await getDecision(readDocument(client, `users/${client.userId}`))).toBe(expectedGet);
  });

  it(`has a new pushToken ${expectedSet}`, async () => {
    expect(await getUpdateDecision(client, { pushToken: 'token-2' })).toBe(expectedSet);
  });

  it(`has the removal of pushToken ${expectedRemove}`, async () => {
    expect(await getUpdateDecision(client, { pushToken: deleteField() })).toBe(expectedRemove);
  });
});

describe('an update of a user document', () => {
  let guard;

  beforeAll(async () => {
    guard = await createClient(IDENTITIES.guard);
  });

  it.each([
    ['role', { role: 'admin' }],
    ['role together with pushToken', { pushToken: 'token', role: 'admin' }],
    ['siteId', { siteId: OTHER_SITE_ID }],
    ['displayName', { displayName: 'Luis Vega' }],
    ['an extra field', { isOwner: true }],
    ['a pushToken that is not a string', { pushToken: ['token'] }],
    ['an oversized pushToken', { pushToken: 'a'.repeat(MAX_PUSH_TOKEN_LENGTH + 1) }],
  ])('is denied for %s', async (_, changes) => {
    expect(await getUpdateDecision(guard, changes)).toBe('denied');
  });

  it('is denied when a disabled account enables itself', async () => {
    const client = await createClient(IDENTITIES.disabled);

    expect(await getUpdateDecision(client, { disabled: false })).toBe('denied');
  });

  it('is denied for the removal of the pushToken of another user', async () => {
    const { userId } = await createClient(IDENTITIES.supervisor, { pushToken: 'token' });

    expect(await getUpdateDecision(guard, { pushToken: deleteField() }, userId)).toBe('denied');
  });
});

describe('an account with staff claims and no user document', () => {
  it('cannot create its user document', async () => {
    const client = connectClient('new-user', IDENTITIES.admin);
    const user = { ...IDENTITIES.admin, disabled: false, id: client.userId };

    expect(await getDecision(writeDocument(client, `users/${client.userId}`, user))).toBe('denied');
  });

  it('cannot read its site', async () => {
    const client = connectClient('deleted-user', IDENTITIES.admin);

    expect(await getDecision(readDocument(client, `sites/${SITE_ID}`))).toBe('denied');
  });
});
