import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  Firestore,
  Query,
  Transaction,
} from 'firebase-admin/firestore';

import { FieldValue } from 'firebase-admin/firestore';

import type { CollectionName, CollectionRecords } from '@domain';

import { createSearchTokens, fromDocumentData, toDocumentData } from '@domain';

import { RequestError } from './RequestError';

// Phones use `updatedAt` as a download cursor, so it must come from the database's clock.
const getCursorFields = (): DocumentData => ({ updatedAt: FieldValue.serverTimestamp() });

const DERIVED_FIELDS: {
  [Name in CollectionName]?: (record: CollectionRecords[Name]) => DocumentData;
} = {
  accessEvents: (event) => ({ searchTokens: createSearchTokens(event) }),
  passes: getCursorFields,
  units: getCursorFields,
};

/**
 * Returns the collection `name`, typed. Reads return records; `set` and `create` take whole records
 * and add the DERIVED_FIELDS. `update` bypasses the converter, so use `updateRecord`.
 */
export function getCollection<Name extends CollectionName>(
  firestore: Firestore,
  name: Name,
): CollectionReference<CollectionRecords[Name]> {
  return firestore.collection(name).withConverter<CollectionRecords[Name]>({
    fromFirestore: (snapshot) => fromDocumentData(snapshot.data()),
    toFirestore: (record: CollectionRecords[Name]) => ({
      ...toDocumentData(record),
      ...DERIVED_FIELDS[name]?.(record),
    }),
  });
}

export function getReference<Name extends CollectionName>(
  firestore: Firestore,
  name: Name,
  id: string,
): DocumentReference<CollectionRecords[Name]> {
  return getCollection(firestore, name).doc(id);
}

export async function findRecord<StoredRecord>(
  reference: DocumentReference<StoredRecord>,
  transaction?: Transaction,
): Promise<StoredRecord | undefined> {
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.data();
}

export async function findRecords<StoredRecord>(
  query: Query<StoredRecord>,
  transaction?: Transaction,
): Promise<StoredRecord[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((document) => document.data());
}

/** Treats a record of another site as missing, so that no response reveals it. */
export async function findSiteRecord<StoredRecord extends { siteId: string }>(
  reference: DocumentReference<StoredRecord>,
  siteId: string,
  transaction?: Transaction,
): Promise<StoredRecord | undefined> {
  const record = await findRecord(reference, transaction);
  return record?.siteId === siteId ? record : undefined;
}

/** As `findRecord`, but throws `not-found`. */
export async function getRecord<StoredRecord>(
  reference: DocumentReference<StoredRecord>,
  transaction?: Transaction,
): Promise<StoredRecord> {
  return (await findRecord(reference, transaction)) ?? throwNotFound(reference.path);
}

/** As `findSiteRecord`, but throws `not-found`. */
export async function getSiteRecord<StoredRecord extends { siteId: string }>(
  reference: DocumentReference<StoredRecord>,
  siteId: string,
  transaction?: Transaction,
): Promise<StoredRecord> {
  return (await findSiteRecord(reference, siteId, transaction)) ?? throwNotFound(reference.path);
}

/** Writes only `changes`, and returns `record` with them applied. */
export function updateRecord<StoredRecord extends object>(
  transaction: Transaction,
  reference: DocumentReference<StoredRecord>,
  record: StoredRecord,
  changes: Partial<StoredRecord>,
): StoredRecord {
  transaction.update(reference, toDocumentData(changes));
  return { ...record, ...changes };
}

/**
 * Reads the record, and writes the result of `getChanges`, in one transaction. Returns the record
 * unchanged when `getChanges` returns null. Throws `not-found` as `getSiteRecord` does.
 */
export function updateSiteRecord<StoredRecord extends { siteId: string }>(
  reference: DocumentReference<StoredRecord>,
  siteId: string,
  getChanges: (record: StoredRecord) => Partial<StoredRecord> | null,
): Promise<StoredRecord> {
  return reference.firestore.runTransaction(async (transaction) => {
    const record = await getSiteRecord(reference, siteId, transaction);
    const changes = getChanges(record);
    return changes ? updateRecord(transaction, reference, record, changes) : record;
  });
}

/** Stores `record` unless its id exists. A replay from the same site gets the stored record. */
export function createRecordOnce<StoredRecord extends { createdAt: number; siteId: string }>(
  reference: DocumentReference<StoredRecord>,
  record: NoInfer<StoredRecord>,
): Promise<{ isCreated: boolean; record: StoredRecord }> {
  return reference.firestore.runTransaction(async (transaction) => {
    const storedRecord = await findRecord(reference, transaction);
    if (!storedRecord) {
      transaction.create(reference, record);
      return { isCreated: true, record };
    }
    assertReplaySite(storedRecord, record.siteId, reference.id);
    // The SDK retries a commit whose result is unknown, so the record may be that of this call.
    return { isCreated: storedRecord.createdAt === record.createdAt, record: storedRecord };
  });
}

/** Refuses a client-generated `id` that a record of another site already has. */
export function assertReplaySite(record: { siteId: string }, siteId: string, id: string): void {
  if (record.siteId !== siteId) {
    throw new RequestError('already-exists', `id ${id} is already in use`);
  }
}

export function throwNotFound(path: string): never {
  throw new RequestError('not-found', `document ${path} was not found`);
}
