import { cachePasses, getPassShardIndex } from '@/store';

import { createGateFixture } from '../../support/phone/gateActions';
import { createPassRecord } from '../../support/records';
import { startGate } from './scanDriver';

const PASS_COUNT = 10_000;

/** Starts a gate whose cache holds PASS_COUNT other passes, and counts each read of their fields. */
async function startGateWithLargeCache() {
  const { fixture, guard } = await createGateFixture();
  const { qrText } = await fixture.addPass();
  const gate = await startGate(guard);
  const accessedPassIds = new Set();
  const passes = Array.from(
    { length: PASS_COUNT },
    () =>
      new Proxy(createPassRecord({ siteId: fixture.site.id }), {
        get(pass, field) {
          accessedPassIds.add(pass.id);
          return pass[field];
        },
      }),
  );
  gate.runtime.store.dispatch(cachePasses(passes));
  await gate.runtime.persistence.flushAll();
  const { operations } = gate.phone.controls.storage;
  accessedPassIds.clear();
  operations.length = 0;

  async function admitVisitor(expectedStatus) {
    const scan = gate.startScan(qrText);
    await scan.waitForResult({ status: expectedStatus });
    expect(await scan.admitEntry({ companions: 0 })).toEqual({ outcome: 'admitted' });
  }

  async function getWrittenShardKeys() {
    await gate.runtime.persistence.flushAll();
    return new Set(
      operations.flatMap(({ keys }) => keys).filter((key) => /passes\.\d+$/.test(key)),
    );
  }

  return { accessedPassIds, admitVisitor, gate, getWrittenShardKeys };
}

test('an offline scan and Admit read no other pass and rewrite no shard', async () => {
  const { accessedPassIds, admitVisitor, gate, getWrittenShardKeys } =
    await startGateWithLargeCache();
  gate.phone.goOffline();

  await admitVisitor('verified_offline');

  expect((await getWrittenShardKeys()).size).toBe(0);
  expect(accessedPassIds.size).toBe(0);
});

test('an online scan and Admit touch only the shard of the consumed pass', async () => {
  const { accessedPassIds, admitVisitor, gate, getWrittenShardKeys } =
    await startGateWithLargeCache();

  await admitVisitor('valid');
  await gate.waitForSync();

  expect((await getWrittenShardKeys()).size).toBe(1);
  expect(new Set([...accessedPassIds].map(getPassShardIndex)).size).toBe(1);
});
