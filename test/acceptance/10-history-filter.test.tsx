import {
  addEvents,
  getListedNames,
  openHistory,
  searchHistory,
  selectFilter,
  waitForEndOfList,
} from '../app/history/historySupport';
import { createSiteFixture } from '../support';

test('lists only the denied events that have the typed plate', async () => {
  const fixture = await createSiteFixture();
  await addEvents(fixture, [
    { movement: 'entry', plate: 'KLM-482', visitorName: 'Marta Gil' },
    { movement: 'denied', plate: 'KLM-482', reason: 'expired', visitorName: 'Tom Becker' },
    { movement: 'exit', plate: 'KLM-482', visitorName: 'Elif Demir' },
    { movement: 'denied', plate: 'JQA-550', reason: 'revoked', visitorName: 'Omar Haddad' },
    { movement: 'entry', visitorName: 'Lena Weiss' },
    { movement: 'denied', reason: 'no_identification', visitorName: 'Rui Costa' },
    { movement: 'exit', plate: 'PXD-118', visitorName: 'Samuel Osei' },
    { movement: 'denied', plate: 'KLM-482', reason: 'already_used', visitorName: 'Priya Nair' },
    { movement: 'denied', plate: 'KLM-900', reason: 'expired', visitorName: 'Hana Kim' },
    { movement: 'entry', plate: 'TRK-9041', visitorName: 'Daniel Okafor' },
  ]);
  const app = await openHistory(fixture);
  await waitForEndOfList(app);
  expect(getListedNames(app)).toHaveLength(10);

  await selectFilter(app, 'Movement', 'Denied');
  await searchHistory(app, 'klm-482');
  await waitForEndOfList(app);

  expect(getListedNames(app)).toEqual(['Priya Nair', 'Tom Becker']);
});
