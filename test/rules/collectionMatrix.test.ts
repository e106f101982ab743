import {
  collection,
  deleteDoc,
  doc,
  getDocsFromServer,
  query,
  updateDoc,
  where,
} from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import { CLIENT_RECORDS, createRecordFixture } from './clientRecords';
import { getInterfaceKeys } from './getInterfaceKeys';
import { IDENTITIES, mapIdentities, NOBODY, SITE_ID, STAFF, SUPERVISORS } from './identities';
import {
  createClient,
  getDecision,
  readDocument,
  readRules,
  seedDocument,
  setUpRulesEnvironment,
  writeDocument,
} from './rulesEnvironment';

// Who may perform each operation on the data of SITE_ID. An operation that a row omits is denied
// to everybody. The existing document belongs to `guard`; a created one belongs to its caller.
const ACCESS_MATRIX = {
  accessEvents: { create: STAFF, get: STAFF, list: STAFF },
  approvalRequests: { get: STAFF, list: STAFF },
  handoverNotes: { create: STAFF, get: STAFF, list: STAFF },
  incidents: { create: STAFF, get: STAFF, list: STAFF },
  panicAlerts: { create: [...STAFF, 'expired'], get: STAFF, list: STAFF },
  passCodes: {},
  passes: { get: STAFF, list: STAFF },
  sites: { get: STAFF },
  supervisorAlerts: { get: SUPERVISORS, list: SUPERVISORS },
  triggerLeases: {},
  units: { get: STAFF, list: STAFF },
  users: { get: ['guard'], update: ['guard'] },
  visits: { get: STAFF, list: STAFF },
  watchlistEntries: { get: STAFF, list: STAFF },
};

const OPERATIONS = {
  create: (client, name) => {
    const record = createRecord(name, client.userId);
    return writeDocument(client, `${name}/${record.id}`, record);
  },
  delete: (client, _, path) => deleteDoc(doc(client.firestore, path)),
  get: (client, _, path) => readDocument(client, path),
  list: (client, name) =>
    getDocsFromServer(query(collection(client.firestore, name), where('siteId', '==', SITE_ID))),
  update: (client, name, path) =>
    updateDoc(doc(client.firestore, path), name === 'users' ? { pushToken: 'token' } : {}),
};

let clients;

function createRecord(name, userId) {
  return name in CLIENT_RECORDS
    ? createRecordFixture(name, userId)
    : { id: randomUUID(), siteId: SITE_ID };
}

async function seedExistingDocument(name) {
  if (name === 'users') {
    return `users/${clients.guard.userId}`;
  }
  const record = name === 'sites' ? { id: SITE_ID } : createRecord(name, clients.guard.userId);
  const path = `${name}/${record.id}`;
  await seedDocument(path, record);
  return path;
}

setUpRulesEnvironment();

beforeAll(async () => {
  clients = await mapIdentities((identity) => createClient(IDENTITIES[identity]));
});

describe.each([...Object.entries(ACCESS_MATRIX), ['unknownCollection', {}]])('%s', (name, row) => {
  let path;

  beforeAll(async () => {
    path = await seedExistingDocument(name);
  });

  it.each(Object.keys(OPERATIONS))('allows %s to exactly the listed identities', async (method) => {
    const allowedIdentities = row[method] ?? NOBODY;
    const expected = await mapIdentities((identity) =>
      allowedIdentities.includes(identity) ? 'allowed' : 'denied',
    );

    const decisions = await mapIdentities((identity) =>
      getDecision(OPERATIONS[method](clients[identity], name, path)),
    );

    expect(decisions).toEqual(expected);
  });

  it('denies a query without a siteId filter', async () => {
    const allDocuments = collection(clients.admin.firestore, name);

    expect(await getDecision(getDocsFromServer(allDocuments))).toBe('denied');
  });
});

describe('ACCESS_MATRIX', () => {
  const rowNames = Object.keys(ACCESS_MATRIX);

  it('has a row for each collection in CollectionRecords, and for triggerLeases', () => {
    const names = getInterfaceKeys('entities.ts', 'CollectionRecords');

    expect(new Set(rowNames)).toEqual(new Set([...names, 'triggerLeases']));
  });

  it('has a row for each match block in firestore.rules', () => {
    const paths = [...readRules().matchAll(/^\s*match \/([^/\s]+)/gm)].map(([, name]) => name);

    expect(new Set(rowNames)).toEqual(new Set(paths.filter((name) => name !== 'databases')));
  });
});
