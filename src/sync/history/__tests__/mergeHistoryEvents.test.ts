import { mergeHistoryEvents } from '../mergeHistoryEvents';

const [newest, middle, oldest] = [3, 2, 1].map((at) => ({ at, id: `event-${at}` }));
const firstPage = { events: [middle], oldestReadMs: middle.at, status: 'has_more' };

test('lists the cached events before the first response', () => {
  const pages = { events: [], status: 'loading' };

  expect(mergeHistoryEvents(pages, [newest, oldest], false)).toEqual([newest, oldest]);
});

test('lists an event that is both cached and read once', () => {
  expect(mergeHistoryEvents(firstPage, [newest, middle], false)).toEqual([newest, middle]);
});

test('omits cached events beyond the pages read', () => {
  expect(mergeHistoryEvents(firstPage, [oldest], false)).toEqual([middle]);
});

test('includes cached events beyond the pages read while offline', () => {
  expect(mergeHistoryEvents(firstPage, [oldest], true)).toEqual([middle, oldest]);
});
