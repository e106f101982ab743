import { randomUUID } from 'node:crypto';

import { callAs, createSiteFixture } from '../support';

test('adds the caller to readBy once', async () => {
  const fixture = await createSiteFixture();
  const guard = await fixture.addStaff();
  const noteId = randomUUID();
  await fixture.saveRecord('handoverNotes', {
    id: noteId,
    readBy: ['earlier-reader'],
    siteId: fixture.site.id,
  });

  await callAs(guard, 'markHandoverRead', { noteId });
  await callAs(guard, 'markHandoverRead', { noteId });

  expect((await fixture.getRecord('handoverNotes', noteId)).readBy).toEqual([
    'earlier-reader',
    guard.id,
  ]);
});
