import { MINUTE_MS } from '@domain';

import { createSiteFixture } from '../../support';
import { createPhone, renderApp, signInAs } from '../../support/phone';
import { openSettings } from '../../support/shift';

test("warns when the phone's clock is more than 2 min behind the server's", async () => {
  const fixture = await createSiteFixture();
  const phone = await createPhone();
  phone.controls.clock.advanceWallClock(-7 * MINUTE_MS);
  const app = await renderApp(phone);

  await signInAs(app, await fixture.addStaff());

  expect(await app.findByText("This phone's clock is 7 min behind")).toBeOnTheScreen();
});

test('says in Settings that push is not set up when the phone has no transport', async () => {
  const fixture = await createSiteFixture();
  const app = await renderApp(await createPhone({ hasPushTransport: false }));
  await signInAs(app, await fixture.addStaff());

  await openSettings(app);

  expect(await app.findByText('Alerts show only while the app is open')).toBeOnTheScreen();
});
