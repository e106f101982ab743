import { createSiteFixture } from '../support';
import { waitForOutboxEmpty } from '../support/phone';
import { logExit, renderSyncedApp } from '../support/phone/visitActions';

test('Log Exit lowers the inside count, raises exits today and sets exitAt', async () => {
  const fixture = await createSiteFixture();
  const guard = await fixture.addStaff();
  const visit = await fixture.addVisit(guard, { visitorName: 'Laura Mendez' });
  const app = await renderSyncedApp(guard);
  expect(app.getByRole('button', { name: 'Visitors inside: 1' })).toBeOnTheScreen();
  expect(app.getByRole('button', { name: 'Exits today: 0' })).toBeOnTheScreen();

  await logExit(app, 'Laura Mendez');
  await waitForOutboxEmpty(app);

  expect(app.getByRole('button', { name: 'Visitors inside: 0' })).toBeOnTheScreen();
  expect(app.getByRole('button', { name: 'Exits today: 1' })).toBeOnTheScreen();
  const storedVisit = await fixture.getRecord('visits', visit.id);
  expect(storedVisit).toMatchObject({ exitGuardId: guard.id, state: 'exited' });
  expect(storedVisit.exitAt).toBeGreaterThan(visit.entryAt);
});
