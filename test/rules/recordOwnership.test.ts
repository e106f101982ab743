import { randomUUID } from 'node:crypto';

import { DAY_MS, MAX_NAME_LENGTH } from '@domain';

import {
  CLIENT_COLLECTION_NAMES,
  CLIENT_RECORDS,
  createRecordFixture,
  getCreateDecision,
} from './clientRecords';
import { IDENTITIES, OTHER_SITE_ID } from './identities';
import {
  createClient,
  getDecision,
  readDocument,
  setUpRulesEnvironment,
  writeDocument,
} from './rulesEnvironment';

let guard;

setUpRulesEnvironment();

beforeAll(async () => {
  guard = await createClient(IDENTITIES.guard);
});

describe.each(CLIENT_COLLECTION_NAMES)('a client record in %s', (name) => {
  const { nameField, ownerField, timeField } = CLIENT_RECORDS[name];

  it.each([
    ['an action time ahead of the server', { [timeField]: Date.now() + DAY_MS }],
    ['an action time before the session', { [timeField]: Date.now() - 3 * DAY_MS }],
    ['an owner name from before a rename', { [nameField]: 'Ana Ruiz Soto' }],
    ['an empty owner name', { [nameField]: '' }],
    ['an owner name of MAX_NAME_LENGTH', { [nameField]: '李'.repeat(MAX_NAME_LENGTH) }],
  ])('is allowed with %s', async (_, overrides) => {
    expect(await getCreateDecision(guard, name, overrides)).toBe('allowed');
  });

  it.each([
    ['another owner', { [ownerField]: 'another-guard' }],
    ['another site', { siteId: OTHER_SITE_ID }],
    ['an id field that differs from the document id', { id: randomUUID() }],
    ['a receivedAt from the phone', { receivedAt: Date.now() }],
    ['an action time that is not a timestamp', { [timeField]: '2027-01-15' }],
    ['an owner name that is not a string', { [nameField]: ['Ana'] }],
    ['an owner name above MAX_NAME_LENGTH', { [nameField]: 'a'.repeat(MAX_NAME_LENGTH + 1) }],
    ['an extra field', { role: 'admin' }],
  ])('is denied with %s', async (_, overrides) => {
    expect(await getCreateDecision(guard, name, overrides)).toBe('denied');
  });

  it.each(Object.keys(createRecordFixture(name, '')))('is denied without %s', async (field) => {
    expect(await getCreateDecision(guard, name, { [field]: undefined })).toBe('denied');
  });

  it.each([
    ['is not a uuid', 'record-1'],
    ['is the id of an entry event', `${randomUUID()}-entry`],
    ['is the id of an exit event', `${randomUUID()}-exit`],
    ['contains "/" and so names a subcollection', `${randomUUID()}/${name}/${randomUUID()}`],
  ])('is denied with an id that %s', async (_, id) => {
    const record = createRecordFixture(name, guard.userId, { id });

    expect(await getDecision(writeDocument(guard, `${name}/${id}`, record))).toBe('denied');
  });

  it('is denied when it is written a second time', async () => {
    const record = createRecordFixture(name, guard.userId);
    const path = `${name}/${record.id}`;
    await writeDocument(guard, path, record);

    expect(await getDecision(writeDocument(guard, path, record))).toBe('denied');
  });

  it('can be read before it exists', async () => {
    expect(await getDecision(readDocument(guard, `${name}/${randomUUID()}`))).toBe('allowed');
  });
});
