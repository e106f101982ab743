import { waitUntil } from '../support';
import { pressButton, typeText } from '../support/phone';
import { createGateFixture, expectBanner, scanFromDashboard } from '../support/phone/gateActions';
import { renderSyncedApp } from '../support/phone/visitActions';
import { answerRequest, fillManualEntry, overrideWithPreset } from '../support/phone/walkInActions';

async function renderAppWithPass(passInput = {}) {
  const { fixture, guard } = await createGateFixture();
  const issuedPass = await fixture.addPass(passInput);
  await fixture.addPass({ visitorName: 'Tom Becker' });
  return { ...issuedPass, app: await renderSyncedApp(guard), fixture };
}

async function openExpectedList(app) {
  await pressButton(app, 'Manual Entry');
  await pressButton(app, 'Expected visitors');
}

async function selectExpectedVisitor(app) {
  await openExpectedList(app);
  await pressButton(app, /^Laura Mendez, Unit A-101/);
  await app.findByRole('button', { name: 'Host unit: A-101' });
}

test('searches the cached passes offline', async () => {
  const { app } = await renderAppWithPass();
  app.phone.goOffline();
  await openExpectedList(app);
  await app.findByText('Tom Becker');

  await typeText(app, 'Name or unit', 'MÉND');

  await waitUntil(() => expect(app.queryByText('Tom Becker')).toBeNull());
  expect(app.getByText('Laura Mendez')).toBeOnTheScreen();
});

test('offers no valid result and no Admit without a code', async () => {
  const { app } = await renderAppWithPass();

  await selectExpectedVisitor(app);

  expect(app.getByLabelText('Visitor name')).toHaveDisplayValue('Laura Mendez');
  expect(app.queryByTestId('result-banner-success')).toBeNull();
  expect(app.queryByRole('button', { name: 'Admit' })).toBeNull();
});

test('stores the passId and consumes a single-use pass after the host approves', async () => {
  const { app, fixture, pass } = await renderAppWithPass();
  await selectExpectedVisitor(app);

  await pressButton(app, 'Ask host');
  await answerRequest(fixture, 'approved');
  await pressButton(app, 'Admit');

  const visits = await waitUntil(() => fixture.getRecords('visits'));
  expect(visits).toMatchObject([{ approval: 'host', passId: pass.id }]);
  expect(await fixture.getRecord('passes', pass.id)).toMatchObject({ status: 'used' });
});

test('rejects the code of a pass that an offline override consumed', async () => {
  const { app, qrText } = await renderAppWithPass();
  app.phone.goOffline();
  await selectExpectedVisitor(app);
  await overrideWithPreset(app);

  await scanFromDashboard(app, qrText);

  await expectBanner(app, 'red', 'Already used');
});

test('follows the photo requirement of the pass', async () => {
  const { app } = await renderAppWithPass({ requirePhoto: true });
  await selectExpectedVisitor(app);
  expect(app.getByRole('button', { name: 'Ask host' })).toBeDisabled();
  expect(app.getByRole('button', { name: 'Override with note' })).toBeDisabled();

  await pressButton(app, 'Take a photo');

  await app.findByRole('button', { disabled: false, name: 'Ask host' });
});

test('admits without a pass that was revoked after its selection', async () => {
  const { app, fixture, pass } = await renderAppWithPass();
  await selectExpectedVisitor(app);

  await fixture.revokePass(pass.id);
  await app.findByText('Revoked');
  await overrideWithPreset(app);

  const [visit] = await waitUntil(() => fixture.getRecords('visits'));
  expect(visit.passId).toBeUndefined();
});

test('requires a confirmation before an expected visitor replaces a draft', async () => {
  const { app } = await renderAppWithPass();
  await fillManualEntry(app, 'Daniel Okafor');
  await pressButton(app, 'Expected visitors');

  await pressButton(app, /^Laura Mendez, Unit A-101/);
  await app.findByText('The unfinished entry for Daniel Okafor will be cleared.');
  await pressButton(app, 'Start new');

  expect(await app.findByDisplayValue('Laura Mendez')).toBeOnTheScreen();
});
