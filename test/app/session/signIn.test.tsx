import { fireEvent } from '@testing-library/react-native';

import { MINUTE_MS } from '@domain';

import { createSiteFixture } from '../../support';
import { createPhone, findDashboard, renderApp, signInAs, typeText } from '../../support/phone';

async function openSignIn() {
  const fixture = await createSiteFixture();
  const [guard, phone] = await Promise.all([fixture.addStaff(), createPhone()]);
  return { app: await renderApp(phone), fixture, guard, phone };
}

test('signs in with the return key and an email that has capitals and spaces', async () => {
  const { app, guard } = await openSignIn();
  await typeText(app, 'Email', ` ${guard.email.toUpperCase()} `);
  await typeText(app, 'Password', guard.password);

  fireEvent(app.getByLabelText('Password'), 'submitEditing');

  expect(await findDashboard(app)).toBeOnTheScreen();
});

test('reports a wrong password and keeps the typed text', async () => {
  const { app, guard } = await openSignIn();

  await signInAs(app, { email: guard.email, password: 'incorrect' });

  expect(await app.findByText('Wrong email or password')).toBeOnTheScreen();
  expect(app.getByLabelText('Email')).toHaveDisplayValue(guard.email);
  expect(app.getByLabelText('Password')).toHaveDisplayValue('incorrect');
});

test('reports a disabled account', async () => {
  const { app, fixture, guard } = await openSignIn();
  await fixture.disableUser(guard);

  await signInAs(app, guard);

  expect(await app.findByText('This account is disabled')).toBeOnTheScreen();
});

test('refuses a sign-in without a connection', async () => {
  const { app, guard, phone } = await openSignIn();
  phone.goOffline();

  await signInAs(app, guard);

  expect(await app.findByText('No connection')).toBeOnTheScreen();
});

test("warns when the phone's clock is more than 2 min behind the server's", async () => {
  const { app, guard, phone } = await openSignIn();
  phone.controls.clock.advanceWallClock(-7 * MINUTE_MS);

  await signInAs(app, guard);

  expect(await app.findByText("This phone's clock is 7 min behind")).toBeOnTheScreen();
});
