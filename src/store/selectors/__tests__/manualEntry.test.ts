import { cacheRecords, createStore, startSession } from '../..';
import { selectRecentVisitors, selectSearchableUnits } from '../manualEntry';

function createState(recordLists) {
  const store = createStore();
  store.dispatch(startSession({ userId: 'ana' }));
  store.dispatch(cacheRecords(recordLists));
  return store.getState();
}

test('units sort by the value of their numbers', () => {
  const units = ['B-1', 'A-12', 'A-9'].map((label) => ({ id: label, label }));

  const sortedUnits = selectSearchableUnits(createState({ units }));

  expect(sortedUnits.map(({ unitLabel }) => unitLabel)).toEqual(['A-9', 'A-12', 'B-1']);
});

test('recent visitors contain only the latest entry of each visitor', () => {
  const entry = { movement: 'entry', plate: 'TRK-9041', visitorName: 'Carlos' };
  const accessEvents = [
    { ...entry, at: 1, id: 'earlier' },
    { ...entry, at: 2, id: 'latest' },
    { at: 3, id: 'denial', movement: 'denied', visitorName: 'Raúl' },
  ];

  const entries = selectRecentVisitors(createState({ accessEvents }));

  expect(entries.map(({ id }) => id)).toEqual(['latest']);
});
