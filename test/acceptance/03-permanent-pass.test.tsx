import { pressButton, waitForOutboxEmpty } from '../support/phone';
import { createGateFixture, expectBanner, scanFromDashboard } from '../support/phone/gateActions';
import { logExit, renderSyncedApp } from '../support/phone/visitActions';

test('a permanent pass is admitted three times, with exits between', async () => {
  const { fixture, guard } = await createGateFixture();
  const { qrText } = await fixture.addPass({ type: 'permanent', visitorName: 'Lena Weiss' });
  const app = await renderSyncedApp(guard);

  async function admitHolder(expectedEntryCount) {
    await scanFromDashboard(app, qrText);
    await expectBanner(app, 'green', 'Valid pass');
    await pressButton(app, 'Admit');
    await app.findByRole('button', { name: `Entries today: ${expectedEntryCount}` });
  }

  await admitHolder(1);
  await logExit(app, 'Lena Weiss');
  await admitHolder(2);
  await logExit(app, 'Lena Weiss');
  await admitHolder(3);
  await waitForOutboxEmpty(app);

  const visits = await fixture.getRecords('visits');
  expect(visits.map(({ state }) => state).sort()).toEqual(['exited', 'exited', 'inside']);
  expect(await fixture.getRecords('supervisorAlerts')).toEqual([]);
});
