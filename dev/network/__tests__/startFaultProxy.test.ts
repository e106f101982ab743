import { deleteApp } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { randomUUID } from 'node:crypto';

import { formatPhotoKey } from '@domain';

import {
  addTestCleanup,
  createSiteFixture,
  createVisitEntry,
  waitUntil,
} from '../../../test/support';
import { connectFirebaseClient } from '../../emulators/connectFirebaseClient';
import { SAMPLE_JPEG_BASE64 } from '../../fakes/sampleJpeg';
import { createNetworkConditions } from '../createNetworkConditions';
import { startFaultProxy } from '../startFaultProxy';

async function signInThroughProxy() {
  const fixture = await createSiteFixture();
  const guard = await fixture.addStaff();
  const network = createNetworkConditions();
  const proxy = await startFaultProxy(network);
  const { auth, functions } = connectFirebaseClient({ appName: randomUUID(), ports: proxy.ports });
  addTestCleanup(proxy.close);
  addTestCleanup(() => deleteApp(auth.app));
  await signInWithEmailAndPassword(auth, guard.email, guard.password);

  const callFunction = async (name, request) =>
    (await httpsCallable(functions, name)(request)).data;
  const admitVisitor = async () =>
    callFunction('admitVisit', {
      entry: createVisitEntry(await fixture.addPass()),
      mode: 'record',
    });
  return { admitVisitor, callFunction, fixture, guard, network };
}

test('does not forward a request while offline', async () => {
  const { admitVisitor, fixture, network } = await signInThroughProxy();
  network.setMode('offline');

  await expect(admitVisitor()).rejects.toMatchObject({ code: 'functions/internal' });
  expect(await fixture.getRecords('visits')).toEqual([]);
});

test('fails a committed request when a rule drops its response', async () => {
  const { admitVisitor, fixture, network } = await signInThroughProxy();
  network.addRule({ action: { kind: 'drop_response' }, target: 'admitVisit' });

  await expect(admitVisitor()).rejects.toMatchObject({ code: 'functions/internal' });
  expect(await fixture.getRecords('visits')).toHaveLength(1);
});

test('forwards a held request when its rule is removed', async () => {
  const { admitVisitor, fixture, network } = await signInThroughProxy();
  const removeRule = network.addRule({ action: { kind: 'hold' }, target: 'admitVisit' });
  const admission = admitVisitor();
  await waitUntil(() => network.getRequests('admitVisit'));
  expect(await fixture.getRecords('visits')).toEqual([]);

  removeRule();

  expect(await admission).toMatchObject({ outcome: 'admitted' });
});

test('routes a signed upload URL through the proxy', async () => {
  const { callFunction, fixture, guard, network } = await signInThroughProxy();
  const { headers, url } = await callFunction('createPhotoUploadUrl', {
    photoKey: formatPhotoKey({ photoId: randomUUID(), siteId: fixture.site.id, userId: guard.id }),
    takenAt: Date.now(),
  });

  await fetch(url, { body: Buffer.from(SAMPLE_JPEG_BASE64, 'base64'), headers, method: 'PUT' });

  expect(network.getRequests('photoUpload')).toMatchObject([{ serverStatus: 200 }]);
});
