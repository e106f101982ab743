import { waitUntil } from '../support';
import { pressButton, typeText } from '../support/phone';
import { createGateFixture, expectBanner, submitTypedCode } from '../support/phone/gateActions';
import { renderSyncedApp } from '../support/phone/visitActions';

async function openScanner() {
  const { fixture, guard } = await createGateFixture();
  const issuedPass = await fixture.addPass();
  const app = await renderSyncedApp(guard);
  await pressButton(app, 'Scan');
  return { app, fixture, ...issuedPass };
}

test('a short code admits its visitor, regardless of case, spaces and hyphens', async () => {
  const { app, fixture, pass, shortCode } = await openScanner();

  await submitTypedCode(app, ` ${shortCode.slice(0, 4).toLowerCase()} - ${shortCode.slice(4)} `);
  await expectBanner(app, 'green', 'Valid pass');
  await pressButton(app, 'Admit');

  expect(await waitUntil(() => fixture.getRecords('visits'))).toMatchObject([
    { approval: 'pass', passId: pass.id },
  ]);
});

test('a mistyped short code is restored for correction', async () => {
  const { app, shortCode } = await openScanner();
  const mistypedCode = `${shortCode.startsWith('A') ? 'B' : 'A'}${shortCode.slice(1)}`;

  await submitTypedCode(app, mistypedCode);
  await expectBanner(app, 'red', 'Invalid code');
  await pressButton(app, 'Edit code');
  expect(await app.findByDisplayValue(mistypedCode)).toBeOnTheScreen();

  await typeText(app, 'Code', shortCode);
  await pressButton(app, 'Check code');
  await expectBanner(app, 'green', 'Valid pass');
});

test('offline, a short code is not verified and the Expected list is offered', async () => {
  const { app, shortCode } = await openScanner();
  app.phone.goOffline();

  await submitTypedCode(app, shortCode);
  await expectBanner(app, 'red', 'Short codes need a connection');
  await pressButton(app, 'Expected visitors');

  expect(await app.findByRole('button', { name: /^Laura Mendez/ })).toBeOnTheScreen();
});
