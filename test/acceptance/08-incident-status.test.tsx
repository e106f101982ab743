import { createSiteFixture } from '../support';
import { pressButton, typeText } from '../support/phone';
import { addIncident, openIncident } from '../support/phone/incidentActions';
import { renderSyncedApp } from '../support/phone/visitActions';

let fixture;
let guard;
let incident;

beforeEach(async () => {
  fixture = await createSiteFixture();
  guard = await fixture.addStaff();
  incident = await addIncident(fixture, guard, { status: 'open' });
});

test('a guard who views an open incident sees no status controls', async () => {
  const app = await renderSyncedApp(guard);

  await openIncident(app);

  expect(app.getByText(incident.description)).toBeOnTheScreen();
  expect(app.queryByRole('button', { name: /in progress|Resolve|Close/ })).toBeNull();
  expect(app.queryByLabelText('Resolution note')).toBeNull();
});

test('a supervisor cannot resolve an incident until a note is given', async () => {
  const app = await renderSyncedApp(await fixture.addStaff('supervisor'));
  await openIncident(app);
  await pressButton(app, 'Mark in progress');

  expect(await app.findByRole('button', { busy: false, name: 'Resolve' })).toBeDisabled();
  expect(app.getByText('Add a note to resolve this incident.')).toBeOnTheScreen();
  await typeText(app, 'Resolution note', '  \n ');
  expect(app.getByRole('button', { name: 'Resolve' })).toBeDisabled();

  await typeText(app, 'Resolution note', 'Fence repaired.');
  await pressButton(app, 'Resolve');

  expect(await app.findByText('Fence repaired.')).toBeOnTheScreen();
  expect(await fixture.getRecord('incidents', incident.id)).toMatchObject({
    resolutionNote: 'Fence repaired.',
    status: 'resolved',
  });
});
