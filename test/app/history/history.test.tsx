import { act, fireEvent } from '@testing-library/react-native';
import { DateTime } from 'luxon';

import * as queries from '@/data/services/queries';
import { DAY_MS } from '@domain';

import { createSiteFixture, waitUntil } from '../../support';
import { pressButton, typeText } from '../../support/phone';
import { admitPassHolder, openTab } from '../../support/phone/visitActions';
import {
  addEvents,
  getListedNames,
  openHistory,
  searchHistory,
  selectFilter,
  signInAsGuard,
  waitForEndOfList,
} from './historySupport';

// Older than the listener's window, so only History's own queries return these events.
const LAST_WEEK_MS = Date.now() - 6 * DAY_MS;
const { fetchPage } = queries;

/** The fault proxy cannot select one Firestore query, so these tests observe the real function. */
function spyOnPageRequests() {
  return jest.spyOn(queries, 'fetchPage');
}

async function createSiteWithEvents(events, newestAt?) {
  const fixture = await createSiteFixture();
  await addEvents(fixture, events, newestAt);
  return fixture;
}

afterEach(() => jest.restoreAllMocks());

describe('with a log of several pages', () => {
  let fixture;

  beforeAll(async () => {
    const newerEvents = Array(130).fill({});
    fixture = await createSiteWithEvents(
      [...newerEvents, { visitorName: 'Inés de la Peña' }],
      LAST_WEEK_MS,
    );
  });

  test.each(['ines pena', 'PEÑA'])('finds a name beyond the first page with "%s"', async (text) => {
    const app = await openHistory(fixture);
    await app.findByText('Visitor 0');

    await searchHistory(app, text);
    await waitForEndOfList(app);

    expect(getListedNames(app)).toEqual(['Inés de la Peña']);
  });

  test('reads at most 60 documents for the first page', async () => {
    const app = await signInAsGuard(fixture);
    const pageRequests = spyOnPageRequests();

    await openTab(app, 'History');
    await app.findByText('Visitor 0');

    const pages = await Promise.all(pageRequests.mock.results.map(({ value }) => value));
    expect(pages).toHaveLength(1);
    expect(pages[0].records.length).toBeLessThanOrEqual(60);
  });

  test('continues after the last event when the end of the list is reached', async () => {
    const app = await openHistory(fixture);
    await app.findByText('Visitor 0');
    const pageRequests = spyOnPageRequests();

    fireEvent(app.getByTestId('history-list'), 'endReached');

    const { records } = await pageRequests.mock.results[0].value;
    expect(records[0].visitorName).toBe('Visitor 50');
  });
});

test('keeps the results of a newer search when an older one is answered late', async () => {
  const events = [{ visitorName: 'Marta Gil' }, { visitorName: 'Omar Haddad' }];
  const app = await openHistory(await createSiteWithEvents(events, LAST_WEEK_MS));
  await waitForEndOfList(app);
  let releaseResponse;
  const pageRequests = spyOnPageRequests().mockImplementationOnce(async (...parameters) => {
    const page = await fetchPage(...parameters);
    return new Promise((resolve) => (releaseResponse = () => resolve(page)));
  });
  await searchHistory(app, 'marta');
  await waitUntil(() => releaseResponse !== undefined);
  await searchHistory(app, 'omar');
  await waitForEndOfList(app);

  await act(async () => {
    releaseResponse();
    await pageRequests.mock.results[0].value;
  });

  expect(getListedNames(app)).toEqual(['Omar Haddad']);
});

test('loads the events after Retry when the first request failed', async () => {
  const app = await signInAsGuard(await createSiteWithEvents([{}], LAST_WEEK_MS));
  spyOnPageRequests().mockRejectedValueOnce(new Error('query failed'));
  await openTab(app, 'History');
  await app.findByText("Couldn't load History");

  await pressButton(app, 'Retry');

  expect(await app.findByText('Visitor 0')).toBeTruthy();
});

test('lists a new event without another request', async () => {
  const fixture = await createSiteWithEvents([{}]);
  const app = await openHistory(fixture);
  await waitForEndOfList(app);
  const pageRequests = spyOnPageRequests();

  await addEvents(fixture, [{ visitorName: 'Marta Gil' }]);

  await waitUntil(() => expect(getListedNames(app)).toContain('Marta Gil'));
  expect(pageRequests).not.toHaveBeenCalled();
});

test('searches the cached events offline, with a notice', async () => {
  const events = [{ visitorName: 'Marta Gil' }, { visitorName: 'Omar Haddad' }];
  const app = await signInAsGuard(await createSiteWithEvents(events));
  app.phone.goOffline();
  await openTab(app, 'History');

  await searchHistory(app, 'marta');

  expect(await app.findByText('Offline. Showing events saved on this phone.')).toBeTruthy();
  expect(getListedNames(app)).toEqual(['Marta Gil']);
});

test('says so when no event matches the search', async () => {
  const app = await openHistory(await createSiteWithEvents([{}]));

  await searchHistory(app, 'marta');

  expect(await app.findByText('No events match filters')).toBeOnTheScreen();
});

test('loads older events when the connection returns', async () => {
  const app = await signInAsGuard(await createSiteWithEvents([{}], LAST_WEEK_MS));
  app.phone.goOffline();
  await openTab(app, 'History');
  await app.findByText('No events on this phone');

  app.phone.goOnline();

  expect(await app.findByText('Visitor 0')).toBeTruthy();
});

test('marks an entry as pending until the server has it', async () => {
  const fixture = await createSiteFixture();
  const { qrText } = await fixture.addPass();
  const app = await signInAsGuard(fixture);
  app.phone.goOffline();
  await admitPassHolder(app, qrText);
  await openTab(app, 'History');
  expect(await app.findByText('Pending')).toBeTruthy();

  app.phone.goOnline();

  await waitUntil(() => expect(app.queryByText('Pending')).toBeNull());
  expect(getListedNames(app)).toEqual(['Laura Mendez']);
});

test('leads from a refused event to Pending items', async () => {
  const fixture = await createSiteFixture();
  const { qrText } = await fixture.addPass();
  const app = await signInAsGuard(fixture);
  const action = { code: 'invalid-argument', kind: 'error' } as const;
  app.phone.network.addRule({ action, target: 'admitVisit' });
  await admitPassHolder(app, qrText);
  await openTab(app, 'History');
  await pressButton(app, /^Laura Mendez, Entry/);

  await pressButton(app, 'See pending items');

  expect(await app.findByText('The server did not accept it.')).toBeTruthy();
});

test("limits a custom range to whole days of the site's timezone", async () => {
  const getInstant = (time) => DateTime.fromISO(time, { zone: 'America/Mexico_City' }).toMillis();
  const fixture = await createSiteWithEvents([
    { at: getInstant('2025-03-06T00:00'), visitorName: 'After range' },
    { at: getInstant('2025-03-05T23:59'), visitorName: 'Last minute' },
    { at: getInstant('2025-03-03T00:00'), visitorName: 'First minute' },
    { at: getInstant('2025-03-02T23:59'), visitorName: 'Before range' },
  ]);
  const app = await openHistory(fixture);

  await selectFilter(app, 'Date', 'Custom range');
  await typeText(app, 'From', '2025-03-03');
  await typeText(app, 'To', '2025-03-05');
  await pressButton(app, 'Show events');
  await waitForEndOfList(app);

  expect(getListedNames(app)).toEqual(['First minute', 'Last minute']);
});

test('combines the date, movement, pass type and text filters', async () => {
  const match = { movement: 'exit', passType: 'permanent', unitLabel: 'B-204' };
  const fixture = await createSiteWithEvents(
    [
      { ...match, visitorName: 'Match' },
      { ...match, movement: 'entry' },
      { ...match, passType: 'single' },
      { ...match, unitLabel: 'B-110' },
      { ...match, at: Date.now() - 40 * DAY_MS },
    ],
    LAST_WEEK_MS,
  );
  const app = await openHistory(fixture);

  await selectFilter(app, 'Date', 'Last 30 days');
  await selectFilter(app, 'Movement', 'Exit');
  await selectFilter(app, 'Pass type', 'Permanent');
  await searchHistory(app, 'b-204');
  await waitForEndOfList(app);

  expect(getListedNames(app)).toEqual(['Match']);
});

test("replaces the filters with today's exits when that counter is pressed", async () => {
  const nowMs = Date.now();
  const fixture = await createSiteWithEvents([
    { at: nowMs, movement: 'exit', visitorName: 'Exit today' },
    { at: nowMs, movement: 'entry' },
    { at: LAST_WEEK_MS, movement: 'exit' },
  ]);
  const app = await openHistory(fixture);
  await searchHistory(app, 'nobody');
  await openTab(app, 'Dashboard');

  await pressButton(app, /^Exits today/);
  await waitForEndOfList(app);

  expect(getListedNames(app)).toEqual(['Exit today']);
});
