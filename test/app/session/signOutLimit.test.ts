import { leaveHandoverNote } from '@/sync/handover/leaveHandoverNote';
import { signIn } from '@/sync/session/signIn';
import { signOut } from '@/sync/session/signOut';

import { createSiteFixture } from '../../support';
import { createPhone } from '../../support/phone';

test('keeps the session when more actions are unsynced than the user agreed to lose', async () => {
  const fixture = await createSiteFixture();
  const guard = await fixture.addStaff();
  const phone = await createPhone();
  const runtime = await phone.startRuntime();
  await signIn(runtime, guard.email, guard.password);
  phone.goOffline();
  await leaveHandoverNote(runtime, 'First note');
  await leaveHandoverNote(runtime, 'Second note');

  expect(await signOut(runtime, 1)).toBe('blocked');
  expect(runtime.store.getState().outbox.items).toHaveLength(2);
});
