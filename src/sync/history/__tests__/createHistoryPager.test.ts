import { createHistoryPager } from '../createHistoryPager';

const PAGE_SIZE = 50;

function createEvents(count, getName = () => 'Marta Gil') {
  return Array.from({ length: count }, (_, index) => ({
    at: count - index,
    id: `event-${index}`,
    unitLabel: 'A-1',
    visitorName: getName(index),
  }));
}

/** The cursor is the index of the next event. */
function createPageSource(events) {
  return jest.fn(async (startIndex = 0) => {
    const records = events.slice(startIndex, startIndex + PAGE_SIZE);
    const nextCursor = records.length === PAGE_SIZE ? startIndex + PAGE_SIZE : undefined;
    return { nextCursor, records };
  });
}

test('returns every event once and in order', async () => {
  const events = createEvents(120);
  const pager = createHistoryPager(createPageSource(events), '');

  await pager.resumeLoading();
  await pager.loadNextPage();
  await pager.loadNextPage();

  expect(pager.getPages()).toMatchObject({ events, status: 'complete' });
});

test('keeps reading until a page of events matches', async () => {
  const events = createEvents(500, (index) => (index % 2 ? 'Marta Gil' : 'Marta Ruiz'));
  const pager = createHistoryPager(createPageSource(events), 'marta gil');

  await pager.resumeLoading();

  expect(pager.getPages().events).toHaveLength(PAGE_SIZE);
  expect(pager.getPages().status).toBe('has_more');
});

test('reads through pages that have no match', async () => {
  const events = createEvents(170, (index) => (index === 160 ? 'Marta Gil' : 'Marta Ruiz'));
  const pager = createHistoryPager(createPageSource(events), 'marta gil');

  await pager.resumeLoading();

  expect(pager.getPages()).toMatchObject({ events: [events[160]], status: 'complete' });
});

test('makes no further request after pauseLoading', async () => {
  const fetchEvents = createPageSource(createEvents(500));
  const pager = createHistoryPager(fetchEvents, 'nobody');

  const load = pager.resumeLoading();
  pager.pauseLoading();
  await load;

  expect(fetchEvents).toHaveBeenCalledTimes(1);
});

test('adds a page once when a paused load is resumed before its response', async () => {
  const events = createEvents(10);
  const pager = createHistoryPager(createPageSource(events), '');

  const firstLoad = pager.resumeLoading();
  pager.pauseLoading();
  await Promise.all([firstLoad, pager.resumeLoading()]);

  expect(pager.getPages().events).toEqual(events);
});

test('ignores loadNextPage during a load', async () => {
  const fetchEvents = createPageSource(createEvents(500));
  const pager = createHistoryPager(fetchEvents, '');

  await Promise.all([pager.resumeLoading(), pager.loadNextPage()]);

  expect(fetchEvents).toHaveBeenCalledTimes(1);
});

test('resumes at the page that failed', async () => {
  const events = createEvents(70);
  const fetchEvents = createPageSource(events);
  const pager = createHistoryPager(fetchEvents, '');
  await pager.resumeLoading();
  fetchEvents.mockRejectedValueOnce(new Error('query failed'));
  await pager.loadNextPage();
  expect(pager.getPages().status).toBe('failed');

  await pager.resumeLoading();

  expect(pager.getPages()).toMatchObject({ events, status: 'complete' });
});
