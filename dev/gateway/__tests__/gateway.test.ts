import {
  collection,
  doc,
  getDocsFromServer,
  onSnapshot,
  query,
  terminate,
  where,
} from 'firebase/firestore';

import { createSiteFixture, getAdminServices, getClientAs } from '../../../test/support';

async function signInAtNewSite() {
  const fixture = await createSiteFixture();
  const { firestore } = await getClientAs(await fixture.addStaff());
  return { firestore, fixture };
}

test('deletes a document after its listener has ended without removing the target', async () => {
  const { firestore, fixture } = await signInAtNewSite();
  await new Promise((resolve, reject) =>
    onSnapshot(doc(firestore, 'units', fixture.unit.id), resolve, reject),
  );
  await terminate(firestore);

  await fixture.deleteRecords();

  expect(await fixture.getRecords('units')).toEqual([]);
});

test('answers every query while another client commits', async () => {
  const { firestore, fixture } = await signInAtNewSite();
  const units = query(collection(firestore, 'units'), where('siteId', '==', fixture.site.id));
  const record = getAdminServices().firestore.collection('testRecords').doc();
  const unitCounts = new Set();

  for (let index = 0; index < 30; index += 1) {
    const [{ size }] = await Promise.all([getDocsFromServer(units), record.set({ index })]);
    unitCounts.add(size);
  }

  expect([...unitCounts]).toEqual([1]);
});
