import { pressButton, waitForOutboxEmpty } from '../support/phone';
import { createGateFixture, expectBanner, scanFromDashboard } from '../support/phone/gateActions';
import { renderSyncedApp } from '../support/phone/visitActions';

test('a cached pass is admitted offline, and the server holds the visit after reconnecting', async () => {
  const { fixture, guard } = await createGateFixture();
  const { pass, qrText } = await fixture.addPass();
  const app = await renderSyncedApp(guard);
  app.phone.goOffline();

  await scanFromDashboard(app, qrText);
  await expectBanner(app, 'amber', 'Verified offline');
  await pressButton(app, 'Admit');

  expect(await app.findByText('1 pending')).toBeOnTheScreen();
  expect(await fixture.getRecords('visits')).toEqual([]);

  app.phone.goOnline();
  await waitForOutboxEmpty(app);

  expect(app.queryByText('1 pending')).toBeNull();
  expect(await fixture.getRecords('visits')).toMatchObject([
    { passId: pass.id, state: 'inside', verifiedOffline: true },
  ]);
});
