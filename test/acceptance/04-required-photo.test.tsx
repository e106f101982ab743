import { waitUntil } from '../support';
import { pressButton } from '../support/phone';
import { createGateFixture, expectBanner, scanFromDashboard } from '../support/phone/gateActions';
import { renderSyncedApp } from '../support/phone/visitActions';

test('on a site with photoRequired, Admit is disabled until a photo is taken', async () => {
  const { fixture, guard } = await createGateFixture({ photoRequired: true });
  const { qrText } = await fixture.addPass();
  const app = await renderSyncedApp(guard);

  await scanFromDashboard(app, qrText);
  await expectBanner(app, 'green', 'Valid pass');
  expect(app.getByRole('button', { name: 'Admit' })).toBeDisabled();
  expect(app.getByText('Take a photo to admit')).toBeOnTheScreen();

  await pressButton(app, 'Take a photo');
  await pressButton(app, 'Admit');

  expect(await waitUntil(() => fixture.getRecords('visits'))).toMatchObject([
    { photoKey: expect.stringMatching(/\.jpg$/), state: 'inside' },
  ]);
});
