import { waitUntil } from '../support';
import { pressButton } from '../support/phone';
import { createGateFixture, expectBanner, scanFromDashboard } from '../support/phone/gateActions';
import { renderSyncedApp } from '../support/phone/visitActions';

test('a single-use pass is green, admits the visitor, notifies the host and is then used', async () => {
  const { fixture, guard } = await createGateFixture();
  const { qrText } = await fixture.addPass({ type: 'single', visitorName: 'Laura Mendez' });
  const app = await renderSyncedApp(guard);

  await scanFromDashboard(app, qrText);
  await expectBanner(app, 'green', 'Valid pass');
  await pressButton(app, 'Admit');

  expect(await app.findByRole('button', { name: 'Visitors inside: 1' })).toBeOnTheScreen();
  expect(await waitUntil(() => fixture.getRecords('visits'))).toMatchObject([
    { state: 'inside', visitorName: 'Laura Mendez' },
  ]);
  expect(await waitUntil(() => fixture.getPushesTo(fixture.resident))).toMatchObject([
    { payload: { kind: 'visitor_arrival', visitorName: 'Laura Mendez' } },
  ]);

  await scanFromDashboard(app, qrText);
  await expectBanner(app, 'red', 'Already used');
  expect(app.queryByRole('button', { name: 'Admit' })).toBeNull();
});
