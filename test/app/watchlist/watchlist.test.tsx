import { fireEvent } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { createSiteFixture } from '../../support';
import { pressButton, typeText } from '../../support/phone';
import { openTab, renderSyncedApp } from '../../support/phone/visitActions';

let app, fixture, supervisor;

async function fillNameEntry() {
  await pressButton(app, 'Add to watchlist');
  await typeText(app, 'Full name', 'Raúl Ibarra');
  await typeText(app, 'Reason', 'Barred by the board');
}

beforeEach(async () => {
  fixture = await createSiteFixture();
  supervisor = await fixture.addStaff('supervisor');
  app = await renderSyncedApp(supervisor);
  await openTab(app, 'Settings');
  await pressButton(app, /^Watchlist/);
});

test('stores a plate in its normalized form', async () => {
  await pressButton(app, 'Add to watchlist');
  fireEvent.press(app.getByRole('radio', { name: 'Plate' }));
  await typeText(app, 'License plate', ' xtr 909 ');
  await typeText(app, 'Reason', 'Stolen car');

  await pressButton(app, 'Add');

  await app.findByText('Added to the watchlist');
  expect(await fixture.getRecords('watchlistEntries')).toMatchObject([
    { kind: 'plate', reason: 'Stolen car', value: 'XTR909' },
  ]);
});

test('names each missing field', async () => {
  await pressButton(app, 'Add to watchlist');

  await pressButton(app, 'Add');

  expect(await app.findByText("Enter the person's full name.")).toBeOnTheScreen();
  expect(app.getByText('Say why, so that guards know what to do.')).toBeOnTheScreen();
});

test('disables Add with its reason while offline', async () => {
  await fillNameEntry();

  app.phone.goOffline();

  expect(await app.findByRole('button', { disabled: true, name: 'Add' })).toBeOnTheScreen();
  expect(app.getAllByText(/needs a connection/)).not.toHaveLength(0);
});

test('keeps the input after a failed request, also when the sheet is reopened', async () => {
  await fillNameEntry();
  app.phone.network.addRule({
    action: { kind: 'status', status: 503 },
    target: 'addWatchlistEntry',
  });
  await pressButton(app, 'Add');
  await app.findByText(/The server didn't answer/);

  await pressButton(app, 'Close');
  await pressButton(app, 'Add to watchlist');

  expect(app.getByLabelText('Full name')).toHaveDisplayValue('Raúl Ibarra');
  expect(app.getByLabelText('Reason')).toHaveDisplayValue('Barred by the board');
});

test('opens an empty form after an entry has been added', async () => {
  await fillNameEntry();
  await pressButton(app, 'Add');
  await app.findByText('Added to the watchlist');

  await pressButton(app, 'Add to watchlist');

  expect(app.getByLabelText('Full name')).toHaveDisplayValue('');
});

test('removes an entry only after confirmation', async () => {
  const request = { id: randomUUID(), kind: 'plate', reason: 'Stolen car', value: 'XTR-909' };
  await fixture.callAs(supervisor, 'addWatchlistEntry', request);
  await pressButton(app, 'Remove XTR-909');
  await app.findByText('Remove from the watchlist?');
  expect(await fixture.getRecords('watchlistEntries')).toHaveLength(1);

  await pressButton(app, 'Remove');

  expect(await app.findByText('No one on the watchlist')).toBeOnTheScreen();
  expect(await fixture.getRecords('watchlistEntries')).toEqual([]);
});
