import { createSiteFixture, waitUntil } from '../support';
import { pressButton } from '../support/phone';
import { holdPanic } from '../support/phone/panicActions';
import { renderSyncedApp } from '../support/phone/visitActions';

const PUSH_DEADLINE_MS = 10_000;

test("pushes a panic alert to the supervisor and shows the acknowledgement on the guard's phone", async () => {
  const fixture = await createSiteFixture();
  const guard = await fixture.addStaff('guard');
  const supervisor = await fixture.addStaff('supervisor');
  const guardApp = await renderSyncedApp(guard);
  const supervisorApp = await renderSyncedApp(supervisor);
  const receivedPushes = [];
  supervisorApp.phone.pushGateway.onMessage(({ payload }) => receivedPushes.push(payload));
  await supervisorApp.phone.receivePushesFor(supervisor);

  await holdPanic(guardApp);
  await guardApp.findByRole('heading', { name: 'Alert sent' });

  const [payload] = await waitUntil(() => receivedPushes);
  expect(payload).toMatchObject({ guardName: guard.displayName, kind: 'panic_alert' });
  const [alert] = await fixture.getRecords('panicAlerts');
  const [push] = await fixture.getPushesTo(supervisor, 'panic_alert');
  expect(push.sentAt - alert.receivedAt).toBeLessThan(PUSH_DEADLINE_MS);
  expect(alert).toMatchObject(guardApp.phone.controls.location.result);

  supervisorApp.phone.pushGateway.emitMessage({ payload, wasOpened: true });
  await pressButton(supervisorApp, 'Acknowledge');

  expect(await guardApp.findByRole('heading', { name: 'Acknowledged' })).toBeOnTheScreen();
  expect(guardApp.getByText(`${supervisor.displayName} has seen your alert.`)).toBeOnTheScreen();
});
