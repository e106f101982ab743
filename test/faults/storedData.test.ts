import { randomUUID } from 'node:crypto';

import { admitVisitor } from '@/sync/records/admitVisitor';

import { SAMPLE_JPEG_BASE64 } from '../../dev/fakes/sampleJpeg';
import { startGate } from '../app/gate/scanDriver';
import { createSiteFixture, createVisitEntry, waitUntil } from '../support';

const CONSOLE_METHODS = ['debug', 'error', 'info', 'log', 'warn'] as const;

afterEach(() => jest.restoreAllMocks());

/** Queues an entry with a photo while offline, and returns the text that must stay private. */
async function queueEntry() {
  const fixture = await createSiteFixture();
  const [guard, issuedPass] = await Promise.all([fixture.addStaff(), fixture.addPass()]);
  const { phone, runtime } = await startGate(guard);
  phone.goOffline();
  const photoKey = await runtime.photos.savePhoto(SAMPLE_JPEG_BASE64);
  const entry = createVisitEntry(issuedPass, {
    id: randomUUID(),
    photoKey,
    plate: 'KLM-482',
    verifiedOffline: true,
  });
  await admitVisitor(runtime, { entry, pass: issuedPass.pass });
  await waitUntil(() =>
    runtime.store.getState().outbox.items.every(({ attempts }) => attempts > 0),
  );
  await runtime.persistence.flushAll();

  const { currentUser } = phone.firebase.auth;
  const secrets = [
    entry.visitorName,
    entry.plate,
    entry.code,
    guard.displayName,
    guard.password,
    SAMPLE_JPEG_BASE64.slice(0, 40),
    currentUser.refreshToken,
    await currentUser.getIdToken(),
  ];
  return { phone, secrets };
}

test('storage and files contain no name, plate, code, photo or token', async () => {
  const { phone, secrets } = await queueEntry();

  const entries = {
    ...(await phone.controls.storage.getEntries()),
    ...(await phone.controls.files.getEntries()),
  };

  const readableTexts = Object.entries(entries).flatMap(([key, value]) => [
    key,
    value,
    Buffer.from(value, 'base64').toString(),
  ]);
  expect(Object.keys(entries)).toEqual(
    expect.arrayContaining(['state:outbox#0', expect.stringMatching(/\.jpg$/)]),
  );
  expect(secrets.filter((secret) => readableTexts.some((text) => text.includes(secret)))).toEqual(
    [],
  );
});

test('the log contains no name, plate, code, photo or token', async () => {
  const spies = CONSOLE_METHODS.map((method) => jest.spyOn(console, method));

  const { secrets } = await queueEntry();

  const log = JSON.stringify(spies.map((spy) => spy.mock.calls));
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});
