import { waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { DAY_MS, MAX_NOTE_LENGTH } from '@domain';

import { createSiteFixture } from '../../support';
import { pressButton, typeText, waitForOutboxEmpty } from '../../support/phone';
import {
  admitPassHolder,
  logExit,
  openExitScreen,
  openTab,
  renderSyncedApp,
} from '../../support/phone/visitActions';

const SEARCH_LABEL = 'Name, plate or unit';

let fixture, guard;

function formatUtcTime(instantMs) {
  return new Date(instantMs).toISOString().slice(11, 16);
}

beforeEach(async () => {
  fixture = await createSiteFixture({ timezone: 'UTC' });
  guard = await fixture.addStaff();
});

describe('Inside', () => {
  test('searches by name, plate and unit, ignoring case and accents', async () => {
    const unit = await fixture.addUnit('C-31');
    await fixture.addVisit(guard, {
      plate: 'KLM-482',
      unitId: unit.id,
      visitorName: 'Inés de la Peña',
    });
    await fixture.addVisit(guard, { visitorName: 'Rui Costa' });
    const app = await renderSyncedApp(guard);
    await openTab(app, 'Inside');

    for (const query of ['ines pena', 'PEÑA', 'm48', 'c31']) {
      await typeText(app, SEARCH_LABEL, query);

      expect(await app.findByText('Inés de la Peña')).toBeOnTheScreen();
      expect(app.queryByText('Rui Costa')).toBeNull();
    }
  });

  test('clears the search after an exit', async () => {
    await fixture.addVisit(guard);
    await fixture.addVisit(guard, { visitorName: 'Rui Costa' });
    const app = await renderSyncedApp(guard);
    await openTab(app, 'Inside');
    await typeText(app, SEARCH_LABEL, 'rui');
    await pressButton(app, /^Rui Costa/);
    await pressButton(app, 'Confirm exit');

    await pressButton(app, 'Visitors inside: 1');

    expect(await app.findByText('Laura Mendez')).toBeOnTheScreen();
  });

  test('marks an entry as pending until the server holds it', async () => {
    const { qrText } = await fixture.addPass();
    const app = await renderSyncedApp(guard);
    app.phone.goOffline();
    await admitPassHolder(app, qrText);
    await openTab(app, 'Inside');
    await app.findByRole('button', { name: /^Laura Mendez.*Pending$/ });

    app.phone.goOnline();

    await waitFor(() => expect(app.queryByText('Pending')).toBeNull());
    expect(app.getByText('Laura Mendez')).toBeOnTheScreen();
  });

  test('does not render a row again after an unrelated store change', async () => {
    // The duration text of a visit this old changes only once an hour.
    await fixture.addVisit(guard, { entryAt: Date.now() - 2 * DAY_MS });
    const app = await renderSyncedApp(guard);
    await openTab(app, 'Inside');
    // Each render of the row creates a new props object for its title.
    const titleProps = (await app.findByText('Laura Mendez')).props;

    app.phone.goOffline();
    await app.findByText('Offline', { includeHiddenElements: true });

    expect(app.getByText('Laura Mendez').props).toBe(titleProps);
  });
});

describe('Exit', () => {
  let visit;

  beforeEach(async () => {
    visit = await fixture.addVisit(guard);
  });

  test('keeps the note when the guard leaves and returns, and stores it with the exit', async () => {
    const app = await renderSyncedApp(guard);
    await openExitScreen(app, 'Laura Mendez');
    await typeText(app, 'Note', ' Left with a sofa ');
    await pressButton(app, 'Back');
    await openTab(app, 'Dashboard');

    await logExit(app, 'Laura Mendez');
    await waitForOutboxEmpty(app);

    expect((await fixture.getRecord('visits', visit.id)).exitNote).toBe('Left with a sofa');
  });

  test('refuses a note above the length limit', async () => {
    const app = await renderSyncedApp(guard);
    await openExitScreen(app, 'Laura Mendez');
    await typeText(app, 'Note', 'x'.repeat(MAX_NOTE_LENGTH + 1));

    await pressButton(app, 'Confirm exit');

    expect(await app.findByText('Use 1000 characters or fewer.')).toBeOnTheScreen();
    expect(app.phone.network.getRequests('closeVisit')).toEqual([]);
  });

  test('reports a storage failure and keeps the note', async () => {
    const app = await renderSyncedApp(guard);
    await openExitScreen(app, 'Laura Mendez');
    await typeText(app, 'Note', 'Left with a sofa');
    app.phone.controls.storage.addFault({ kind: 'fail', operation: 'write' });

    await pressButton(app, 'Confirm exit');

    expect(await app.findByText('Exit not saved')).toBeOnTheScreen();
    expect(app.getByLabelText('Note')).toHaveDisplayValue('Left with a sofa');
  });

  test('replaces the form when another gate logs the exit', async () => {
    const app = await renderSyncedApp(guard);
    await openExitScreen(app, 'Laura Mendez');

    const { visit: closedVisit } = await fixture.callAs(guard, 'closeVisit', {
      exitAt: Date.now(),
      id: randomUUID(),
      visitId: visit.id,
    });

    const message = `Already exited at ${formatUtcTime(closedVisit.exitAt)}`;
    expect(await app.findByText(message)).toBeOnTheScreen();
    expect(app.queryByRole('button', { name: 'Confirm exit' })).toBeNull();
  });

  test('keeps the first of two exits, whose time the second phone shows', async () => {
    const secondGuard = await fixture.addStaff('guard', 'Marco Silva');
    const firstApp = await renderSyncedApp(guard);
    const secondApp = await renderSyncedApp(secondGuard);
    secondApp.phone.goOffline();
    await logExit(firstApp, 'Laura Mendez');
    await waitForOutboxEmpty(firstApp);
    await logExit(secondApp, 'Laura Mendez');
    const { exitAt } = await fixture.getRecord('visits', visit.id);

    secondApp.phone.goOnline();

    const message = `Already exited at ${formatUtcTime(exitAt)}`;
    expect(await secondApp.findByText(message)).toBeOnTheScreen();
    await waitForOutboxEmpty(secondApp);
    expect(secondApp.getByRole('button', { name: 'Exits today: 1' })).toBeOnTheScreen();
    expect((await fixture.getRecord('visits', visit.id)).exitGuardId).toBe(guard.id);
  });
});
