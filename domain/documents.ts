// Firestore documents hold instants as timestamps; records hold epoch milliseconds. These two
// functions convert between them for the Admin, full and lite SDKs alike.

const INSTANT_FIELD_PATTERN = /^(at|validFrom|validTo|.+At)$/;

/** Converts instant fields to dates and omits undefined fields, at any depth. */
export function toDocumentData(record: object): Record<string, unknown> {
  const entries = Object.entries(record)
    .filter(([, value]) => value !== undefined)
    .map(([field, value]): [string, unknown] => [field, toDocumentValue(field, value)]);
  return Object.fromEntries(entries);
}

function toDocumentValue(field: string, value: unknown): unknown {
  if (typeof value === 'number' && INSTANT_FIELD_PATTERN.test(field)) {
    return new Date(value);
  }
  if (Array.isArray(value)) {
    return value.map((element) => toDocumentValue(field, element));
  }
  return isPlainObject(value) ? toDocumentData(value) : value;
}

// A class instance, such as a date or a server timestamp sentinel, is already a Firestore value.
function isPlainObject(value: unknown): value is object {
  return typeof value === 'object' && value?.constructor?.name === 'Object';
}

/** Converts timestamps to whole milliseconds, and omits the query-only field `searchTokens`. */
export function fromDocumentData<StoredRecord>(data: Record<string, unknown>): StoredRecord {
  const { searchTokens, ...fields } = data;
  const entries = Object.entries(fields).map(([field, value]) => [field, fromDocumentValue(value)]);
  return Object.fromEntries(entries) as StoredRecord;
}

function fromDocumentValue(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if (Array.isArray(value)) {
    return value.map(fromDocumentValue);
  }
  return isTimestamp(value) ? Math.floor(value.toMillis()) : fromDocumentData({ ...value });
}

function isTimestamp(value: object): value is { toMillis(): number } {
  return 'toMillis' in value && typeof value.toMillis === 'function';
}
