import { fieldOverrides, indexes } from '../../../../firestore.indexes.json';
import { defineHistoryQuery } from '../historyQuery';
import * as queryDefinitions from '../queryDefinitions';

// The emulator does not enforce composite indexes, so they are derived from the definitions.

const SITE_ID = 'site-1';

const ARGUMENT_LISTS = {
  defineActivePanicAlertsQuery: [[SITE_ID]],
  defineChangesQuery: [
    ['passes', SITE_ID, 0],
    ['units', SITE_ID, 0],
  ],
  defineClosedIncidentsQuery: [[SITE_ID]],
  defineLatestChangesQuery: [
    ['passes', SITE_ID, 0],
    ['units', SITE_ID, 0],
  ],
  defineLatestHandoverNotesQuery: [[SITE_ID]],
  defineOldActivePassesQuery: [[SITE_ID, 0]],
  defineOpenSupervisorAlertsQuery: [[SITE_ID]],
  defineOpenVisitsQuery: [[SITE_ID]],
  defineOwnApprovalRequestsQuery: [[SITE_ID, 'guard-1', 0]],
  defineRecentEventsQuery: [[SITE_ID, 0]],
  defineUnclosedIncidentsQuery: [[SITE_ID]],
  defineWatchlistQuery: [[SITE_ID]],
};

const HISTORY_CRITERIA = [
  { movement: 'denied' },
  { passType: 'single' },
  { range: { endMs: 1, startMs: 0 } },
  { searchText: 'laura' },
].reduce(
  (combinations, filter) => combinations.flatMap((other) => [other, { ...other, ...filter }]),
  [{ searchText: '' }],
);

// The query of admin/operations/exportEvents.ts.
const EVENT_EXPORT_QUERY = {
  collectionName: 'accessEvents',
  filters: [{ field: 'at', operator: '>=' }],
  order: { direction: 'asc', field: 'at' },
};

const QUERIES = [
  ...Object.entries(ARGUMENT_LISTS).flatMap(([name, argumentLists]) =>
    argumentLists.map((argumentList) => ({
      definition: queryDefinitions[name](...argumentList),
      name: `${name}(${argumentList})`,
    })),
  ),
  ...HISTORY_CRITERIA.map((criteria) => ({
    definition: defineHistoryQuery(SITE_ID, criteria),
    name: `History ${JSON.stringify(criteria)}`,
  })),
  { definition: EVENT_EXPORT_QUERY, name: 'the event export' },
];

function isInequality({ operator }) {
  return operator === '<' || operator === '>=';
}

/** Returns null for an unordered equality query, which merges single-field indexes. */
function deriveIndex({ collectionName, filters, order }) {
  const orderedFields = new Set(
    [order, ...filters.filter(isInequality)].flatMap((clause) => clause?.field ?? []),
  );
  if (orderedFields.size === 0) {
    return null;
  }
  const equalityFields = [{ field: 'siteId', operator: '==' }, ...filters]
    .filter((filter) => !isInequality(filter))
    .map(({ field, operator }) =>
      operator === 'array-contains'
        ? { arrayConfig: 'CONTAINS', fieldPath: field }
        : { fieldPath: field, order: 'ASCENDING' },
    );
  const direction = order?.direction === 'desc' ? 'DESCENDING' : 'ASCENDING';
  return {
    collectionGroup: collectionName,
    fields: [
      ...equalityFields,
      ...[...orderedFields].map((fieldPath) => ({ fieldPath, order: direction })),
    ],
    queryScope: 'COLLECTION',
  };
}

const compositeQueries = QUERIES.filter(({ definition }) => deriveIndex(definition));
const equalityQueries = QUERIES.filter(({ definition }) => !deriveIndex(definition));

test('has an argument list for every query definition', () => {
  expect(Object.keys(ARGUMENT_LISTS).sort()).toEqual(Object.keys(queryDefinitions).sort());
});

test.each(compositeQueries)('declares the composite index of $name', ({ definition }) => {
  expect(indexes).toContainEqual(deriveIndex(definition));
});

test.each(equalityQueries)('keeps the single-field indexes of $name', ({ definition }) => {
  const queriedFields = ['siteId', ...definition.filters.map(({ field }) => field)];
  const exemptedFields = fieldOverrides
    .filter(({ collectionGroup }) => collectionGroup === definition.collectionName)
    .map(({ fieldPath }) => fieldPath);

  expect(queriedFields.filter((field) => exemptedFields.includes(field))).toEqual([]);
});

test('declares no composite index that no query uses', () => {
  const derivedIndexes = compositeQueries.map(({ definition }) => deriveIndex(definition));

  expect(derivedIndexes).toEqual(expect.arrayContaining(indexes));
});
