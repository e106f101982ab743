import { waitUntil } from '../support';
import { pressButton } from '../support/phone';
import { createGateFixture, expectBanner, scanFromDashboard } from '../support/phone/gateActions';
import { openTab, renderSyncedApp } from '../support/phone/visitActions';

test('a temporary pass that ended yesterday is red, and History lists the denial', async () => {
  const { fixture, guard } = await createGateFixture();
  const { pass, qrText } = await fixture.addExpiredPass({ visitorName: 'Tom Becker' });
  const app = await renderSyncedApp(guard);

  await scanFromDashboard(app, qrText);
  await expectBanner(app, 'red', 'Expired');

  await pressButton(app, 'Scan next');
  await pressButton(app, 'Back');
  await openTab(app, 'History');
  expect(
    await app.findByRole('button', { name: /^Tom Becker, Denied.*Expired/ }),
  ).toBeOnTheScreen();
  expect(await waitUntil(() => fixture.getRecords('accessEvents'))).toMatchObject([
    { movement: 'denied', passId: pass.id, reason: 'expired' },
  ]);
});
