import { createSiteFixture } from '../support';
import { createPhone, renderApp, restartApp, signInAs } from '../support/phone';
import { queryDashboard } from '../support/shift';

test('refuses an account without a site and gives it no access to the Dashboard', async () => {
  const fixture = await createSiteFixture();
  const app = await renderApp(await createPhone());

  await signInAs(app, await fixture.addNoSiteUser());

  expect(await app.findByText('No site assigned – contact your administrator')).toBeOnTheScreen();
  expect(queryDashboard(app)).toBeNull();

  const restartedApp = await restartApp(app);

  expect(await restartedApp.findByText('Sign in to start your shift')).toBeOnTheScreen();
});
